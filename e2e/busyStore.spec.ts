import { expect } from "@playwright/test";

import {
  button,
  checkbox,
  field,
  radio,
  startWithoutAccount,
  tab,
  text,
} from "./support/controls";
import { test } from "./support/fixtures";
import { addNote, startHuddle, startMeeting } from "./support/live";
import { chooseFromMenu, createMeeting } from "./support/meetings";

/** Edits made by `act` have to wait, as behind a large sync. Returns once they are stored. */
async function whileStoreIsBusy(page, act) {
  const release = await page.evaluateHandle(async () => {
    const { storeName } = JSON.parse(localStorage.profiles).local;
    const unlock = await new Promise((granted) =>
      navigator.locks.request(storeName, () => new Promise(granted)),
    );
    return () => {
      unlock();
      return navigator.locks.request(storeName, () => {});
    };
  });
  await act();
  await release.evaluate((run) => run());
}

test.beforeEach(({ page }) => startWithoutAccount(page));

test("each tap on Next topic counts", async ({ page }) => {
  const topics = ["Budget", "Hiring", "Office"].map((title) => [title, 5]);
  await createMeeting(page, { title: "Planning", topics });
  await startMeeting(page);
  await whileStoreIsBusy(page, async () => {
    await button(page, "Next topic").click();
    await button(page, "Next topic").click();
  });
  await expect(text(page, "3 of 3")).toBeVisible();
});

test("the next entry keeps the kind and text that it was begun with", async ({
  page,
}) => {
  await startHuddle(page);
  await field(page, "Write a note").fill("Costs are flat");
  await whileStoreIsBusy(page, async () => {
    await button(page, "Add").click();
    await tab(page, "Decision").click();
    await page.keyboard.type("Hire two");
  });
  await expect(button(page, /^Costs are flat/)).toBeVisible();
  await expect(field(page, "Write a decision")).toHaveValue("Hire two");
});

test("Return and then Save store a dialog once", async ({ page }) => {
  const saveTwice = (name) =>
    whileStoreIsBusy(page, async () => {
      await field(page, name).press("Enter");
      await button(page, "Save").click();
    });
  await startHuddle(page);
  await addNote(page, "Call");

  await button(page, /^Call/).click();
  await field(page, "Text").fill("Call Ben");
  await saveTwice("Text");
  await page.reload();
  await expect(button(page, /^Call Ben/)).toBeVisible();
  await expect(button(page, "Restore")).toBeHidden();

  await chooseFromMenu(page, "Call Ben", "Turn into an action item");
  await radio(page, "Today").click();
  await saveTwice("Title");
  await page.reload();
  await expect(checkbox(page, "Complete Call Ben")).toHaveCount(1);
});
