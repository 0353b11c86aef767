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
import { addNote, endWithoutSending } from "./support/live";
import {
  chooseFromMenu,
  createMeeting,
  fillMeetingForm,
  meetingRows,
} from "./support/meetings";

const MONDAY_MORNING = new Date("2027-02-08T09:56:00+01:00");
const LONG_TITLE =
  "Vendor review with Donaudampfschifffahrtsgesellschaft and legal";

test("acceptance 1: a local user plans a meeting with no network, and it is there after a reload", async ({
  page,
  context,
}) => {
  await page.goto("/");
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);

  await button(page, "Use without account").click();
  await expect(heading(page, "No meetings yet")).toBeVisible();
  await checkScreen(page, "meetings-empty");
  await createMeeting(page, { title: "Budget", topics: [["Travel", 10]] });
  await page.goBack();
  await expect(meetingRows(page, "Budget")).toContainText("1 topic");

  await page.reload();
  await meetingRows(page, "Budget").click();
  await expect(page).toHaveURL(/meetings\/.+/);
  await page.reload();
  await expect(button(page, "Travel, 10 min")).toBeVisible();
});

test("meetings are listed by day, start in one tap, and end up under Past", async ({
  page,
}) => {
  await page.clock.setFixedTime(MONDAY_MORNING);
  await startWithoutAccount(page);
  for (const meeting of [
    {
      title: "Leadership weekly",
      length: 45,
      invitees: "Ben Okafor, Cleo Lind, Dev Kumar, Eli Marsh",
      topics: [["Scorecard", 5]],
    },
    { title: "Ana / Ben", start: "13:00" },
    { title: LONG_TITLE, start: "15:30", length: "1h" },
    { title: "Pipeline review", date: "tomorrow", topics: [["Deals", 35]] },
    { title: "Retro", date: "5 Feb" },
  ]) {
    await createMeeting(page, meeting);
    await button(page, "Back").click();
  }
  await expect(heading(page, "Today · Monday 8 February")).toBeVisible();
  await expect(heading(page, "Tomorrow · Tuesday 9 February")).toBeVisible();
  await expect(meetingRows(page, "Leadership weekly")).toContainText(
    "In 4 min",
  );
  await expect(meetingRows(page, "Pipeline review")).toContainText(
    "5 min over",
  );
  await expect(meetingRows(page, "Retro")).toHaveCount(0);
  await checkScreen(page, "meetings-upcoming");

  for (const end of ["10:45:00", "13:30:01"]) {
    await button(page, "Start").click();
    await page.clock.setFixedTime(new Date(`2027-02-08T${end}+01:00`));
    await addNote(page, "Agreed");
    await endWithoutSending(page);
    await page.goto("/meetings");
  }
  await tab(page, "Past").click();
  await expect(meetingRows(page, "Leadership weekly")).toContainText("On time");
  await expect(meetingRows(page, "Ana / Ben")).toContainText("Ran over");
  await expect(meetingRows(page, "Retro")).toContainText("Not held");
  await checkScreen(page, "meetings-past");

  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(heading(page, LONG_TITLE)).toBeVisible();
  await meetingRows(page, "Retro").click();
  await expect(heading(page, "Retro")).toBeVisible();
  await expect(meetingRows(page, "Retro")).toHaveAttribute(
    "aria-current",
    "true",
  );
  await expect(button(page, "Start meeting")).toBeVisible();

  await meetingRows(page, "Leadership weekly").click();
  await chooseFromMenu(page, "Leadership weekly", "Delete meeting");
  await expect(page.getByRole("dialog")).toContainText(/1 topic.*1 note/s);
  await button(page, "Delete meeting").click();
  await expect(meetingRows(page, "Leadership weekly")).toHaveCount(0);
});

test("the form takes what people type or tap, keeps what is wrong, and edits and deletes", async ({
  page,
}) => {
  await page.clock.setFixedTime(MONDAY_MORNING);
  await startWithoutAccount(page);
  await button(page, "+ Meeting").click();
  await expect(field(page, "Title")).toBeFocused();
  await expect(field(page, "Start")).toHaveValue("10:00");

  await field(page, "Date").fill("30 Feb");
  await field(page, "Start").fill("25:00");
  await field(page, "Length").fill("0");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText([
    "Title required",
    /Enter a date/,
    /Enter a time/,
    /1 minute to 24 hours/,
  ]);
  await expect(field(page, "Date")).toHaveValue("30 Feb");
  await field(page, "Title").fill("x".repeat(301));
  await expect(text(page, /at most 300 characters/)).toBeVisible();
  await checkScreen(page, "meeting-errors");

  await field(page, "Title").fill("Budget");
  await field(page, "Date").fill("fri");
  await field(page, "Start").fill("2.30pm");
  await field(page, "Length").fill("1h30");
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await expect(field(page, "Date")).toHaveValue("Fri 12 Feb");
  await field(page, "Title").press("Enter");
  await expect(text(page, /Fri 12 Feb · 14:30 – 16:00/)).toBeVisible();

  await chooseFromMenu(page, "Budget", "Edit meeting");
  await field(page, "Title").fill("Budget 2027");
  await button(page, "Pick a day").click();
  await button(page, /Monday,? 15 February 2027/).click();
  await button(page, "Pick a time").click();
  await radio(page, "09").click();
  await checkScreen(page, "time-dialog");
  await radio(page, ":15").click();
  await radio(page, "45 min").click();
  await button(page, "Save").click();
  await expect(text(page, /Mon 15 Feb · 09:15 – 10:00/)).toBeVisible();

  await field(page, "Add topic").fill("Travel\nTools");
  await button(page, "Add to agenda").click();
  await expect(button(page, "Tools, 5 min")).toBeVisible();
  const address = page.url();
  await chooseFromMenu(page, "Budget 2027", "Delete meeting");
  await expect(dialog(page, "Delete “Budget 2027”?")).toContainText("2 topics");
  await checkScreen(page, "delete-meeting");
  await button(page, "Delete meeting").click();
  await expect(heading(page, "No meetings yet")).toBeVisible();
  await page.goto(address);
  await expect(heading(page, "This meeting is not here")).toBeVisible();
});

test("a failed write is shown, and what was typed can be saved afterwards", async ({
  page,
}) => {
  const failure = text(page, /Could not save/);
  await startWithoutAccount(page);
  await fillMeetingForm(page, { title: "Budget", invitees: "Ben" });
  let mend = await failWrites(page);
  await button(page, "Save").click();
  await expect(failure).toBeVisible();
  await mend();
  await button(page, "Save").click();
  await expect(heading(page, "Budget")).toBeVisible();

  await page.reload();
  await field(page, "Topic minutes").fill("10");
  await field(page, "Add topic").fill("Travel");
  mend = await failWrites(page);
  await page.keyboard.press("Enter");
  await expect(failure).toBeVisible();
  await expect(field(page, "Add topic")).toHaveValue("Travel");
  await mend();
  await page.keyboard.press("Enter");

  await button(page, "Travel, 10 min").click();
  await field(page, "Title").fill("Flights");
  mend = await failWrites(page);
  await button(page, "Save").click();
  await expect(dialog(page, "Edit topic")).toContainText("Could not save");
  await mend();
  await button(page, "Save").click();
  await expect(button(page, "Flights, 10 min")).toBeVisible();
});

test("the list keeps its place under an open meeting", async ({ page }) => {
  await page.clock.setFixedTime(MONDAY_MORNING);
  await startWithoutAccount(page);
  await createMeeting(page, { title: "Stand-up", repeat: "Weekly" });
  await page.setViewportSize({ width: 390, height: 420 });
  await button(page, "Back").click();

  const row = meetingRows(page, "Stand-up").nth(2);
  await expect(row).toBeVisible();
  await expect(row).not.toBeInViewport();
  await row.click();
  await expect(heading(page, "Agenda")).toBeVisible();
  await button(page, "Back").click();
  await expect(row).toBeInViewport();
});
