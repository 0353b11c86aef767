import type { ShortcutKeys } from "@minutewell/ports/shortcutKeys";

/** React Native reports no keys outside a text field. */
export function createShortcutKeys(): ShortcutKeys | null {
  return null;
}
