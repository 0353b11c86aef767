import { z } from "zod";

import { defineEndpoint } from "../endpoint";
import { issuedTokenSchema } from "./accountFields";
import { providerNames } from "./credentials";
import { firstTimeZoneSchema, signInReplySchema } from "./signInEndpoints";

/** Where the server's callback hands a provider's code on to the app. */
export const PHONE_RETURN_URL = "minutewell://signed-in";
export const BROWSER_RETURN_PATH = "/signed-in";

export const providerPromptSchema = z.object({
  authorizationEndpoint: z.url({ protocol: /^https?$/ }),
  clientId: z.string(),
  redirectUri: z.string(),
  scopes: z.array(z.string()),
  state: z.string(),
  nonce: z.string(),
  extraParams: z.record(z.string(), z.string()),
});

export type ProviderPrompt = z.output<typeof providerPromptSchema>;

export const beginProviderSignInEndpoint = defineEndpoint({
  method: "post",
  path: "/auth/begin",
  summary: "Get what the app needs to open a provider's sign-in page",
  body: z.object({
    provider: z.enum(providerNames),
    returnTo: z.enum(["phone", "browser"]),
  }),
  reply: providerPromptSchema,
});

export const providerGrantSchema = z.object({
  code: z.string().min(1).max(8_192),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
  state: issuedTokenSchema,
});

export type ProviderGrant = z.output<typeof providerGrantSchema>;

const exchange = {
  method: "post",
  body: providerGrantSchema.extend({ timeZone: firstTimeZoneSchema }),
  reply: signInReplySchema,
} as const;

export const providerSignInEndpoints = {
  google: defineEndpoint({
    ...exchange,
    path: "/auth/google",
    summary: "Sign in or up with a code from Google",
  }),
  microsoft: defineEndpoint({
    ...exchange,
    path: "/auth/microsoft",
    summary: "Sign in or up with a code from Microsoft",
  }),
};
