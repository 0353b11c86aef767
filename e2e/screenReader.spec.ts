import { expect, type Page } from "@playwright/test";

import {
  button,
  dialog,
  field,
  heading,
  startWithoutAccount,
  tab,
} from "./support/controls";
import { test } from "./support/fixtures";
import { timer } from "./support/live";
import { createMeeting } from "./support/meetings";

const spoken = (page: Page, message: string) =>
  page.locator("[aria-live]").getByText(message, { exact: true });

test("the focus follows screens and dialogs, and a screen reader hears what changes", async ({
  page,
}) => {
  const { keyboard } = page;
  const at = (time) => page.clock.setFixedTime(`2027-02-08T${time}+01:00`);
  await at("10:00:00");
  await startWithoutAccount(page);
  await expect(heading(page, "Meetings")).toBeFocused();
  await createMeeting(page, {
    title: "Planning",
    topics: [
      ["Budget", 5],
      ["Hiring", 5],
      ["Office", 5],
    ],
  });
  await button(page, "Start meeting").press("Enter");
  await expect(spoken(page, "Now: Budget")).toBeAttached();
  await expect(timer(page)).toBeVisible();
  await expect(heading(page, "Planning")).toBeFocused();

  await test.step("arrows move among tabs and leave the topic alone", async () => {
    await tab(page, "Note").press("ArrowRight");
    await expect(tab(page, "Decision")).toBeFocused();
    await keyboard.press("Enter");
    await keyboard.type("Spend less\n");
    await expect(spoken(page, "Added: Spend less")).toBeAttached();
    await expect(spoken(page, "Now: Budget")).toBeAttached();
  });

  await test.step("a dialog that a menu opened returns to the menu's button", async () => {
    await button(page, "Options for Spend less").press("Enter");
    await button(page, "Edit").press("Enter");
    await expect(field(dialog(page, "Edit decision"), "Text")).toBeFocused();
    await keyboard.press("Escape");
    await expect(button(page, "Options for Spend less")).toBeFocused();
  });

  await test.step("topics and overtime are spoken, and ticks are not", async () => {
    await button(page, "Next topic").press("Enter");
    await expect(spoken(page, "Now: Hiring")).toBeAttached();
    const regions = page.locator("[aria-live], [role=status], [role=alert]");
    const said = await regions.allTextContents();
    await at("10:02:00");
    await expect(timer(page)).toHaveText("3:00");
    expect(await regions.allTextContents()).toEqual(said);
    await at("10:05:01");
    await expect(spoken(page, "Hiring: time is up")).toBeAttached();
  });

  await test.step("a second Enter on the End sheet does not end the meeting", async () => {
    await button(page, "End meeting").press("Enter");
    await expect(button(dialog(page, "End meeting"), "Close")).toBeVisible();
    await keyboard.press("Enter");
    await keyboard.press("Tab");
    await expect(button(page, "Close")).toBeFocused();
    await button(page, "End without sending").press("Enter");
    await expect(heading(page, "Minutes")).toBeFocused();
  });

  await test.step("Back returns to the button that left", async () => {
    await page.goto("/meetings");
    await button(page, "Search").press("Enter");
    await field(page, "Search").fill("spend");
    await expect(spoken(page, "Showing results from 1 meeting")).toBeAttached();
    await button(page, "Back").press("Enter");
    await expect(button(page, "Search")).toBeFocused();
  });
});
