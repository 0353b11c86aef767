import type { ProviderName } from "@minutewell/protocol/account/credentials";

export type Identity = {
  /** Never changes, and is never given to someone else. */
  subject: string;
  name: string | undefined;
  email: string | undefined;
  /** The provider hosts that mailbox, so it knows that this person owns it today. */
  ownsEmail: boolean;
};

export type CodeGrant = {
  code: string;
  codeVerifier: string;
  redirectUri: string;
  nonce: string;
};

export type IdentityProvider = {
  clientId: string;
  authorizationEndpoint: string;
  /** Fails with `providerRefused` or `providerUnavailable`. */
  identify(grant: CodeGrant): Promise<Identity>;
};

/** Only those that the operator has configured. */
export type IdentityProviders = { [Name in ProviderName]?: IdentityProvider };
