import { useQuery, useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { useStore } from "zustand";

import { usePorts } from "../../contexts/PortsContext";
import {
  type Session,
  SessionContext,
  type SignInReason,
} from "../../session/SessionContext";
import { createSessionController } from "../../session/sessionController";
import { WorkspaceContext } from "../../session/WorkspaceContext";
import { RestoreProgress } from "../backup/RestoreProgress";
import { Loaded } from "../common/Loaded";
import { useSessionDialogs } from "./useSessionDialogs";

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
