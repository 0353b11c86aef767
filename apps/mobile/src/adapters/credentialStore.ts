import type {
  CredentialStore,
  SavedSignIn,
} from "@minutewell/ports/credentialStore";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

const KEY = "signIn";

// Readable while the phone is locked, and never restored to another phone.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

function ownerOf({
  user,
  company,
}: Pick<SavedSignIn, "user" | "company">): string {
  return `${company.id}/${user.id}`;
}

/**
 * The keychain takes only small values, so names stay in ordinary storage.
 * It also outlives the app on iOS: secrets found without their names are wiped.
 */
export function createCredentialStore(): CredentialStore {
  async function clear(): Promise<void> {
    await SecureStore.deleteItemAsync(KEY, OPTIONS);
    await AsyncStorage.removeItem(KEY);
  }

  return {
    async read() {
      const secretPart = await SecureStore.getItemAsync(KEY, OPTIONS);
      if (!secretPart) return null;
      const { owner, ...secrets } = JSON.parse(secretPart);
      const names = JSON.parse((await AsyncStorage.getItem(KEY)) ?? "null");
      if (names && ownerOf(names) === owner) return { ...names, ...secrets };
      await clear();
      return null;
    },
    async write({ user, company, token, companyKey, serverUrl }) {
      const names = { user, company };
      const secrets = { owner: ownerOf(names), token, companyKey, serverUrl };
      await SecureStore.setItemAsync(KEY, JSON.stringify(secrets), OPTIONS);
      await AsyncStorage.setItem(KEY, JSON.stringify(names));
    },
    clear,
  };
}
