import type { IncomingMessage } from "node:http";

import { getRequestListener } from "@hono/node-server";
import type { ProviderUrls } from "@minutewell/backend/infra/openId/providerProfiles";
import type { ProviderName } from "@minutewell/protocol/account/credentials";
import { Hono } from "hono";
import {
  type MutableRedirectUri,
  type MutableToken,
  OAuth2Issuer,
  OAuth2Service,
} from "oauth2-mock-server";

import { type Host, listen, loopback } from "../listen";
import { accountChooser } from "./accountChooser";
import {
  microsoftIssuer,
  type ProviderAccount,
  providerClaims,
} from "./providerClaims";

export type LocalProvider = {
  urls: ProviderUrls;
  /** Its events let a test alter a token or an answer. */
  service: OAuth2Service;
  close(): void;
};

/** An OpenID provider whose tokens and keys are shaped like Google's or Microsoft's. */
async function startLocalProvider(
  provider: ProviderName,
  host: Host,
): Promise<LocalProvider> {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate("RS256");
  const service = new OAuth2Service(issuer);
  const accountsByCode = new Map<unknown, ProviderAccount>();

  service.on(
    "beforeAuthorizeRedirect",
    ({ url }: MutableRedirectUri, request: IncomingMessage) => {
      const { searchParams } = new URL(request.url ?? "", issuer.url);
      const { email = "", name = "", deny } = Object.fromEntries(searchParams);
      accountsByCode.set(url.searchParams.get("code"), { email, name });
      if (!deny) return;
      url.searchParams.delete("code");
      url.searchParams.set("error", "access_denied");
    },
  );
  service.on(
    "beforeTokenSigning",
    (token: MutableToken, request: { body: { code?: string } }) => {
      const account = accountsByCode.get(request.body.code);
      if (account)
        Object.assign(token.payload, providerClaims(provider, account));
    },
  );

  const keyIssuer =
    provider === "microsoft" ? microsoftIssuer("{tenantid}") : undefined;
  const routes = new Hono()
    .get("/choose", (c) => c.html(accountChooser(provider, c.req.query())))
    .get("/keys", (c) =>
      c.json({
        keys: issuer.keys
          .toJSON()
          .map((key) => ({ ...key, issuer: keyIssuer })),
      }),
    );
  const serveRoutes = getRequestListener(routes.fetch);
  const { url, close } = await listen(host, 0, (request, response) =>
    /^\/(authorize|token|revoke)\b/.test(request.url ?? "")
      ? service.requestHandler(request, response)
      : serveRoutes(request, response),
  );
  issuer.url = url;

  const urls = {
    authorize: `${url}/choose`,
    token: `${url}/token`,
    keys: `${url}/keys`,
  };
  return { urls, service, close };
}

export async function startLocalProviders(
  host = loopback,
): Promise<Record<ProviderName, LocalProvider>> {
  const [google, microsoft] = await Promise.all([
    startLocalProvider("google", host),
    startLocalProvider("microsoft", host),
  ]);
  return { google, microsoft };
}
