import type {
  CredentialStore,
  SavedSignIn,
} from "@minutewell/ports/credentialStore";

export function createMemoryCredentials(
  initial: SavedSignIn | null = null,
): CredentialStore {
  let saved = initial;
  return {
    read: async () => saved,
    async write(signIn) {
      saved = signIn;
    },
    async clear() {
      saved = null;
    },
  };
}
