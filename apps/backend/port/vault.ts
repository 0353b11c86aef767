/** Seals secrets for storage under the master key. */
export type Vault = {
  /** `owner` names what the secret belongs to; it unwraps for no other. */
  wrap(secret: string, owner: string): string;
  unwrap(wrapped: string, owner: string): string;
};
