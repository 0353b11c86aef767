/** Values that nobody can guess. */
export type Secrets = {
  /** 256 bits, safe in a URL. */
  token(): string;
  /** Six digits. */
  code(): string;
  /** An AES-256 key in base64. */
  key(): string;
};
