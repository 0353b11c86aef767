import { OpenAPIHono } from "@hono/zod-openapi";
import type {
  Endpoint,
  EndpointReply,
  EndpointRequest,
} from "@minutewell/protocol/endpoint";
import type { Context } from "hono";

import type { Caller } from "../feature/session/caller";
import type {
  PublicContext,
  SignedInContext,
} from "../middleware/requestContext";
import { bearerSecurity, describeEndpoint } from "./describeEndpoint";

type Serve<Known> = <Declared extends Endpoint>(
  endpoint: Declared,
  handle: (
    request: EndpointRequest<Declared> & Known,
  ) => Promise<EndpointReply<Declared> | Response>,
) => void;

/** Where features add their routes. */
export type Api = {
  serve: Serve<{ caller: Caller }>;
  servePublic: Serve<{ clientAddress: string }>;
  /** The routers behind those two, for streams, files and redirects. */
  signedInRoutes: OpenAPIHono<SignedInContext>;
  publicRoutes: OpenAPIHono<PublicContext>;
};

async function respond(
  c: Context,
  endpoint: Endpoint,
  handle: (request: never) => Promise<unknown>,
): Promise<Response> {
  const reply = await handle({
    ...c.var,
    params: c.req.valid("param" as never),
    query: c.req.valid("query" as never),
    body: c.req.valid("json" as never),
  } as never);
  if (reply instanceof Response) return reply;
  return endpoint.reply ? c.json(reply) : c.body(null, 204);
}

export function createEmptyApi(): Api {
  const signedInRoutes = new OpenAPIHono<SignedInContext>();
  const publicRoutes = new OpenAPIHono<PublicContext>();
  return {
    signedInRoutes,
    publicRoutes,
    serve(endpoint, handle) {
      signedInRoutes.openapi(
        { ...describeEndpoint(endpoint), security: bearerSecurity },
        (c) => respond(c, endpoint, handle),
      );
    },
    servePublic(endpoint, handle) {
      publicRoutes.openapi(describeEndpoint(endpoint), (c) =>
        respond(c, endpoint, handle),
      );
    },
  };
}
