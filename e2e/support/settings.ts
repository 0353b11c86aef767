import { expect, type Page } from "@playwright/test";

import { button, tab } from "./controls";

const STILL_FRAMES = 30;

/** Sections arrive one by one, and a click is lost if its row moves between press and release. */
export async function openSettings(page: Page, { reload = false } = {}) {
  if (reload) await page.goto("/settings");
  else await tab(page, "Settings").click();
  await expect(
    page.getByRole("switch", { name: "Notifications" }),
  ).toBeVisible();
  await button(page, /^Delete local data/).evaluate(async (row, frames) => {
    for (let still = 0; still < frames;) {
      const { top } = row.getBoundingClientRect();
      await new Promise(requestAnimationFrame);
      still = row.getBoundingClientRect().top === top ? still + 1 : 0;
    }
  }, STILL_FRAMES);
}
