import type { Vault } from "../../port/vault";
import { decryptText, encryptText } from "./aesGcm";

export function createMasterKeyVault(
  masterKey: string,
  secondKey?: string,
): Vault {
  const key = Buffer.from(masterKey, "base64");
  return {
    wrap: (secret, owner) => encryptText(key, secret, owner),
    unwrap(wrapped, owner) {
      try {
        return decryptText(key, wrapped, owner);
      } catch (error) {
        if (!secondKey) throw error;
        return createMasterKeyVault(secondKey).unwrap(wrapped, owner);
      }
    },
  };
}
