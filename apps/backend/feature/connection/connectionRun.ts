import type { Repositories } from "../../port/database";
import type { ConnectedAccount, ProviderApi } from "../../port/providerApi";
import type { Caller } from "../session/caller";

/** One sync of one connection, under its lease. */
export type ConnectionRun = {
  api: ProviderApi;
  account: ConnectedAccount;
  member: Omit<Caller, "sessionId">;
  /** As last remembered; null at first. */
  memory: unknown;
  /** The sync before this one broke off, maybe after a write that it never heard back from. */
  isRetry: boolean;
  /** Fails, and `tx` with it, if the connection is no longer this run's. */
  remember(tx: Repositories, memory: unknown): Promise<void>;
};
