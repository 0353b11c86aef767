import { useEffect } from "react";

const TRAIL_LENGTH = 200;

type Stop = { control: HTMLElement; heading: HTMLElement | undefined };

function isShown(element: Element): boolean {
  return element.getClientRects().length > 0;
}

function lastShown(selector: string): HTMLElement | undefined {
  return Array.from(document.querySelectorAll<HTMLElement>(selector))
    .filter(isShown)
    .at(-1);
}

/**
 * A browser drops the focus when its element goes, and a screen reader then starts over.
 * This hands it back to the last control used on this screen, or else to the screen's heading.
 */
export function useFocusKeeper(): void {
  useEffect(() => {
    let trail: Stop[] = [];
    let frame = 0;

    function remember({ target: control }: FocusEvent): void {
      if (!(control instanceof HTMLElement)) return;
      const before = trail.at(-1)?.control;
      // A menu that closes takes the focus back, even from the dialog that it has just opened.
      if (
        before?.isConnected &&
        before.closest("[aria-modal]") &&
        control.closest("main")
      ) {
        before.focus();
        return;
      }
      const stop = { control, heading: lastShown("h1") };
      trail = [...trail.slice(-TRAIL_LENGTH), stop];
    }

    function recover(): void {
      const last = trail.at(-1);
      if (!last || isShown(last.control)) return;
      const heading = lastShown("h1");
      const dialog = lastShown("[aria-modal]");
      const earlier = trail.filter(
        (stop) =>
          stop.heading === heading &&
          (dialog ?? document).contains(stop.control) &&
          isShown(stop.control) &&
          // A field would bring up a phone's keyboard.
          !stop.control.matches("input, textarea"),
      );
      const target =
        earlier.at(-1)?.control ??
        (dialog ? dialog.querySelector("button") : heading);
      if (target && !target.hasAttribute("tabindex")) target.tabIndex = -1;
      target?.focus({ preventScroll: true });
    }

    const changes = new MutationObserver(() => {
      cancelAnimationFrame(frame);
      frame = requestAnimationFrame(recover);
    });
    changes.observe(document.body, {
      subtree: true,
      childList: true,
      attributeFilter: ["aria-hidden"],
    });
    document.addEventListener("focusin", remember);
    return () => {
      changes.disconnect();
      cancelAnimationFrame(frame);
      document.removeEventListener("focusin", remember);
    };
  }, []);
}
