import type { Ids } from "@minutewell/ports/ids";
import { getRandomValues } from "expo-crypto";
import { v7 } from "uuid";

export function createIds(): Ids {
  let sequence = 0;
  return {
    // Hermes has no global `crypto`, and uuid keeps no count once handed its bytes.
    next: () =>
      v7({ random: getRandomValues(new Uint8Array(16)), seq: sequence++ }),
  };
}
