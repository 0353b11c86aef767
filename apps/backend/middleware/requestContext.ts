import type { Writable } from "node:stream";

import type { Caller } from "../feature/session/caller";

export type Bindings = {
  peerAddress?: string;
  /**
   * Set by a route that answers with headers alone, and writes its body straight
   * to the connection. Through a web stream, each event would cost twice as much.
   */
  writeBody?(connection: Writable): void;
};

export type PublicContext = {
  Bindings: Bindings;
  Variables: { clientAddress: string };
};

export type SignedInContext = {
  Bindings: Bindings;
  Variables: { caller: Caller; token: string };
};
