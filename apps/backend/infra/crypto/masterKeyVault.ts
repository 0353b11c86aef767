import type { Vault } from "../../port/vault";
import { decryptText, encryptText } from "./aesGcm";

export function createMasterKeyVault(masterKey: string): Vault {
  const key = Buffer.from(masterKey, "base64");
  return {
    wrap: (secret, owner) => encryptText(key, secret, Buffer.from(owner)),
    unwrap: (wrapped, owner) => decryptText(key, wrapped, Buffer.from(owner)),
  };
}
