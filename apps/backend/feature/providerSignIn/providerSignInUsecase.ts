import {
  emailSchema,
  nameSchema,
} from "@minutewell/domain/record/fieldSchemas";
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
import { hashSecret } from "../../lib/hashSecret";
import type { Identity } from "../../port/identityProvider";
import { createRateLimiter } from "../rateLimit/rateLimiter";
import {
  admit,
  attachIdentity,
  type SignInDependencies,
} from "../signIn/admission";
import { createProviderVisits } from "./providerVisits";

const PURPOSE = "signIn";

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
  const { challenges, clock, database } = dependencies;
  const { providerSignIns, users } = database;
  const visits = createProviderVisits(dependencies, config);
  const returnUrls = {
    phone: PHONE_RETURN_URL,
    browser: config.APP_URL + BROWSER_RETURN_PATH,
  };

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
      attachIdentity(tx, register, email, link),
    );
  }

  return {
    async begin({ provider, returnTo }, client) {
      await createRateLimiter(database, clock).spend(
        "signInsPerClient",
        client,
      );
      return visits.begin(provider, PURPOSE, {
        returnUrl: returnUrls[returnTo],
      });
    },

    async returnUrlOf(state) {
      const attempt = await providerSignIns.findAttempt(hashSecret(state));
      return attempt?.returnUrl ?? returnUrls.browser;
    },

    async finish(provider, { timeZone, ...grant }) {
      const { identity } = await visits.finish(provider, PURPOSE, grant);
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
