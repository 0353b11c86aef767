import { createRoute } from "@hono/zod-openapi";
import {
  pullEndpoint,
  pushEndpoint,
  STREAM_PATH,
} from "@minutewell/protocol/sync/syncEndpoints";
import { z } from "zod";

import type { Api } from "../../http/api";
import { bearerSecurity, refusalResponse } from "../../http/describeEndpoint";
import type { LiveStreams } from "../stream/liveStreams";
import type { PullUsecase } from "./pullUsecase";
import type { PushUsecase } from "./pushUsecase";

const streamRoute = createRoute({
  method: "get",
  path: STREAM_PATH,
  summary: "Receive what changes, as server-sent events",
  security: bearerSecurity,
  responses: {
    200: {
      description: "Events until either side closes the connection",
      content: { "text/event-stream": { schema: z.string() } },
    },
    default: refusalResponse,
  },
});

function jsonResponse(json: string): Response {
  return new Response(json, {
    headers: {
      "Content-Type": "application/json",
      "Cache-Control": "no-store",
      "X-Content-Type-Options": "nosniff",
    },
  });
}

export function addSyncRoutes(
  api: Api,
  sync: { push: PushUsecase; pull: PullUsecase; streams: LiveStreams },
): void {
  api.serve(pushEndpoint, ({ caller, body }) =>
    sync.push(caller, body.changes).then(jsonResponse),
  );
  api.serve(pullEndpoint, ({ caller, query }) =>
    sync.pull(caller, query).then(jsonResponse),
  );
  api.signedInRoutes.openapi(streamRoute, (c) => {
    const { caller, token } = c.var;
    c.env.writeBody = (connection) =>
      sync.streams.open(caller, token, connection);
    // Set on the response, it would lose to the default wherever CORS is on.
    c.header("Cache-Control", "no-store, no-transform");
    return c.body(null, 200, {
      "Content-Type": "text/event-stream",
      "X-Accel-Buffering": "no",
    });
  });
}
