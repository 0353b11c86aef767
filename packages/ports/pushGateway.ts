import type { Reminder } from "@minutewell/domain/reminder/reminder";

import type { KeyValueStore } from "./keyValueStore";

/** How the server's messages reach this device. */
export type PushGateway = {
  /** Gives the token by which the server knows this device. */
  register(): Promise<string>;
  onMessage(handler: (reminder: Reminder) => void): () => void;
};

/** What a gateway may use of the open workspace. */
export type PushLink = {
  keyValues: Pick<KeyValueStore, "getItem" | "setItem">;
  /** The push events of the sync stream. A local user has none. */
  onPush?(listener: (data: string) => void): () => void;
};
