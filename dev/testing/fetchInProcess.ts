import { PassThrough, Readable } from "node:stream";

import type { Backend } from "@minutewell/backend/backend";
import type { Bindings } from "@minutewell/backend/middleware/requestContext";

/** Reaches a backend without a socket. Each event of a stream is one chunk. */
export function fetchInProcess(app: Backend["app"]): typeof fetch {
  return async (input, init) => {
    const bindings: Bindings = {};
    const response = await app.request(input, init, bindings);
    if (!bindings.writeBody) return response;
    const connection = new PassThrough({
      objectMode: true,
      highWaterMark: 1_000,
    });
    bindings.writeBody(connection);
    const events = Readable.toWeb(connection) as ReadableStream;
    return new Response(events, response);
  };
}
