// A sealed note is `mw1.<key version>.<base64 of nonce, ciphertext and tag>`:
// AES-256-GCM with a 12-byte nonce and a 16-byte tag.
const SEALED_NOTE = /^mw1\.([1-9]\d{0,5})\.([^=]{38,}={0,2})$/;
// Apart, because a search for these is five times as fast as matching the others.
const NOT_BASE64 = /[^A-Za-z0-9+/=]/;

export type SealedNote = { keyVersion: number; base64: string };

export function formatSealedNote({ keyVersion, base64 }: SealedNote): string {
  return `mw1.${keyVersion}.${base64}`;
}

export function parseSealedNote(text: string): SealedNote | null {
  const [, keyVersion, base64] = SEALED_NOTE.exec(text) ?? [];
  if (!base64 || NOT_BASE64.test(base64)) return null;
  return { keyVersion: Number(keyVersion), base64 };
}

/** The additional data, so that a ciphertext opens in no other note. */
export function sealContext(companyId: string, noteId: string): string {
  return `${companyId}/${noteId}`;
}
