import { expect, type Locator } from "@playwright/test";

import { checkScreen } from "./support/checkScreen";
import {
  button,
  field,
  heading,
  startWithoutAccount,
  tab,
} from "./support/controls";
import { test } from "./support/fixtures";
import {
  addActionItem,
  addNote,
  endWithoutSending,
  openPanel,
  startMeeting,
} from "./support/live";
import { chooseFromMenu, createMeeting } from "./support/meetings";
import { openSettings } from "./support/settings";

// The screens, panels and dialogs that no other journey passes through.

const TITLE = "Quarterly business review for the northern and western regions";
const TOPIC = "Pricing change for customers on yearly contracts";
const GUEST = "Maximiliane Featherstonehaugh-Okonkwo";
const NOTE = "The support backlog has doubled.";

async function checkDialog(opener: Locator, name: string) {
  const page = opener.page();
  await opener.click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await checkScreen(page, name);
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("the live meeting's panels and dialogs are accessible and fit", async ({
  page,
}) => {
  test.slow();
  await startWithoutAccount(page);
  await createMeeting(page, {
    title: TITLE,
    invitees: `${GUEST} <maximiliane.featherstonehaugh@northern.example.com>`,
    topics: [
      [TOPIC, 15],
      ["Office move", 10],
      ["Hiring", 5],
    ],
  });
  await startMeeting(page);
  await addNote(page, NOTE);
  await addActionItem(page, "Write to every customer on a yearly contract");

  await checkDialog(button(page, `Options for ${TITLE}`), "meeting-menu");
  await checkDialog(button(page, `Options for ${NOTE}`), "note-menu");
  for (const [item, name] of [
    ["Edit", "note-dialog"],
    ["Turn into an action item", "new-item-dialog"],
    ["Move to another topic", "topic-chooser"],
  ]) {
    await button(page, `Options for ${NOTE}`).click();
    await checkDialog(button(page, item), name);
  }
  await tab(page, "Action item").click();
  await checkDialog(button(page, "More…"), "owner-dialog");
  await checkDialog(button(page, "Pick date"), "date-dialog");
  await tab(page, "Note").click();

  await openPanel(page, "Agenda");
  await checkDialog(button(page, `Options for ${TOPIC}`), "topic-menu");
  await chooseFromMenu(page, "Office move", "Move to parking lot");
  for (const panel of ["Agenda", "Items", "People", "Parking lot"]) {
    await openPanel(page, panel);
    await checkScreen(page, `panel-${panel.replace(" ", "-")}`);
  }

  await endWithoutSending(page);
  await checkDialog(button(page, "Correct attendance"), "attendance-dialog");
  await button(page, "Add to minutes").click();
  await expect(field(page, "Write a note")).toBeVisible();
  await checkScreen(page, "minutes-composer");
});

test("empty screens and the account's dialogs are accessible and fit", async ({
  createTeam,
  openDevice,
}) => {
  const [member] = await createTeam([GUEST]);
  const page = await openDevice(member);

  await tab(page, "Action items").click();
  await expect(heading(page, "Nothing open")).toBeVisible();
  await checkScreen(page, "items-empty");
  await tab(page, "KPIs").click();
  await checkScreen(page, "kpis-empty");
  await openSettings(page);
  const twoFactor = page.getByRole("switch", { name: /^Two-factor/ });
  if (!(await twoFactor.isChecked())) await twoFactor.click();
  await expect(twoFactor).toBeChecked();
  await checkDialog(twoFactor, "two-factor-off");

  await page.goto("/search");
  await expect(heading(page, "Search every meeting")).toBeVisible();
  await checkScreen(page, "search-start");
  await field(page, "Search").fill("budget");
  await expect(heading(page, "No results")).toBeVisible();
  await checkScreen(page, "search-none");

  await page.goto("/meetings/none");
  await expect(page.getByRole("heading", { level: 1 })).toBeVisible();
  await checkScreen(page, "meeting-gone");
});

test("a crash shows a screen that is accessible, fits and leads back", async ({
  page,
}) => {
  await startWithoutAccount(page);
  await page.evaluate(() => {
    const { prototype } = Intl.DateTimeFormat;
    const intact = Object.getOwnPropertyDescriptor(prototype, "format");
    Object.defineProperty(prototype, "format", { value: null });
    window.repair = () => Object.defineProperty(prototype, "format", intact);
  });
  await button(page, "+ Meeting").click();
  await expect(button(page, "Try again")).toBeVisible();
  await page.evaluate(() => void window.repair());
  await checkScreen(page, "crash");
  await button(page, "Try again").click();
  await expect(button(page, "Try again")).toBeHidden();
  await expect(page.getByRole("heading", { level: 1 })).toBeVisible();
});
