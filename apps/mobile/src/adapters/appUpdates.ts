import type { AppUpdates } from "@minutewell/ports/appUpdates";

export function createAppUpdates(): AppUpdates | null {
  return null;
}
