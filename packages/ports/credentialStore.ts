import type { Credentials } from "@minutewell/protocol/account/credentials";

/** A token is only ever sent to the server that issued it. */
export type SavedSignIn = Credentials & { serverUrl: string };

/** Keeps the one signed-in account's token and company key. */
export type CredentialStore = {
  read(): Promise<SavedSignIn | null>;
  write(signIn: SavedSignIn): Promise<void>;
  clear(): Promise<void>;
};
