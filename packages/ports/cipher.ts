/** AES-256-GCM under one key. Sealed text is the base64 of nonce, ciphertext and tag. */
export type KeyedCipher = {
  seal(text: string, additionalData: Uint8Array): Promise<string>;
  /** Fails unless the key and the additional data are the ones that sealed it. */
  open(sealed: string, additionalData: Uint8Array): Promise<string>;
};

export type Cipher = {
  withKey(base64: string): Promise<KeyedCipher>;
};
