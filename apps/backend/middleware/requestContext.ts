import type { HttpBindings } from "@hono/node-server";

import type { Caller } from "../feature/session/caller";

export type PublicContext = {
  /** Absent when a request is made in process. */
  Bindings: Partial<HttpBindings> | undefined;
  Variables: { clientAddress: string };
};

export type SignedInContext = {
  Variables: { caller: Caller; token: string };
};
