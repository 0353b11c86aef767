import type { ShortcutKeys } from "@minutewell/ports/shortcutKeys";

export function createShortcutKeys(): ShortcutKeys | null {
  return {
    listen(listener) {
      function onKeyDown(event: KeyboardEvent): void {
        const { target, key, repeat, isComposing, altKey } = event;
        if (repeat || isComposing || altKey) return;
        if (document.querySelector("[aria-modal=true]")) return;
        if (
          target instanceof HTMLElement &&
          target.matches("input, textarea")
        ) {
          if (key === "Escape") target.blur();
          return;
        }
        // Among tabs, an arrow must not change the topic for everyone.
        const choosing =
          target instanceof HTMLElement &&
          target.matches("[role=tab], [role=radio]");
        if (choosing && key.startsWith("Arrow")) return;
        const modifier = event.ctrlKey || event.metaKey ? "mod+" : "";
        if (!listener(modifier + key.toLowerCase())) return;
        event.preventDefault();
        event.stopPropagation();
      }
      // Fields and buttons keep their keys from bubbling.
      window.addEventListener("keydown", onKeyDown, true);
      return () => window.removeEventListener("keydown", onKeyDown, true);
    },
  };
}
