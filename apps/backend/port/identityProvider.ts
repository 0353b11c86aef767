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

export type Tokens = {
  accessToken: string;
  /** Of the access token, in milliseconds. */
  lifetime: number;
  refreshToken: string | undefined;
  /** Missing if all that was asked for is granted. */
  scopes: string[] | undefined;
};

export type Consent = { identity: Identity; tokens: Tokens };

export type IdentityProvider = {
  clientId: string;
  authorizationEndpoint: string;
  /** What a request adds to be given a refresh token. */
  offline: { scopes: string[]; params: Record<string, string> };
  /** Fails with `providerRefused` or `providerUnavailable`. */
  redeem(grant: CodeGrant): Promise<Consent>;
  /** Fails likewise. Null if the token has expired or was revoked. */
  refresh(refreshToken: string): Promise<Tokens | null>;
};

/** Only those that the operator has configured. */
export type IdentityProviders = { [Name in ProviderName]?: IdentityProvider };
