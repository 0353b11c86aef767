import { randomBytes } from "node:crypto";

import { expect } from "@playwright/test";

import { attach, downloadBy } from "./support/attachments";
import { checkScreen } from "./support/checkScreen";
import { button, heading, startWithoutAccount, text } from "./support/controls";
import { test } from "./support/fixtures";
import { addNote, endWithoutSending, startHuddle } from "./support/live";
import { openSettings } from "./support/settings";

async function choose(page, name: string, buffer: Buffer) {
  const choosing = page.waitForEvent("filechooser");
  await button(page, /^Restore a backup/).click();
  await (await choosing).setFiles({
    name,
    mimeType: "application/zip",
    buffer,
  });
}

/** Lets the app `fetch` a few parts of a picked file, and the rest once the result is called. */
async function holdFileReads(page) {
  const hold = await page.evaluateHandle(() => {
    const { fetch } = window;
    const { promise, resolve } = Promise.withResolvers();
    let reads = 0;
    window.fetch = async (...request) => {
      if (++reads > 6) await promise;
      return fetch(...request);
    };
    return { resolve };
  });
  return () => hold.evaluate(({ resolve }) => resolve());
}

test.use({ permissions: ["microphone"] });

test("a backup moves a local user's work to a fresh install, and a bad file changes nothing", async ({
  page,
  browser,
}) => {
  const buffer = randomBytes(300_000);
  await startWithoutAccount(page);
  await startHuddle(page);
  await addNote(page, "Launch in May");
  await attach(page, "Choose files", {
    name: "plan.pdf",
    mimeType: "application/pdf",
    buffer,
  });
  await button(page, "Attach").click();
  await button(page, "Record audio").click();
  await expect(text(page, /^Recording · 0:(?!00)/)).toBeVisible();
  await endWithoutSending(page);
  await expect(button(page, /^Recording 1/)).toBeVisible();
  const minutesUrl = page.url();

  await openSettings(page, { reload: true });
  const file = await downloadBy(button(page, /^Export a backup/));
  await expect(text(page, /^1 recording is not in it/)).toBeVisible();
  await checkScreen(page, "backup-exported");
  await button(page, "OK").click();
  await choose(page, "plan.pdf", buffer);
  await expect(
    text(page, /^“plan.pdf” is not a Minutewell backup/),
  ).toBeVisible();

  const fresh = await browser.newPage({ viewport: page.viewportSize() });
  await fresh.goto(new URL("/", minutesUrl).href);
  await choose(fresh, "Cut short.zip", file.subarray(0, 200_000));
  await expect(text(fresh, /^“Cut short.zip” is damaged/)).toBeVisible();
  await fresh.reload();
  await choose(fresh, "Minutewell backup from my old phone (copy 2)", file);
  await expect(
    text(fresh, /holds 1 meeting and 1 photo or file/),
  ).toBeVisible();
  await checkScreen(fresh, "restore-confirmation");
  const readOn = await holdFileReads(fresh);
  await button(fresh, "Restore").click();
  await expect(heading(fresh, /^Restoring/)).toBeVisible();
  await checkScreen(fresh, "restore-progress");
  await readOn();
  await expect(text(fresh, "Backup restored")).toBeVisible();

  await fresh.goto(minutesUrl);
  await expect(text(fresh, "Launch in May")).toBeVisible();
  await expect(text(fresh, "Recorded on another device")).toBeVisible();
  const restored = await downloadBy(button(fresh, /^plan\.pdf/));
  expect(restored.equals(buffer)).toBe(true);
  await fresh.close();
});
