import { expect, type Page } from "@playwright/test";

import { checkScreen } from "./support/checkScreen";
import {
  button,
  checkbox,
  field,
  heading,
  radio,
  startWithoutAccount,
  text,
} from "./support/controls";
import { test } from "./support/fixtures";
import {
  addActionItem,
  endWithoutSending,
  openPanel,
  startMeeting,
} from "./support/live";
import {
  addTopic,
  chooseFromMenu,
  createMeeting,
  fillMeetingForm,
  meetingRows,
} from "./support/meetings";

const title = "Leadership weekly";

const carriedItems = (page: Page) =>
  page.getByRole("group", { name: "Carried in" }).getByRole("checkbox");
const repeatSwitch = (scope) =>
  scope.getByRole("switch", { name: "Repeat every meeting" });
const topic = (page: Page, name: string) => button(page, `Options for ${name}`);

async function openUpcoming(page: Page, place: number) {
  await page.goto("/");
  await meetingRows(page, title).nth(place).click();
  await expect(heading(page, "Agenda")).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: "2027-02-01T09:50:00+01:00" });
  await startWithoutAccount(page);
});

test("acceptance 7: the next meeting shows exactly the two open items", async ({
  page,
}) => {
  await createMeeting(page, {
    title,
    repeat: "Weekly",
    invitees: "Ben",
    topics: [["Scorecard", 5]],
  });
  await startMeeting(page);
  await addActionItem(
    page,
    "Send the revised quote to Northwind's purchasing team",
    { owner: "Ben" },
  );
  await addActionItem(page, "Shortlist offices", { due: "Next meeting" });
  await addActionItem(page, "Post both roles");
  await openPanel(page, "Items");
  await checkbox(page, /Post both roles/).click();
  await page.clock.fastForward("45:00");
  await endWithoutSending(page);

  await button(page, "Next · 8 Feb").click();
  await expect(heading(page, "Carried in · 2")).toBeVisible();
  await expect(carriedItems(page)).toHaveCount(2);
  await expect(text(page, "Ben · from 1 Feb")).toBeVisible();
  await expect(text(page, "Post both roles")).toBeHidden();
  await checkScreen(page, "series-carried");

  await startMeeting(page);
  await openPanel(page, "Items");
  await checkbox(page, /revised quote/).click();
  await expect(checkbox(page, /revised quote/)).toBeChecked();
  await endWithoutSending(page);
  await button(page, "Next · 15 Feb").click();
  await expect(carriedItems(page)).toHaveCount(1);

  await button(page, /^Previous minutes/).click();
  await expect(text(page, "Shortlist offices")).toBeVisible();
  await checkScreen(page, "series-minutes");
  await button(page, "Previous · 1 Feb").click();
  await expect(text(page, "Post both roles")).toBeVisible();
  await expect(text(page, "Shortlist offices")).toBeVisible();

  await button(page, "Back").click();
  await button(page, `${title} · Every Monday`).click();
  await expect(
    page.getByRole("img", { name: /^1 Feb: \d+ min over. 8 Feb: on time$/ }),
  ).toBeVisible();
  await expect(text(page, "100%")).toBeVisible();
  await expect(text(page, /^\+4\d min on average$/)).toBeVisible();
  await checkScreen(page, "series-insights");
});

test("the standing agenda repeats, and what was left over is offered", async ({
  page,
}) => {
  await createMeeting(page, {
    title,
    repeat: "Weekly",
    topics: [
      ["Sales", 10],
      ["Weather", 5],
    ],
  });
  await chooseFromMenu(page, "Weather", "Remove");
  await button(page, "This and following").click();
  await repeatSwitch(page).click();
  await addTopic(page, "Hiring");
  await addTopic(page, "Office");
  await startMeeting(page);
  await openPanel(page, "Agenda");
  await chooseFromMenu(page, "Office", "Move to parking lot");
  await endWithoutSending(page);
  for (const name of ["Sales", "Hiring", "Office"]) {
    await expect(text(page, name)).toBeVisible();
  }

  await button(page, "Next · 8 Feb").click();
  await expect(button(page, "Sales, 10 min, repeats")).toBeVisible();
  await expect(button(page, /^Add .* to the agenda$/)).toHaveCount(2);
  await expect(repeatSwitch(page)).not.toBeChecked();
  await checkScreen(page, "series-offered");
  await button(page, "Add Office to the agenda").click();
  await button(page, "Add Hiring to the agenda").click();
  await button(page, "Hiring, 5 min").click();
  await repeatSwitch(page.getByRole("dialog")).click();
  await button(page, "Save").click();
  await expect(button(page, "Hiring, 5 min, repeats")).toBeVisible();

  await openUpcoming(page, 1);
  await expect(topic(page, "Hiring")).toBeVisible();
  await expect(topic(page, "Office")).toBeHidden();
  await expect(topic(page, "Weather")).toBeHidden();
});

test("changing and deleting ask which meetings are meant", async ({ page }) => {
  const rows = meetingRows(page, title);
  await createMeeting(page, { title, repeat: "Every 2 weeks" });
  await chooseFromMenu(page, title, "Edit meeting");
  await field(page, "Start").fill("11:00");
  await button(page, "Save").click();
  await expect(button(page, "This meeting")).toBeVisible();
  await checkScreen(page, "series-scope");
  await button(page, "This meeting").click();
  await expect(heading(page, "Agenda")).toBeVisible();

  await openUpcoming(page, 1);
  await chooseFromMenu(page, title, "Edit meeting");
  await field(page, "Start").fill("14:00");
  await field(page, "Invitees").fill("Cleo Lind");
  await button(page, "Save").click();
  await button(page, "This and following").click();
  await expect(heading(page, "Agenda")).toBeVisible();
  await button(page, "Back").click();
  await expect(rows).toContainText(["11:00", "14:00", "14:00"]);

  await rows.nth(2).click();
  await expect(text(page, "CL")).toBeVisible();
  await chooseFromMenu(page, title, "Delete meeting");
  await button(page, "This meeting").click();
  await expect(rows).toHaveCount(2);

  await page.clock.fastForward(14 * 24 * 3_600_000);
  await expect(text(page, /Monday,? 15 March/)).toBeVisible();
  await expect(rows).toHaveCount(2);

  await openUpcoming(page, 0);
  await chooseFromMenu(page, title, "Delete meeting");
  await button(page, "This and following").click();
  await expect(heading(page, "Meetings")).toBeVisible();
  await expect(rows).toHaveCount(0);
});

test("a prepared meeting whose day leaves the series stays, and says why it is cancelled", async ({
  page,
}) => {
  await createMeeting(page, { title, repeat: "Weekly" });
  await openUpcoming(page, 1);
  await repeatSwitch(page).click();
  await addTopic(page, "Offsite");

  await openUpcoming(page, 0);
  await chooseFromMenu(page, title, "Edit meeting");
  await radio(page, "Every 2 weeks").click();
  await button(page, "Save").click();
  await expect(heading(page, "Agenda")).toBeVisible();
  await button(page, "Back").click();

  await meetingRows(page, title).filter({ hasText: "Cancelled" }).click();
  await expect(text(page, /^The series no longer meets/)).toBeVisible();
  await expect(topic(page, "Offsite")).toBeVisible();
  await checkScreen(page, "cancelled-occurrence");
});

test("the form says a rule in words, and checks its end", async ({ page }) => {
  await fillMeetingForm(page, { title, repeat: "Monthly" });
  await radio(page, "The first Monday").click();
  await expect(text(page, "Monthly on the first Monday")).toBeVisible();

  await radio(page, "Weekly").click();
  for (const day of ["Tuesday", "Thursday", "Monday"]) {
    await checkbox(page, day).click();
  }
  await radio(page, "On a date").click();
  await button(page, /^Monday,? 1 February 2027$/).click();
  await button(page, "Save").click();
  await expect(
    text(page, "The series must not end before its first meeting"),
  ).toBeInViewport();

  await radio(page, "After…").click();
  await field(page, "Number of meetings").fill("3");
  await expect(
    text(page, "Every Tue, Thu from 2 Feb, 3 meetings to go"),
  ).toBeVisible();
  await checkScreen(page, "series-form");
  await button(page, "Save").click();

  await expect(text(page, /^Tue,? 2 Feb · /)).toBeVisible();
  await button(page, "Back").click();
  await expect(meetingRows(page, title)).toHaveCount(3);
});
