import { useQuery, useQueryClient } from "@tanstack/react-query";
import { createContext, type ReactNode, useEffect, useState } from "react";
import { useStore } from "zustand";

import { RestoreProgress } from "../components/backup/RestoreProgress";
import { Loaded } from "../components/common/Loaded";
import { usePorts } from "../contexts/PortsContext";
import { useRequiredContext } from "../contexts/useRequiredContext";
import {
  createSessionController,
  type SessionActions,
} from "./sessionController";
import { useSessionDialogs } from "./useSessionDialogs";
import { type Workspace, WorkspaceContext } from "./WorkspaceContext";

type SignInReason = "createAccount" | "signIn" | "expired";

type Session = SessionActions & {
  /** Null on Welcome. */
  workspace: Workspace | null;
  /** Set while Welcome stands in front of a workspace that is still open. */
  signInPrompt: { reason: SignInReason; email?: string; cancel(): void } | null;
  promptSignIn(reason: SignInReason): void;
};

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const ports = usePorts();
  const queryClient = useQueryClient();
  const dialogs = useSessionDialogs();
  const [{ workspace: current, percentRestored, launch, close, ...actions }] =
    useState(() => createSessionController(ports, queryClient, dialogs));
  const launched = useQuery({
    queryKey: ["launch"],
    queryFn: () => launch().then(() => true),
    staleTime: Infinity,
    refetchOnMount: "always",
  });
  useEffect(() => () => void close(), [close]);

  const open = useStore(current);
  const [asked, setAsked] = useState<{ reason: SignInReason; by: unknown }>();
  const signInPrompt =
    asked && asked.by === open
      ? {
          reason: asked.reason,
          email: open?.account?.signIn.user.email,
          cancel: () => setAsked(undefined),
        }
      : null;
  const session: Session = {
    ...actions,
    workspace: signInPrompt ? null : (open ?? null),
    signInPrompt,
    promptSignIn: (reason) => setAsked({ reason, by: open }),
  };

  return (
    <Loaded query={launched}>
      {() =>
        open === undefined ? (
          <RestoreProgress percentDone={percentRestored} />
        ) : (
          <SessionContext value={session}>
            <WorkspaceContext value={session.workspace}>
              {children}
            </WorkspaceContext>
          </SessionContext>
        )
      }
    </Loaded>
  );
}

export function useSession(): Session {
  return useRequiredContext(SessionContext);
}
