import {
  decryptText,
  encryptText,
} from "@minutewell/backend/infra/crypto/aesGcm";
import type { Cipher } from "@minutewell/ports/cipher";

export const nodeCipher: Cipher = {
  async withKey(base64) {
    const key = Buffer.from(base64, "base64");
    return {
      seal: async (text, context) => encryptText(key, text, context),
      open: async (sealed, context) => decryptText(key, sealed, context),
    };
  },
};
