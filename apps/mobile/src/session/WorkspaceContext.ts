import type { Clock } from "@minutewell/ports/clock";
import type { KeyValueStore } from "@minutewell/ports/keyValueStore";
import type { Replica } from "@minutewell/sync/replica/replica";
import { createContext } from "react";

import { useRequiredContext } from "../hooks/useRequiredContext";
import type { RecordQueries } from "./recordQueries";

/** The records of whoever is using the app, and what goes with them. */
export type Workspace = {
  personId: string;
  /** Null for a local user. */
  account: { userId: string; companyId: string } | null;
  replica: Replica;
  queries: RecordQueries;
  /** The time that all of a team's devices agree on. */
  clock: Clock;
  /** Small values, such as drafts, that are deleted with the records. */
  keyValues: Pick<KeyValueStore, "getItem" | "setItem" | "removeItem">;
};

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext);
}
