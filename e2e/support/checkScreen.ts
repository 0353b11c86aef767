import { expect, type Page } from "@playwright/test";

import { findViolations } from "./axe";

// A colour scheme changes only colours, so each layout meets the other rules once.
const views = [
  { width: 320, height: 640, colorScheme: "light" },
  { width: 390, height: 844, colorScheme: "light", audit: "all" },
  { width: 390, height: 844, colorScheme: "dark", audit: "colour" },
  { width: 1180, height: 820, colorScheme: "dark", audit: "all" },
  { width: 1180, height: 820, colorScheme: "light", audit: "colour" },
] as const;

// Runs in the page: text and controls that stick out sideways of a box that does not scroll.
function findClipped() {
  const clipped = [];
  for (const element of document.querySelectorAll(
    "[dir], input, textarea, [tabindex]",
  )) {
    const box = element.getBoundingClientRect();
    if (box.width === 0 || !element.checkVisibility({ opacityProperty: true }))
      continue;
    if (element.parentElement.closest("[dir]")) continue;
    for (
      let outer = element.parentElement;
      outer;
      outer = outer.parentElement
    ) {
      const { overflowX } = getComputedStyle(outer);
      if (overflowX === "auto" || overflowX === "scroll") break;
      if (overflowX === "visible") continue;
      const { left, right } = outer.getBoundingClientRect();
      if (box.left < left - 1 || box.right > right + 1) {
        clipped.push(element.ariaLabel ?? element.textContent.slice(0, 60));
        break;
      }
    }
  }
  return clipped;
}

/**
 * Checks what is open at three widths, light and dark: axe finds no violation
 * and nothing is clipped. With SCREENSHOTS set to a folder, saves each view there.
 */
export async function checkScreen(page: Page, name: string) {
  const before = page.viewportSize();
  for (const { width, height, colorScheme, audit } of views) {
    const view = `${name}-${width}-${colorScheme}`;
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () =>
        new Promise((done) =>
          requestAnimationFrame(() => requestAnimationFrame(done)),
        ),
    );
    if (process.env.SCREENSHOTS) {
      await page.waitForTimeout(400);
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${view}.png` });
    }
    await expect
      .configure({ soft: true })
      .poll(() => page.evaluate(findClipped), view)
      .toEqual([]);
    if (audit) expect.soft(await findViolations(page, audit), view).toEqual([]);
  }
  await page.emulateMedia({ colorScheme: "light" });
  await page.setViewportSize(before);
}
