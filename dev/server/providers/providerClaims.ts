import { derivedId } from "@minutewell/domain/record/derivedId";
import type { ProviderName } from "@minutewell/protocol/account/credentials";

export type ProviderAccount = { email: string; name: string };

export function microsoftIssuer(tenant: string): string {
  return `https://login.microsoftonline.com/${tenant}/v2.0`;
}

/** What each provider's ID token says about a work account. */
export function providerClaims(
  provider: ProviderName,
  { email, name }: ProviderAccount,
): object {
  const domain = email.split("@")[1] ?? "";
  const person = { sub: derivedId(provider, email), email, name };
  if (provider === "google") {
    const iss = "https://accounts.google.com";
    return { ...person, iss, email_verified: true, hd: domain };
  }
  const tid = derivedId("tenant", domain);
  return {
    ...person,
    iss: microsoftIssuer(tid),
    tid,
    oid: derivedId("object", email),
  };
}
