import type { Cipher } from "@minutewell/ports/cipher";
import { toByteArray } from "base64-js";
import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
} from "expo-crypto";

// Bytes throughout: expo-crypto reads a string as base64, and Android's `fromCombined` takes none.
export function createCipher(): Cipher {
  const encoder = new TextEncoder();
  const decoder = new TextDecoder();
  return {
    async withKey(base64) {
      const key = await AESEncryptionKey.import(base64, "base64");
      return {
        async seal(text, context) {
          const sealed = await aesEncryptAsync(encoder.encode(text), key, {
            additionalData: encoder.encode(context),
          });
          return sealed.combined("base64");
        },
        async open(combined, context) {
          const sealed = AESSealedData.fromCombined(toByteArray(combined));
          const bytes = await aesDecryptAsync(sealed, key, {
            additionalData: encoder.encode(context),
          });
          // Android returns its whole buffer, which on older versions has room for the tag too.
          const size = sealed.combinedSize - sealed.ivSize - sealed.tagSize;
          return decoder.decode(bytes.subarray(0, size));
        },
      };
    },
  };
}
