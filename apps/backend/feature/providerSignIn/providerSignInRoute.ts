import { createRoute } from "@hono/zod-openapi";
import { providerNames } from "@minutewell/protocol/account/credentials";
import {
  beginProviderSignInEndpoint,
  providerSignInEndpoints,
} from "@minutewell/protocol/account/providerEndpoints";
import { z } from "zod";

import type { Api } from "../../http/api";
import { refusalResponse } from "../../http/describeEndpoint";
import type { ProviderSignInUsecase } from "./providerSignInUsecase";
import { CALLBACK_PATH } from "./providerVisits";

const callbackRoute = createRoute({
  method: "get",
  path: CALLBACK_PATH,
  summary: "Pass a provider's answer on to the app",
  request: {
    query: z.object({ state: z.string(), code: z.string().optional() }),
  },
  responses: { 302: { description: "To the app" }, default: refusalResponse },
});

export function addProviderSignInRoutes(
  api: Api,
  signIn: ProviderSignInUsecase,
): void {
  api.servePublic(beginProviderSignInEndpoint, ({ body, clientAddress }) =>
    signIn.begin(body, clientAddress),
  );
  api.publicRoutes.openapi(callbackRoute, async (c) => {
    const { state, code } = c.req.valid("query");
    const answer = new URLSearchParams(
      code ? { state, code } : { state, error: "access_denied" },
    );
    return c.redirect(`${await signIn.returnUrlOf(state)}?${answer}`);
  });
  for (const provider of providerNames) {
    api.servePublic(providerSignInEndpoints[provider], ({ body }) =>
      signIn.finish(provider, body),
    );
  }
}
