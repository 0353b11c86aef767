/** AES-256-GCM under one key. Sealed text is the base64 of nonce, ciphertext and tag. */
export type KeyedCipher = {
  seal(text: string, context: string): Promise<string>;
  /** Fails unless the key and the context, its additional data, are the ones that sealed it. */
  open(sealed: string, context: string): Promise<string>;
};

export type Cipher = {
  withKey(base64: string): Promise<KeyedCipher>;
};
