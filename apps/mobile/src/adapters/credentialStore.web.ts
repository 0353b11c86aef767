import type { CredentialStore } from "@minutewell/ports/credentialStore";

const KEY = "signIn";

/** A browser has no keychain. The server's content policy keeps other scripts off this origin. */
export function createCredentialStore(): CredentialStore {
  return {
    read: async () => JSON.parse(localStorage.getItem(KEY) ?? "null"),
    write: async (signIn) => localStorage.setItem(KEY, JSON.stringify(signIn)),
    clear: async () => localStorage.removeItem(KEY),
  };
}
