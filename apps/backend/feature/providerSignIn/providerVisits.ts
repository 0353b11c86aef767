import { MINUTE } from "@minutewell/domain/time/duration";
import type { ProviderName } from "@minutewell/protocol/account/credentials";
import type {
  ProviderGrant,
  ProviderPrompt,
} from "@minutewell/protocol/account/providerEndpoints";
import { ApiError } from "@minutewell/protocol/apiError";

import type { Config } from "../../config";
import { hashSecret } from "../../lib/hashSecret";
import type { BackendPorts } from "../../port/backendPorts";
import type {
  Consent,
  IdentityProvider,
  IdentityProviders,
} from "../../port/identityProvider";

export const CALLBACK_PATH = "/auth/callback";

/** A trip to Google's or Microsoft's page. It finishes once, and only for the purpose it began with. */
type ProviderVisits = {
  begin(
    provider: ProviderName,
    purpose: string,
    /** `lastingScope` is asked for with a refresh token. */
    options: { returnUrl: string; lastingScope?: string },
  ): Promise<ProviderPrompt>;
  finish(
    provider: ProviderName,
    purpose: string,
    grant: ProviderGrant,
  ): Promise<Consent>;
};

export function requireProvider(
  providers: IdentityProviders,
  name: ProviderName,
): IdentityProvider {
  const provider = providers[name];
  if (!provider) throw new ApiError("providerNotConfigured");
  return provider;
}

export function createProviderVisits(
  { clock, database, identityProviders, secrets }: BackendPorts,
  config: Config,
): ProviderVisits {
  const { providerSignIns } = database;
  const redirectUri = config.PUBLIC_URL + CALLBACK_PATH;

  return {
    async begin(provider, purpose, { returnUrl, lastingScope }) {
      const { clientId, authorizationEndpoint, offline } = requireProvider(
        identityProviders,
        provider,
      );
      const state = secrets.token();
      const nonce = secrets.token();
      await providerSignIns.insertAttempt({
        stateHash: hashSecret(state),
        provider,
        purpose,
        nonce,
        returnUrl,
        expiresAt: clock.now() + 30 * MINUTE,
      });
      const lasting = lastingScope ? [lastingScope, ...offline.scopes] : [];
      return {
        authorizationEndpoint,
        clientId,
        redirectUri,
        scopes: ["openid", "email", "profile", ...lasting],
        state,
        nonce,
        extraParams: lastingScope ? offline.params : {},
      };
    },

    async finish(provider, purpose, { state, code, codeVerifier }) {
      const { redeem } = requireProvider(identityProviders, provider);
      const attempt = await providerSignIns.takeAttempt(hashSecret(state));
      if (
        attempt?.provider !== provider ||
        attempt.purpose !== purpose ||
        attempt.expiresAt <= clock.now()
      ) {
        throw new ApiError("attemptExpired");
      }
      return redeem({ code, codeVerifier, redirectUri, nonce: attempt.nonce });
    },
  };
}
