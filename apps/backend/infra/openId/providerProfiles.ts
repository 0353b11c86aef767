import type { ProviderName } from "@minutewell/protocol/account/credentials";
import { z } from "zod";

import type { Identity, IdentityProvider } from "../../port/identityProvider";

export type ProviderUrls = { authorize: string; token: string; keys: string };

export type ProviderProfile = {
  urls: ProviderUrls;
  offline: IdentityProvider["offline"];
  /** Reads a verified token. Throws unless this provider is its issuer. */
  identityOf(claims: unknown, signingKey: { issuer?: string }): Identity;
};

const personClaims = z.object({
  name: z.string().optional(),
  email: z.string().optional(),
});

const googleClaims = personClaims.extend({
  iss: z.enum(["https://accounts.google.com", "accounts.google.com"]),
  sub: z.string().min(1),
  email_verified: z.unknown().optional(),
  hd: z.string().optional(),
});

const google: ProviderProfile = {
  urls: {
    authorize: "https://accounts.google.com/o/oauth2/v2/auth",
    token: "https://oauth2.googleapis.com/token",
    keys: "https://www.googleapis.com/oauth2/v3/certs",
  },
  // Without the consent page, only an account's first visit gives a refresh token.
  offline: {
    scopes: [],
    params: { access_type: "offline", prompt: "select_account consent" },
  },
  identityOf(claims) {
    const { sub, name, email, email_verified, hd } = googleClaims.parse(claims);
    // Any other address was verified once, and may have changed hands since.
    const isHosted = Boolean(hd || email?.toLowerCase().endsWith("@gmail.com"));
    return {
      subject: sub,
      name,
      email,
      ownsEmail: email_verified === true && isHosted,
    };
  },
};

const MICROSOFT_ISSUER = "https://login.microsoftonline.com/{tenantid}/v2.0";

const microsoftClaims = personClaims.extend({
  iss: z.string(),
  tid: z.guid(),
  oid: z.guid(),
  preferred_username: z.string().optional(),
});

const microsoft: ProviderProfile = {
  urls: {
    authorize: "https://login.microsoftonline.com/common/oauth2/v2.0/authorize",
    token: "https://login.microsoftonline.com/common/oauth2/v2.0/token",
    keys: "https://login.microsoftonline.com/common/discovery/v2.0/keys",
  },
  offline: { scopes: ["offline_access"], params: {} },
  identityOf(claims, signingKey) {
    const { iss, tid, oid, ...person } = microsoftClaims.parse(claims);
    // Each tenant is an issuer, and a key may sign for only one of them.
    for (const template of [MICROSOFT_ISSUER, signingKey.issuer]) {
      if (template?.replace("{tenantid}", tid) !== iss) {
        throw new Error("The issuer does not match the tenant and key");
      }
    }
    return {
      subject: `${tid}/${oid}`,
      name: person.name,
      email: person.email ?? person.preferred_username,
      // A tenant's administrator can put any address there.
      ownsEmail: false,
    };
  },
};

export const providerProfiles: Record<ProviderName, ProviderProfile> = {
  google,
  microsoft,
};
