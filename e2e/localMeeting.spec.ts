import { expect } from "@playwright/test";

import { checkScreen } from "./support/checkScreen";
import {
  button,
  checkbox,
  dialog,
  field,
  heading,
  radio,
  startWithoutAccount,
  tab,
  text,
} from "./support/controls";
import { test } from "./support/fixtures";
import {
  addActionItem,
  addNote,
  openPanel,
  startMeeting,
  timer,
} from "./support/live";
import { chooseFromMenu, createMeeting } from "./support/meetings";

const APP_FILE = /^\/$|\.(html|js|css|json|png|svg|ico)$/;

test("a local user runs a meeting from agenda to minutes, and nothing calls the backend", async ({
  page,
  context,
  baseURL,
}) => {
  const requests = [];
  context.on("request", (request) => requests.push(request));
  const at = (time) => page.clock.setFixedTime(`2027-02-08T${time}+01:00`);

  await at("10:00:00");
  await startWithoutAccount(page);
  await createMeeting(page, {
    title: "Leadership weekly for the northern region",
    start: "10:00",
    length: 45,
    invitees: ["Ben Okafor <ben@example.com>", "Cleo Lind"],
    topics: [
      ["Scorecard", 5],
      ["Q2 hiring plan", 15],
      ["Pricing change for customers on yearly contracts", 15],
      ["Office move", 10],
    ],
  });
  await startMeeting(page);

  await test.step("notes", async () => {
    await at("10:04:31");
    await addNote(page, "Do we need a new logo?");
    await chooseFromMenu(page, "Do we need a new logo?", "Move to parking lot");
    await expect(text(page, "Do we need a new logo?")).toHaveCount(0);
    await button(page, "Next topic").click();
    await expect(timer(page)).toHaveText("15:00");
    await at("10:11:17");
    await addNote(page, "Support backlog doubled since November.");
    await chooseFromMenu(
      page,
      "Support backlog doubled since November.",
      "Remove",
    );
    await expect(text(page, "Note removed")).toBeVisible();
    await button(page, "Undo").click();
    await addNote(page, "Hire two engineers first.");
    await chooseFromMenu(
      page,
      "Hire two engineers first.",
      "Turn into a decision",
    );
    await addActionItem(page, "Post both roles", { owner: "Ben" });
    await addNote(page, "Book the interviews");
    await chooseFromMenu(
      page,
      "Book the interviews",
      "Turn into an action item",
    );
    await radio(page, "Tomorrow").click();
    await button(page, "Save").click();
    await expect(tab(page, "Items 2")).toBeVisible();
  });

  await test.step("attendance and the parking lot", async () => {
    await openPanel(page, "People");
    await button(page, "Everyone is here").click();
    await field(page, "Add attendee").fill("Dev Kapoor");
    await page.keyboard.press("Enter");
    await expect(tab(page, "People 4/4")).toBeVisible();

    await openPanel(page, "Agenda");
    await chooseFromMenu(page, "Office move", "Move to parking lot");
    await chooseFromMenu(page, "Scorecard", "Move to parking lot");
    await chooseFromMenu(page, "Q2 hiring plan", "Move to parking lot");
    await expect(timer(page)).toHaveText("15:00");
    await button(page, "Undo").click();
    await expect(timer(page)).toHaveText("8:14");
    await openPanel(page, "Parking lot");
    await button(page, "Bring back Scorecard").click();
    await expect(tab(page, "Parking lot 2")).toBeVisible();
    await openPanel(page, "Notes");
    await checkScreen(page, "live");
  });

  await test.step("the End sheet", async () => {
    await at("10:43:00");
    await button(page, "End meeting").click();
    const sheet = dialog(page, "End meeting");
    await expect(text(sheet, "On time · 43 of 45 min")).toBeVisible();
    await expect(sheet).toContainText(
      "Post both roles · Ben Okafor · due 8 Feb",
    );
    await checkbox(sheet, "Dev Kapoor").click();
    await checkScreen(page, "end-sheet");
    for (const name of ["Me", "Ben Okafor", "Cleo Lind"])
      await checkbox(sheet, name).click();
    await expect(text(sheet, "No attendees marked")).toBeVisible();
    await button(sheet, "End without sending").click();
  });

  await test.step("correcting the minutes", async () => {
    await button(page, "Correct attendance").click();
    await button(page, "Everyone is here").click();
    await expect(checkbox(page, "Cleo Lind")).toBeChecked();
    await checkbox(page, "Cleo Lind").click();
    await button(page, "Close").click();
    await expect(text(page, "Absent: Cleo Lind")).toBeVisible();
    await checkScreen(page, "minutes");

    await text(page, "Support backlog doubled since November.").click();
    await field(page, "Text").fill("Support backlog tripled.");
    await button(page, "Save").click();
    await expect(button(page, /^Support backlog tripled/)).toBeVisible();
    await heading(page, "Parking lot").scrollIntoViewIfNeeded();
    await expect(text(page, "Do we need a new logo?")).toBeVisible();
  });

  const calls = requests.filter((request) => {
    const { origin, pathname } = new URL(request.url());
    return (
      request.method() !== "GET" ||
      origin !== baseURL ||
      !APP_FILE.test(pathname)
    );
  });
  expect(requests.length).toBeGreaterThan(0);
  expect(calls.map((request) => request.url())).toEqual([]);
});
