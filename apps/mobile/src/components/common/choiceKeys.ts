import type { KeyboardEvent } from "react";

const GROUP = "[role=tablist], [role=radiogroup]";
const steps: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** In a browser, the tab or radio that an arrow key leads to. */
export function neighbourChoice({
  target,
  key,
  altKey,
  metaKey,
}: KeyboardEvent): HTMLElement | undefined {
  const step = steps[key];
  if (!step || altKey || metaKey || !(target instanceof HTMLElement)) return;
  const choices = Array.from(
    target
      .closest(GROUP)
      ?.querySelectorAll<HTMLElement>("[role=tab], [role=radio]") ?? [],
  );
  return choices.at((choices.indexOf(target) + step) % choices.length);
}
