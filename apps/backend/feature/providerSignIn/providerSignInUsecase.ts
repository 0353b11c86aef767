import {
  emailSchema,
  nameSchema,
} from "@minutewell/domain/record/fieldSchemas";
import { MINUTE } from "@minutewell/domain/time/duration";
import type { ProviderName } from "@minutewell/protocol/account/credentials";
import {
  BROWSER_RETURN_PATH,
  PHONE_RETURN_URL,
  type ProviderGrant,
  type ProviderPrompt,
} from "@minutewell/protocol/account/providerEndpoints";
import type { SignInReply } from "@minutewell/protocol/account/signInEndpoints";
import { ApiError } from "@minutewell/protocol/apiError";

import type { Config } from "../../config";
import type { Identity, IdentityProvider } from "../../port/identityProvider";
import { createRateLimiter } from "../rateLimit/rateLimiter";
import { hashSecret } from "../session/hashSecret";
import {
  admit,
  linkProvider,
  type SignInDependencies,
} from "../signIn/admission";

export const CALLBACK_PATH = "/auth/callback";

export type ProviderSignInUsecase = {
  begin(
    request: { provider: ProviderName; returnTo: "phone" | "browser" },
    client: string,
  ): Promise<ProviderPrompt>;
  /** One of the app's own two addresses; a request has no say in it. */
  returnUrlOf(state: string): Promise<string>;
  finish(
    provider: ProviderName,
    grant: ProviderGrant & { timeZone: string },
  ): Promise<SignInReply>;
};

export function createProviderSignInUsecase(
  dependencies: SignInDependencies,
  config: Config,
): ProviderSignInUsecase {
  const { challenges, clock, database, secrets } = dependencies;
  const { providerSignIns, users } = database;
  const redirectUri = config.PUBLIC_URL + CALLBACK_PATH;
  const returnUrls = {
    phone: PHONE_RETURN_URL,
    browser: config.APP_URL + BROWSER_RETURN_PATH,
  };

  function configured(name: ProviderName): IdentityProvider {
    const provider = dependencies.identityProviders[name];
    if (!provider) throw new ApiError("providerNotConfigured");
    return provider;
  }

  async function signInFirstTime(
    provider: ProviderName,
    identity: Identity,
    timeZone: string,
  ): Promise<SignInReply> {
    const email = emailSchema.safeParse(identity.email).data;
    if (!email) throw new ApiError("providerGaveNoEmail");
    const name = nameSchema.safeParse(identity.name).data ?? email;
    const link = { provider, subject: identity.subject, name, timeZone };
    if (!identity.ownsEmail || (await users.findByEmail(email))?.twoFactor) {
      return challenges.issue(email, { kind: "link", ...link });
    }
    return admit(dependencies, (tx, register) =>
      linkProvider(tx, register, email, link),
    );
  }

  return {
    async begin({ provider, returnTo }, client) {
      const { clientId, authorizationEndpoint } = configured(provider);
      await createRateLimiter(database, clock).spend(
        "signInsPerClient",
        client,
      );
      const state = secrets.token();
      const nonce = secrets.token();
      await providerSignIns.insertAttempt({
        stateHash: hashSecret(state),
        provider,
        nonce,
        returnUrl: returnUrls[returnTo],
        expiresAt: clock.now() + 30 * MINUTE,
      });
      const scopes = ["openid", "email", "profile"];
      return {
        authorizationEndpoint,
        clientId,
        redirectUri,
        scopes,
        state,
        nonce,
      };
    },

    async returnUrlOf(state) {
      const attempt = await providerSignIns.findAttempt(hashSecret(state));
      return attempt?.returnUrl ?? returnUrls.browser;
    },

    async finish(provider, { state, timeZone, ...grant }) {
      const { identify } = configured(provider);
      const attempt = await providerSignIns.takeAttempt(hashSecret(state));
      if (attempt?.provider !== provider || attempt.expiresAt <= clock.now()) {
        throw new ApiError("attemptExpired");
      }
      const identity = await identify({
        ...grant,
        redirectUri,
        nonce: attempt.nonce,
      });
      const userId = await providerSignIns.findUserId(
        provider,
        identity.subject,
      );
      const user = userId && (await users.find(userId));
      if (!user) return signInFirstTime(provider, identity, timeZone);
      return user.twoFactor
        ? challenges.issue(user.email, { kind: "twoFactor" })
        : admit(dependencies, async () => user);
    },
  };
}
