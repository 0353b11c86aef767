import type { ServerAddress } from "@minutewell/ports/serverAddress";

export function createServerAddress(): ServerAddress {
  return { preset: location.origin, canChange: false };
}
