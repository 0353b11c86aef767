import { expect } from "@playwright/test";

import { checkScreen } from "./support/checkScreen";
import { button, checkbox, heading, tab, text } from "./support/controls";
import { test } from "./support/fixtures";
import {
  addActionItem,
  addNote,
  startHuddle,
  startMeeting,
} from "./support/live";
import { createMeeting } from "./support/meetings";

const GIA = "gia.fernandez-lindqvist@clients.example.com";
const addresses = (inbox) =>
  inbox.mails
    .splice(0)
    .map(({ to }) => to)
    .sort();

test("acceptance 8: End & send reaches both attendees, and a resend only those it missed", async ({
  createTeam,
  openDevice,
  inbox,
  server,
}) => {
  const [ana, ben] = await createTeam(["Ana Ruiz", "Ben Okafor"]);
  const page = await openDevice(ana);
  await createMeeting(page, {
    title: "Leadership weekly",
    invitees: [ben.user.email, `Gia Fernández <${GIA}>`],
    topics: [["Q2 hiring plan", 15]],
  });
  await startMeeting(page);
  await addNote(page, "Support backlog <b>doubled</b> since November.");
  await addNote(page, "Hire two support engineers first.", "Decision");
  await addActionItem(page, "Post both roles");
  await button(page, "End meeting").click();
  await checkbox(page, "Ben Okafor").click();
  await expect(heading(page, "Minutes go to 2 people")).toBeVisible();
  await checkScreen(page, "end-and-send");
  await button(page, "End & send").dblclick();

  await expect(text(page, "Minutes sent to 2 people")).toBeVisible();
  expect(await inbox.next(ben.user.email)).toMatchObject({
    subject: "Minutes: Leadership weekly",
    text: expect.stringContaining("backlog <b>doubled</b>"),
    html: expect.stringContaining("backlog &lt;b&gt;doubled"),
    replyTo: ana.user.email,
  });
  expect(addresses(inbox)).toEqual([ana.user.email, ben.user.email]);
  const meeting = await server.records
    .reader(ana.company.id)
    .get("meeting", page.url().split("/").at(-2));
  expect(meeting.minutesSentAt).toBeGreaterThan(0);
  expect((await server.dumpDatabase()) + server.logLines).not.toContain(
    "backlog",
  );

  const bens = await openDevice(ben);
  await bens.goto(page.url());
  await expect(text(bens, "Minutes sent to 2 people")).toBeVisible();
  inbox.refusals.set(GIA, 550);
  await button(page, "Correct attendance").click();
  await checkbox(page, "Gia Fernández").click();
  await button(page, "Close").click();
  await button(page, "Send corrected minutes").click();
  await expect(text(bens, "Refused")).toBeVisible();
  expect(addresses(inbox)).toEqual([ana.user.email, ben.user.email]);
  await button(bens, /^1 person does not have the minutes/).click();
  await expect(text(bens, "Sent")).toHaveCount(2);
  await checkScreen(bens, "delivery");

  await button(page, "Back").click();
  await tab(page, "Past").click();
  await expect(text(page, "Minutes not delivered")).toBeVisible();
  await tab(page, "Upcoming").click();
  await button(page, "Review").click();

  inbox.refusals.clear();
  await button(bens, "Resend minutes").click();
  await expect(text(page, "Minutes sent to 3 people")).toBeVisible();
  expect(addresses(inbox)).toEqual([GIA]);
});

test("minutes wait while offline, through a reload, and can be sent after ending without", async ({
  createTeam,
  openDevice,
  inbox,
}) => {
  const [ana] = await createTeam(["Ana Ruiz"]);
  const page = await openDevice(ana);
  await startHuddle(page);
  await button(page, "End meeting").click();
  await checkbox(page, "Ana Ruiz").click();
  await expect(heading(page, "No attendees marked")).toBeVisible();
  await expect(button(page, "End & send")).toBeHidden();
  await checkbox(page, "Ana Ruiz").click();
  await button(page, "End without sending").click();
  await expect(text(page, "Minutes not sent")).toBeVisible();
  expect(inbox.mails).toEqual([]);
  await button(page, "Send minutes").click();
  await expect(text(page, "Minutes sent to 1 person")).toBeVisible();
  expect(addresses(inbox)).toEqual([ana.user.email]);

  await button(page, "Back").click();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await startHuddle(page);
  await addNote(page, "Written on the train");
  await button(page, "End meeting").click();
  await button(page, "End & send").click();
  await expect(button(page, "Resend minutes")).toBeVisible();
  await page.reload();
  await expect(
    text(page, "They will go out once you are online."),
  ).toBeVisible();
  await checkScreen(page, "delivery-offline");
  await button(page, "Resend minutes").click();

  await page.context().setOffline(false);
  await expect(text(page, "Minutes sent to 1 person")).toBeVisible();
  expect(inbox.mails).toMatchObject([
    { text: expect.stringContaining("Written on the train") },
  ]);
});
