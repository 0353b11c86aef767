import type { RequestListener, ServerResponse } from "node:http";

import { getRequestListener } from "@hono/node-server";
import { RESPONSE_ALREADY_SENT } from "@hono/node-server/utils/response";
import type { OpenAPIHono } from "@hono/zod-openapi";

import type { Bindings } from "../middleware/requestContext";

export function createRequestListener(app: OpenAPIHono): RequestListener {
  return getRequestListener(async (request, { incoming, outgoing }) => {
    const bindings: Bindings = { peerAddress: incoming.socket.remoteAddress };
    const response = await app.fetch(request, bindings);
    if (!bindings.writeBody || request.method === "HEAD") return response;

    // The body ends with its connection, so an event is one write and not a chunk's four.
    const headers = {
      connection: "close",
      ...Object.fromEntries(response.headers),
    };
    outgoing.removeHeader("transfer-encoding");
    bindings.writeBody(
      (outgoing as ServerResponse).writeHead(response.status, headers),
    );
    return RESPONSE_ALREADY_SENT;
  });
}
