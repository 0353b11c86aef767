import {
  sampleEvent,
  sampleInvitees,
  weekly,
} from "@minutewell/dev/app/sampleCalendars";
import { movedBy } from "@minutewell/domain/calendar/testing/driveCalendar";
import { DAY, HOUR } from "@minutewell/domain/time/duration";
import { expect } from "@playwright/test";

import { checkScreen } from "./support/checkScreen";
import { button, startWithoutAccount, tab, text } from "./support/controls";
import { test } from "./support/fixtures";
import { addActionItem, endWithoutSending, startMeeting } from "./support/live";
import { addTopic, meetingRows } from "./support/meetings";
import { openSettings } from "./support/settings";

const giveCalendar = (page, phone) =>
  page.addInitScript((json) => {
    localStorage["standIn/calendar"] ??= json;
  }, JSON.stringify(phone));

const changeCalendar = (page, changes) =>
  page.evaluate((given) => globalThis.setCalendar(given), changes);

test("acceptance 3: with calendar access denied, Meetings shows a banner and a settings link", async ({
  page,
}) => {
  await giveCalendar(page, { answer: "denied" });
  await startWithoutAccount(page);
  await expect(button(page, "Allow calendar access")).toBeVisible();
  await checkScreen(page, "calendar-prompt");
  await button(page, "Allow calendar access").click();
  const banner = text(page, /^Calendar access is off.*/);
  await expect(banner).toBeVisible();
  await page.reload();
  await expect(banner).toBeVisible();

  await button(page, "Open settings").click();
  await expect(meetingRows(page, "Dentist")).toContainText(
    "From your calendar",
  );
  await expect(banner).toBeHidden();
  await checkScreen(page, "calendar-rows");

  await openSettings(page);
  await page.getByRole("switch", { name: "Home" }).click();
  await page.getByRole("switch", { name: "Football fixtures" }).click();
  await checkScreen(page, "calendar-chooser");
  await tab(page, "Meetings").click();
  await expect(meetingRows(page, "Rovers at home")).toBeVisible();
  await expect(meetingRows(page, "Dentist")).toBeHidden();
});

test("an event reaches teammates once it is edited, follows the calendar, and untouched ones are in no request", async ({
  createTeam,
  openDevice,
}) => {
  const team = await createTeam(["Ana Ruiz", "Ben Okafor"]);
  const invitees = team.map(({ user: { name, email } }) => ({ name, email }));
  const soon = Math.ceil(Date.now() / HOUR) * HOUR + DAY;
  const planning = weekly(sampleEvent("Planning", soon, { invitees }), 2);
  const review = sampleEvent("Vendor review", soon + HOUR, { invitees });
  const dentist = sampleEvent("Dentist", soon + 2 * HOUR, {
    invitees: sampleInvitees("Molar"),
  });
  const holding = (...events) => ({
    permission: "granted",
    calendars: [{ title: "Work", events: [...planning, dentist, ...events] }],
  });
  let sent = "";
  const ana = await openDevice(team[0], {
    prepare(page) {
      page.on("request", (request) => {
        sent += request.url() + request.postData();
      });
      return giveCalendar(page, holding(review));
    },
  });
  // Ben's phone knows of an invitee whom Ana's does not.
  const bensCopy = {
    ...review,
    invitees: [...invitees, ...sampleInvitees("Priya")],
  };
  const ben = await openDevice(team[1], {
    prepare: (page) =>
      giveCalendar(page, {
        permission: "granted",
        calendars: [{ title: "Work", events: [bensCopy] }],
      }),
  });
  await expect(meetingRows(ben, "Vendor review")).toContainText(
    "From your calendar",
  );

  await meetingRows(ana, "Vendor review").click();
  await expect(text(ana, "Only on this device")).toBeVisible();
  await checkScreen(ana, "calendar-untouched");
  await addTopic(ana, "Budget");
  await expect(text(ana, /^Visible to 2 /)).toBeVisible();
  await expect(meetingRows(ben, "Vendor review")).toHaveText([/1 topic/]);
  await changeCalendar(ben, { permission: "denied" });
  await expect(button(ben, "Open settings")).toBeVisible();

  await changeCalendar(
    ana,
    holding({ ...movedBy(DAY, review), title: "Renewal" }),
  );
  await expect(meetingRows(ben, "Renewal")).toContainText("1 topic");
  await changeCalendar(ana, holding());
  await expect(meetingRows(ben, "Renewal")).toContainText("Cancelled");
  await checkScreen(ben, "calendar-cancelled");
  await expect(text(ana, /no longer in the calendar/)).toBeVisible();

  await ana.goBack();
  await meetingRows(ana, "Planning").first().click();
  await startMeeting(ana);
  await addActionItem(ana, "Send the quote");
  await endWithoutSending(ana);
  await ana.goto("/");
  await expect(meetingRows(ana, "Planning")).toContainText(
    /From your calendar.*1 carried/,
  );
  await tab(ben, "Past").click();
  await expect(meetingRows(ben, "Planning")).toBeVisible();
  expect(sent).toContain(String(planning[0].startAt));
  expect(sent).not.toMatch(
    new RegExp(`dentist|molar|${planning[1].startAt}`, "i"),
  );
});
