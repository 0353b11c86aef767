import { expect, type Page } from "@playwright/test";

import { findViolations } from "./axe";
import { findLayoutFaults } from "./layoutFaults";

// A colour scheme changes only colours, so each layout meets the other rules once.
const views = [
  { width: 320, height: 640, colorScheme: "light", largeText: true },
  { width: 390, height: 844, colorScheme: "light", largeText: true },
  { width: 320, height: 640, colorScheme: "light" },
  { width: 390, height: 844, colorScheme: "light", audit: "all" },
  { width: 390, height: 844, colorScheme: "dark", audit: "colour" },
  { width: 1180, height: 820, colorScheme: "dark", audit: "all" },
  { width: 1180, height: 820, colorScheme: "light", audit: "colour" },
] as const;

/** Waits too until the app has drawn itself for the window's present size. */
function drawWithText(page: Page, size: string) {
  return page.evaluate((fontSize) => {
    document.documentElement.style.fontSize = fontSize;
    return new Promise((done) =>
      requestAnimationFrame(() => requestAnimationFrame(done)),
    );
  }, size);
}

/**
 * Checks what is open at three widths, light and dark, and with 200% text: axe finds
 * no violation, and nothing is clipped, overlaps or is too small to tap or to work in.
 * With SCREENSHOTS set to a folder, saves each view there.
 */
export async function checkScreen(page: Page, name: string) {
  const before = page.viewportSize();
  for (const { width, height, colorScheme, largeText, audit } of views) {
    const view = `${name}-${width}-${largeText ? "large" : colorScheme}`;
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await drawWithText(page, largeText ? "200%" : "");
    if (process.env.SCREENSHOTS) {
      await page.waitForTimeout(400);
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${view}.png` });
    }
    await expect
      .configure({ soft: true })
      .poll(() => page.evaluate(findLayoutFaults), view)
      .toEqual([]);
    if (audit) expect.soft(await findViolations(page, audit), view).toEqual([]);
  }
  await page.emulateMedia({ colorScheme: "light" });
  await page.setViewportSize(before);
  await drawWithText(page, "");
}
