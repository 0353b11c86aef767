import { readFile } from "node:fs/promises";

import { expect } from "@playwright/test";

import { checkScreen } from "./support/checkScreen";
import { button, startWithoutAccount, text } from "./support/controls";
import { test } from "./support/fixtures";
import {
  addNote,
  endWithoutSending,
  startHuddle,
  startMeeting,
} from "./support/live";
import { createMeeting } from "./support/meetings";

async function choose(page, subject: string, format: string) {
  await button(page, `Export ${subject}`).click();
  await button(page, format).click();
}

async function saveMarkdown(page, subject: string) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    choose(page, subject, "Save as Markdown"),
  ]);
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path(), "utf8"),
  };
}

/** Stands in for the print dialog, and gives what it would have been shown. */
async function savePdf(page, subject: string) {
  await page.evaluate(() => {
    window.printed = new Promise((resolve) =>
      document.addEventListener(
        "load",
        ({ target: { contentWindow: frame } }) => {
          frame.print = () => {
            resolve({
              name: document.title,
              content: frame.document.body.textContent,
            });
            frame.dispatchEvent(new Event("afterprint"));
          };
        },
        { capture: true, once: true },
      ),
    );
  });
  await choose(page, subject, "Save as PDF");
  return page.evaluate(() => window.printed);
}

test("a local user exports the agenda and the minutes, offline", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await startWithoutAccount(page);
  await context.setOffline(true);
  await createMeeting(page, {
    title: "経営会議 <Q2>",
    start: "10:00",
    topics: [
      ["採用計画", 15],
      ["*Office*", 5],
    ],
  });

  const agenda = await saveMarkdown(page, "agenda");
  expect(agenda.name).toMatch(/^[\d-]{10} Agenda - 経営会議 Q2\.md$/);
  expect(agenda.content).toContain(
    "1. 採用計画 · 10:00 · 15 min\n2. \\*Office\\* · 10:15 · 5 min",
  );
  expect((await savePdf(page, "agenda")).content).toContain("経営会議 <Q2>");
  await choose(page, "agenda", "Copy to clipboard");
  await expect.poll(clipboard).toContain("2. *Office* · 10:15 · 5 min");

  await startMeeting(page);
  await addNote(page, "<b>二名</b>を採用する", "Decision");
  await endWithoutSending(page);
  expect((await saveMarkdown(page, "minutes")).content).toContain(
    "## Decisions\n\n- \\<b\\>二名\\</b\\>を採用する",
  );
  expect(await savePdf(page, "minutes")).toEqual({
    name: expect.stringMatching(/ Minutes - 経営会議 Q2$/),
    content: expect.stringContaining("<b>二名</b>を採用する"),
  });
  await expect(page).toHaveTitle(/^経営会議 <Q2>/);
  await button(page, "Export minutes").click();
  await checkScreen(page, "export");
  await button(page, "Copy to clipboard").click();
  await expect.poll(clipboard).toContain("- <b>二名</b>を採用する");
});

test("after the trial, minutes can be exported but not sent", async ({
  createTeam,
  openDevice,
  server,
}) => {
  const [ana] = await createTeam(["Ana Ruiz"]);
  const page = await openDevice(ana);
  await startHuddle(page);
  await addNote(page, "Ours to keep");
  await endWithoutSending(page);
  server.clock.set(ana.company.trialEndsAt + 1);
  await page.reload();

  await expect(text(page, /^Trial ended/)).toBeVisible();
  expect((await saveMarkdown(page, "minutes")).content).toContain(
    "- Ours to keep",
  );
  await expect(button(page, "Send minutes")).toBeHidden();
});
