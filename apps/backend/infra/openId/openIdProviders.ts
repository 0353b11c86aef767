import { SECOND } from "@minutewell/domain/time/duration";
import type { ProviderName } from "@minutewell/protocol/account/credentials";
import { ApiError } from "@minutewell/protocol/apiError";
import { createRemoteJWKSet, errors, jwtVerify } from "jose";
import { z } from "zod";

import type { Config } from "../../config";
import type {
  Consent,
  IdentityProvider,
  IdentityProviders,
} from "../../port/identityProvider";
import { type ProviderUrls, providerProfiles } from "./providerProfiles";
import { type OAuthClient, requestTokens } from "./requestTokens";

const idTokenSchema = z.object({ id_token: z.string() });

const tokensSchema = z
  .object({
    access_token: z.string(),
    expires_in: z.coerce.number().catch(0),
    refresh_token: z.string().optional(),
    scope: z.string().optional(),
  })
  .transform((reply) => ({
    accessToken: reply.access_token,
    lifetime: reply.expires_in * SECOND,
    refreshToken: reply.refresh_token,
    scopes: reply.scope?.split(" "),
  }));

// Any other refusal, such as of an expired client secret, is not the user's to mend.
const CONSENT_ENDED = /^(invalid_grant|(interaction|consent)_required)$/;

/** The provider's signing keys did not arrive, which says nothing of the token. */
function isKeyOutage(error: unknown): boolean {
  // A failed fetch is a TypeError, and an error page jose's generic error.
  if (!(error instanceof errors.JOSEError)) return error instanceof TypeError;
  return [errors.JOSEError, errors.JWKSInvalid, errors.JWKSTimeout].some(
    ({ code }) => code === error.code,
  );
}

function createOpenIdProvider(
  name: ProviderName,
  client: OAuthClient,
): IdentityProvider {
  const keys = createRemoteJWKSet(new URL(client.urls.keys));

  async function verify(tokens: unknown, nonce: string): Promise<Consent> {
    const { payload, protectedHeader } = await jwtVerify(
      idTokenSchema.parse(tokens).id_token,
      keys,
      {
        algorithms: ["RS256"],
        audience: client.clientId,
        requiredClaims: ["exp"],
        clockTolerance: 30,
      },
    );
    if (payload.nonce !== nonce) throw new Error("The nonce does not match");
    const key = keys
      .jwks()
      ?.keys.find(({ kid }) => kid === protectedHeader.kid);
    const identity = providerProfiles[name].identityOf(payload, {
      issuer: undefined,
      ...key,
    });
    return { identity, tokens: tokensSchema.parse(tokens) };
  }

  return {
    clientId: client.clientId,
    authorizationEndpoint: client.urls.authorize,
    offline: providerProfiles[name].offline,
    refresh: (refreshToken) =>
      requestTokens(client, {
        grant_type: "refresh_token",
        refresh_token: refreshToken,
      }).then(tokensSchema.parse, (error: ApiError) => {
        if (CONSENT_ENDED.test((error.cause as Error).message)) return null;
        throw error;
      }),
    async redeem({ code, codeVerifier, redirectUri, nonce }) {
      const tokens = await requestTokens(client, {
        grant_type: "authorization_code",
        code,
        code_verifier: codeVerifier,
        redirect_uri: redirectUri,
      });
      return verify(tokens, nonce).catch((cause) => {
        throw new ApiError(
          isKeyOutage(cause) ? "providerUnavailable" : "providerRefused",
          { cause },
        );
      });
    },
  };
}

export function createOpenIdProviders(
  config: Config,
  urlsOf = (name: ProviderName): ProviderUrls => providerProfiles[name].urls,
): IdentityProviders {
  function ifConfigured(
    name: ProviderName,
    clientId?: string,
    clientSecret?: string,
  ): IdentityProvider | undefined {
    if (!clientId || !clientSecret) return undefined;
    return createOpenIdProvider(name, {
      clientId,
      clientSecret,
      urls: urlsOf(name),
    });
  }

  return {
    google: ifConfigured(
      "google",
      config.GOOGLE_CLIENT_ID,
      config.GOOGLE_CLIENT_SECRET,
    ),
    microsoft: ifConfigured(
      "microsoft",
      config.MICROSOFT_CLIENT_ID,
      config.MICROSOFT_CLIENT_SECRET,
    ),
  };
}
