import { expect } from "@playwright/test";

import { checkScreen } from "./support/checkScreen";
import {
  button,
  dialog,
  field,
  heading,
  radio,
  startWithoutAccount,
  tab,
  text,
} from "./support/controls";
import { failWrites } from "./support/failWrites";
import { test } from "./support/fixtures";
import {
  addNote,
  endWithoutSending,
  startHuddle,
  startMeeting,
  timer,
} from "./support/live";
import { createMeeting } from "./support/meetings";

const START = Date.parse("2027-02-08T09:00:00Z");
const secondsIn = (page, seconds) =>
  page.clock.setFixedTime(START + seconds * 1000);

async function startThreeTopics(page, minutes) {
  await secondsIn(page, 0);
  await startWithoutAccount(page);
  const topics = ["Budget", "Hiring", "Office"].map((title) => [
    title,
    minutes,
  ]);
  await createMeeting(page, {
    title: "Planning",
    start: "10:00",
    length: 30,
    topics,
  });
  await startMeeting(page);
}

test("acceptance 2: after 70 s, a one-minute topic shows a red +0:10", async ({
  page,
}) => {
  await startThreeTopics(page, 1);
  await secondsIn(page, 18);
  await expect(timer(page)).toHaveText("0:42");
  await expect(timer(page)).toHaveCSS("color", "rgb(146, 64, 14)");
  await expect(text(page, "Last minute")).toBeVisible();

  await secondsIn(page, 70);
  await expect(timer(page)).toHaveText("+0:10");
  await expect(timer(page)).toHaveCSS("color", "rgb(185, 28, 28)");
  await expect(text(page, "Ends about 10:03")).toBeVisible();
  await expect(page.getByText("Budget: time is up")).toBeAttached();

  await button(page, "Next topic").click();
  await expect(timer(page)).toHaveText("1:00");
  await button(page, "Next topic").click();
  await expect(button(page, "Next topic")).toBeDisabled();
});

test("acceptance 4: an action item without a due date is not saved", async ({
  page,
}) => {
  await startThreeTopics(page, 1);
  await secondsIn(page, 70);
  await tab(page, "Action item").click();
  await page.keyboard.type("Draft the interview plan");
  await button(page, "Add").click();
  await expect(text(page, "Due date required")).toBeVisible();
  await expect(tab(page, "Items")).toBeVisible();
  await checkScreen(page, "live-item");

  await radio(page, "Today").click();
  await expect(text(page, "Due date required")).toBeHidden();
  await button(page, "Add").click();
  await expect(tab(page, "Items 1")).toBeVisible();
  await expect(text(page, "Draft the interview plan")).toBeVisible();
});

test("a reload keeps timer, notes and draft, and the draft keeps its topic past the end", async ({
  page,
}) => {
  await startThreeTopics(page, 5);
  const input = field(page, "Write a note");
  await addNote(page, "Costs are flat");
  await input.fill("Vendor wants 12");
  await button(page, "Next topic").click();
  await expect(button(page, "Under Budget")).toBeVisible();
  await secondsIn(page, 55);

  await page.reload();
  await expect(timer(page)).toHaveText("4:05");
  await expect(text(page, "2 of 3")).toBeVisible();
  await expect(text(page, "Costs are flat")).toBeVisible();
  await expect(input).toHaveValue("Vendor wants 12");

  await button(page, "End meeting").click();
  await button(page, "Show draft").click();
  await endWithoutSending(page);
  await input.press("End");
  await page.keyboard.type(" weeks\n");
  await expect(text(page, "Added to the minutes")).toBeVisible();
  const top = async (locator) => (await locator.boundingBox()).y;
  await expect
    .poll(
      async () =>
        (await top(heading(page, "Hiring"))) -
        (await top(text(page, "Vendor wants 12 weeks"))),
    )
    .toBeGreaterThan(0);
  await expect(text(page, "Not reached")).toBeVisible();
});

test("a note that is too long, half composed or not stored stays in the field", async ({
  page,
}) => {
  await startWithoutAccount(page);
  await startHuddle(page);
  const input = field(page, "Write a note");
  const long = "word ".repeat(4_001);
  await input.fill(long);
  await input.press("Enter");
  await expect(
    text(page, "A note can have at most 20,000 characters"),
  ).toBeVisible();
  await expect(input).toHaveValue(long);

  await input.fill("かいぎ");
  await input.dispatchEvent("keydown", { key: "Enter", isComposing: true });
  await failWrites(page);
  await input.press("Enter");
  await expect(text(page, /^Could not save/)).toBeVisible();
  await page.reload();
  await expect(input).toHaveValue("かいぎ");
  await expect(text(page, /appear here/)).toBeVisible();
});

test("a meeting left running is reached by the return bar, and ends at its last activity", async ({
  page,
}) => {
  await startThreeTopics(page, 5);
  await secondsIn(page, 12 * 60);
  await addNote(page, "Agreed to meet again");
  await button(page, "Back").click();
  await expect(button(page, "Return to Planning")).toContainText("+7:00");
  await button(page, "Back").click();
  await checkScreen(page, "return-bar");

  await secondsIn(page, 24 * 3600);
  await button(page, "Return to Planning").click();
  await expect(text(page, /since Mon,? 8 Feb, 10:12/)).toBeVisible();
  await button(page, "End it then").click();
  await expect(text(page, "On time · 12 of 30 min")).toBeVisible();
  await button(page, "End without sending").click();
  await expect(heading(page, "Minutes")).toBeVisible();
  await expect(text(page, "On time · 12 of 30 min")).toBeVisible();
  await button(page, "Back").click();
  await expect(heading(page, "Meetings")).toBeVisible();
  await expect(button(page, "Return to Planning")).toBeHidden();
});

test("a meeting is run and noted with the keyboard alone", async ({ page }) => {
  await startThreeTopics(page, 5);
  await page.setViewportSize({ width: 1180, height: 820 });
  const { keyboard } = page;
  async function tabTo(control) {
    await expect(async () => {
      await keyboard.press("Tab");
      expect(
        await control.evaluate((element) => element.matches(":focus")),
      ).toBe(true);
    }).toPass({ intervals: [0], timeout: 20_000 });
  }

  await keyboard.press("?");
  await expect(dialog(page, "Keyboard shortcuts")).toBeVisible();
  await checkScreen(page, "shortcuts");
  await keyboard.press("Escape");
  await expect(dialog(page, "Keyboard shortcuts")).toBeHidden();

  await keyboard.type("dSpend less on ads\n");
  await expect(button(page, /^Decision Spend less on ads/)).toBeVisible();
  await keyboard.press("Escape");
  await keyboard.press("ArrowRight");
  await keyboard.press("p");
  await expect(text(page, "Paused")).toBeVisible();
  await expect(text(page, "2 of 3")).toBeVisible();

  await keyboard.type("aPost both roles");
  await tabTo(radio(page, "Today"));
  await keyboard.press("Space");
  await keyboard.press("Control+Enter");
  await expect(field(page, "Write a note")).toBeFocused();

  await keyboard.press("Escape");
  await keyboard.press("e");
  await tabTo(button(page, "End without sending"));
  await keyboard.press("Enter");
  await expect(heading(page, "Minutes")).toBeVisible();
  await expect(text(page, "Post both roles")).toBeVisible();
});

test("nothing typed is lost to what happens in another window", async ({
  page,
  context,
}) => {
  await startThreeTopics(page, 5);
  await addNote(page, "Launch May");
  const other = await context.newPage();
  await other.goto(page.url());
  for (const [each, month] of [
    [page, "June"],
    [other, "July"],
  ]) {
    await text(each, "Launch May").click();
    await field(each, "Text").fill(`Launch ${month}`);
  }
  await button(page, "Save").click();
  await expect(button(page, /^Launch June/)).toBeVisible();
  await button(other, "Save").click();
  await expect(button(page, /^Launch July/)).toBeVisible();
  await expect(text(page, /Your version was/)).toBeVisible();
  await checkScreen(page, "crossed-edit");
  await button(page, "Restore").click();
  await expect(button(other, /^Launch June/)).toBeVisible();

  await field(page, "Write a note").fill("Vendor wants 12");
  await button(other, "Next topic").click();
  await endWithoutSending(other);
  await expect(button(page, "View minutes")).toBeVisible();
  await page.keyboard.type(" weeks\n");
  await expect(text(other, "Vendor wants 12 weeks")).toBeVisible();
});
