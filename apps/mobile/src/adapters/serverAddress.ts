import type { ServerAddress } from "@minutewell/ports/serverAddress";

export function createServerAddress(): ServerAddress {
  return {
    preset: process.env.EXPO_PUBLIC_SERVER_URL || null,
    canChange: true,
  };
}
