import { useQuery, useQueryClient } from "@tanstack/react-query";
import { createContext, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Loaded } from "../components/common/Loaded";
import { usePorts } from "../contexts/PortsContext";
import { useRequiredContext } from "../hooks/useRequiredContext";
import {
  createLocalUser,
  deleteLocalWorkspace,
  openLocalWorkspace,
} from "./localWorkspace";
import { type Workspace, WorkspaceContext } from "./WorkspaceContext";

type Session = {
  /** Null on Welcome. */
  workspace: Workspace | null;
  startWithoutAccount(): Promise<void>;
  deleteLocalData(): Promise<void>;
};

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const ports = usePorts();
  const queryClient = useQueryClient();
  const { t } = useTranslation("welcome");
  const opened = useQuery({
    queryKey: ["workspace"],
    queryFn: () => openLocalWorkspace(ports, queryClient),
    staleTime: Infinity,
    structuralSharing: false,
  });

  const session: Session = {
    workspace: opened.data ?? null,
    async startWithoutAccount() {
      await createLocalUser(ports, t("defaultName"));
      await opened.refetch();
    },
    async deleteLocalData() {
      queryClient.setQueryData(["workspace"], null);
      if (opened.data) await deleteLocalWorkspace(ports, opened.data);
    },
  };

  return (
    <Loaded query={opened}>
      {(workspace) => (
        <SessionContext value={session}>
          <WorkspaceContext value={workspace}>{children}</WorkspaceContext>
        </SessionContext>
      )}
    </Loaded>
  );
}

export function useSession(): Session {
  return useRequiredContext(SessionContext);
}
