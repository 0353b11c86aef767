import { createContext } from "react";

import { useRequiredContext } from "../contexts/useRequiredContext";
import type { SessionActions } from "./sessionController";
import type { Workspace } from "./WorkspaceContext";

export type SignInReason = "createAccount" | "signIn" | "expired";

export type Session = SessionActions & {
  /** Null on Welcome. */
  workspace: Workspace | null;
  /** Set while Welcome stands in front of a workspace that is still open. */
  signInPrompt: { reason: SignInReason; email?: string; cancel(): void } | null;
  promptSignIn(reason: SignInReason): void;
};

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext);
}
