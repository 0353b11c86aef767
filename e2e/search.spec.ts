import { expect } from "@playwright/test";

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
  startMeeting,
} from "./support/live";
import { createMeeting } from "./support/meetings";

const TITLE = "Zürich office: quarterly planning with finance and facilities";
const NOTE = `${"Rents keep rising across the city. ".repeat(6)}The lease in ZÜRICH ends in May, so we need an answer from the landlord soon.`;

async function search(page, typed) {
  await page.goto("/search");
  await field(page, "Search").fill(typed);
}

async function openResult(page, name) {
  await page.getByRole("button", { name }).click();
  const mark = page.getByRole("img", { name: "Search result" });
  await expect(mark).toBeInViewport({ ratio: 0.9 });
  await expect(mark.locator("..")).toContainText(name);
}

test("search finds text offline and opens its place before, during and after a meeting", async ({
  page,
  context,
}) => {
  await startWithoutAccount(page);
  await createMeeting(page, { title: TITLE });
  const topics = [..."ABCDEFGHIJKLMN"].map((team) => `Team ${team}`);
  await field(page, "Add topic").fill([...topics, "Zurich move"].join("\n"));
  await field(page, "Add topic").press("Enter");
  await expect(button(page, "Options for Zurich move")).toBeVisible();
  await button(page, "Back").click();

  await button(page, "Search").click();
  await expect(field(page, "Search")).toBeFocused();
  await page.keyboard.type("mov");
  await openResult(page, "Zurich move");

  await startMeeting(page);
  await addNote(page, "来年の予算を承認");
  await addNote(page, "Costs\n".repeat(40));
  await addNote(page, NOTE);
  await addNote(page, "Stay in Zürich for two more years", "Decision");
  await addActionItem(page, "Call the landlord in Zurich");
  await search(page, "zurich move");
  await openResult(page, "Zurich move");
  await search(page, "予算");
  await openResult(page, "来年の予算を承認");
  await endWithoutSending(page);

  await page.goto("/items");
  await button(page, "Search").click();
  await context.setOffline(true);
  await field(page, "Search").fill("zurich");
  const results = page.getByRole("button", { name: /z[uü]rich/i });
  await expect(results).toHaveCount(5);
  await checkScreen(page, "search");
  await tab(page, "Decisions").click();
  await expect(results).toHaveText([/^Zürich office/, /^Stay in Zürich/]);
  await field(page, "Search").fill("lease");
  await expect(heading(page, "No matching decisions")).toBeVisible();
  await tab(page, "All").click();
  await openResult(page, "The lease in ZÜRICH");
  await checkScreen(page, "searchPlace");

  await button(page, /^Options for Rents/).click();
  await button(page, /^Remove/).click();
  await button(page, "Back").click();
  await expect(heading(page, "No results")).toBeVisible();
});
