import AsyncStorage from "@react-native-async-storage/async-storage";

import { createCredentialStore } from "./credentialStore";

const mockKeychain = new Map();
jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

const name = "🦊".repeat(300);
const signIn = {
  serverUrl: "https://minutes.example.com",
  token: "secret token",
  companyKey: { version: 1, base64: "secret key" },
  user: { id: "ana", name },
  company: { id: "northwind", name },
};
const store = createCredentialStore();
beforeEach(() => store.write(signIn));

test("token and key go only to the keychain, in a value that it can hold", async () => {
  expect(await store.read()).toEqual(signIn);
  const ordinary = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(ordinary)).not.toContain("secret");
  expect(Buffer.byteLength([...mockKeychain.values()].join())).toBeLessThan(
    2048,
  );
});

test("secrets that outlived the app's removal are wiped", async () => {
  await AsyncStorage.clear();
  expect(await store.read()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
