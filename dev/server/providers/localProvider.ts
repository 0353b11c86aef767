import type { IncomingMessage } from "node:http";

import { getRequestListener } from "@hono/node-server";
import type { Config } from "@minutewell/backend/config";
import { createOpenIdProviders } from "@minutewell/backend/infra/openId/openIdProviders";
import type { ProviderUrls } from "@minutewell/backend/infra/openId/providerProfiles";
import { createProviderApis } from "@minutewell/backend/infra/providerApi/providerApis";
import type { BackendPorts } from "@minutewell/backend/port/backendPorts";
import type { ProviderName } from "@minutewell/protocol/account/credentials";
import { Hono, type MiddlewareHandler } from "hono";
import {
  type MutableRedirectUri,
  type MutableToken,
  OAuth2Issuer,
  OAuth2Service,
} from "oauth2-mock-server";

import { type Host, listen, loopback } from "../http/listen";
import { accountChooser, titles } from "./accountChooser";
import { type ConsentBook, createConsentBook } from "./consentBook";
import { createGoogleApi } from "./googleApi";
import { createGraphApi } from "./graphApi";
import { createMailboxPage } from "./mailboxPage";
import {
  microsoftIssuer,
  type ProviderAccount,
  providerClaims,
} from "./providerClaims";

export type LocalProvider = Pick<ConsentBook, "mailboxOf" | "revoke"> & {
  url: string;
  urls: ProviderUrls;
  /** Its events let a test alter a token or an answer. */
  service: OAuth2Service;
  /** Lets a test stand between the calendar and task APIs and their caller. */
  intercept(handler?: MiddlewareHandler): void;
  close(): void;
};

type LocalProviders = Record<ProviderName, LocalProvider>;

const apis = { google: createGoogleApi, microsoft: createGraphApi };

/** Sign-in, a calendar and task lists, shaped like Google's or Microsoft's. */
async function startLocalProvider(
  provider: ProviderName,
  host: Host,
): Promise<LocalProvider> {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate("RS256");
  const service = new OAuth2Service(issuer);
  const accountsByCode = new Map<unknown, ProviderAccount>();
  const consents = createConsentBook(provider);
  let interceptor: MiddlewareHandler | undefined;

  service.on(
    "beforeAuthorizeRedirect",
    ({ url }: MutableRedirectUri, request: IncomingMessage) => {
      const { searchParams } = new URL(request.url ?? "", issuer.url);
      const asked = Object.fromEntries(searchParams);
      const { email = "", name = "", deny } = asked;
      const code = url.searchParams.get("code") ?? "";
      accountsByCode.set(code, { email, name });
      if (!deny) return consents.record(code, asked);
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
  service.on("beforeResponse", consents.answer);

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
    )
    .route("/", createMailboxPage(titles[provider], consents))
    .use((c, next) => interceptor?.(c, next) ?? next())
    .route("/", apis[provider](consents));
  const serveRoutes = getRequestListener(routes.fetch);
  const { url, close } = await listen(host, 0, (request, response) =>
    /^\/(authorize|token|revoke)\b/.test(request.url ?? "")
      ? service.requestHandler(request, response)
      : serveRoutes(request, response),
  );
  issuer.url = url;

  return {
    ...consents,
    url,
    urls: {
      authorize: `${url}/choose`,
      token: `${url}/token`,
      keys: `${url}/keys`,
    },
    service,
    intercept(handler) {
      interceptor = handler;
    },
    close,
  };
}

export async function startLocalProviders(
  host = loopback,
): Promise<LocalProviders> {
  const [google, microsoft] = await Promise.all([
    startLocalProvider("google", host),
    startLocalProvider("microsoft", host),
  ]);
  return { google, microsoft };
}

/** The real adapters, pointed at the stand-ins. */
export function localProviderPorts(
  providers: LocalProviders,
  config: Config,
  timeout?: number,
): Pick<BackendPorts, "identityProviders" | "providerApis"> {
  const { google, microsoft } = providers;
  return {
    identityProviders: createOpenIdProviders(
      config,
      (name) => providers[name].urls,
    ),
    providerApis: createProviderApis(
      { google: google.url, microsoft: microsoft.url },
      timeout,
    ),
  };
}
