import {
  sampleEvent,
  sampleInvitees,
  weekly,
} from "@minutewell/dev/app/sampleCalendars";
import { openPostgresBackend } from "@minutewell/dev/testing/testBackend";
import { openTestDevice } from "@minutewell/dev/testing/testDevice";
import { openTestEngine } from "@minutewell/dev/testing/testEngine";
import { createTestNetwork } from "@minutewell/dev/testing/testNetwork";
import { addItem } from "@minutewell/domain/actionItem/itemCommands";
import {
  connectCalendar,
  driveMeetings,
  movedBy,
} from "@minutewell/domain/calendar/testing/driveCalendar";
import { addKpis, logKpiValue } from "@minutewell/domain/kpi/kpiCommands";
import { removeInvitee } from "@minutewell/domain/meeting/invitees";
import { deleteMeeting } from "@minutewell/domain/meeting/meetingCommands";
import { HOUR } from "@minutewell/domain/time/duration";
import { endMeeting } from "@minutewell/domain/timer/endMeeting";
import { startMeeting } from "@minutewell/domain/timer/startMeeting";
import { afterAll, beforeAll, expect, test } from "vitest";

import { openCalendarTeam, recordRequests } from "../testing/calendarScene";
import { closing } from "../testing/syncScene";

let backend;
beforeAll(async () => {
  backend = await openPostgresBackend();
});
afterAll(() => backend.close());

const dentist = sampleEvent("Dentist", "2027-02-10T08:00Z", {
  invitees: sampleInvitees("Molar"),
});

test("an untouched event is in no request, while its series gains an agenda, KPIs and items", async () => {
  const { ana, ben, tuesdays, syncAll } = await openCalendarTeam(backend);
  const sent = recordRequests(ana.ports.network);
  await ana.phone([...weekly(dentist, 2), ...tuesdays(ana, ben)]);
  const { id: meetingId, seriesId } = await ana.find("02-09");
  const [next, hidden] = [await ana.find("02-16"), await ana.find("02-17")];

  await ana.addTopic("02-09", "Scorecard");
  const [kpiId] = await ana.edit((editor) =>
    addKpis(editor, seriesId, [
      {
        name: "Leads",
        valueType: "number",
        yellowTarget: "50",
        greenTarget: "80",
        higherIsBetter: true,
      },
    ]),
  );
  await ana.edit(async (editor) => {
    await startMeeting(editor, meetingId);
    await logKpiValue(editor, { kpiId, meetingId }, "65");
    const due = { ownerId: ben.personId, dueDate: "2027-02-12" };
    await addItem(editor, { meetingId, title: "Quote", ...due });
    await deleteMeeting(editor, hidden.id);
  });
  await ana.edit((editor) => endMeeting(editor, meetingId));
  await ana.addTopic("02-23", "Hiring");
  await syncAll();

  expect(sent()).toContain(meetingId);
  expect(sent()).not.toMatch(
    new RegExp(`dentist|molar|${next.id}|${hidden.id}`, "i"),
  );
  expect(await ben.rows()).toEqual(["02-23T10:00 Planning"]);
  expect(await ana.agenda("02-16")).toEqual(["Scorecard"]);
  expect(await ana.carried("02-16")).toEqual(["Quote"]);

  await ben.phone(tuesdays(ana, ben));
  expect(await ben.carried("02-16")).toEqual(["Quote"]);
  await ben.edit(async (editor) => {
    await startMeeting(editor, next.id);
    await logKpiValue(editor, { kpiId, meetingId: next.id }, "85");
  });
  await syncAll();
  const values = await ana.reader.list("valuesOfKpi", { key: kpiId });
  expect(values.map(({ band }) => band)).toEqual(["yellow", "green"]);
  expect(await ana.agenda("02-16")).toEqual(["Scorecard"]);
  expect(await ana.reader.list("openItems")).toMatchObject([
    { meetingId: next.id, originMeetingId: meetingId },
  ]);
});

test("a local user's upload takes only the events that they touched", async () => {
  const local = await openTestDevice();
  const review = sampleEvent("Review", "2027-02-11T08:00Z", {
    invitees: sampleInvitees("Priya"),
  });
  await connectCalendar(local.mirror)([dentist, ...weekly(review, 2)]);
  await driveMeetings(local).addTopic("02-11", "Budget");

  const network = createTestNetwork(backend.fetch);
  const sent = recordRequests(network);
  const [login] = await backend.createTeam(["Ana"]);
  const device = { ports: { ...local, network }, personId: local.personId };
  const phone = await closing(openTestEngine(backend, login, device));
  const tablet = await closing(openTestEngine(backend, login));
  await phone.syncNow();
  await tablet.syncNow();

  expect(sent()).not.toMatch(/dentist|molar/i);
  expect(await driveMeetings(tablet).rows()).toEqual(["02-11T08:00 Review"]);
  expect(await driveMeetings(tablet).people("02-11")).toEqual(["Ana", "Priya"]);
  expect(await driveMeetings(phone).rows()).toHaveLength(3);
});

test("two teammates who adopt one event offline end up in one meeting", async () => {
  const { ana, ben, cleo, tuesdays, syncAll } = await openCalendarTeam(backend);
  const events = tuesdays(ana, ben, { name: "Priya", email: "p@example.com" });
  for (const device of [ana, ben]) {
    device.ports.network.setOnline(false);
    await device.phone(weekly({ ...events[0], id: device.name }, 3));
    await device.addTopic("02-09", `From ${device.name}`);
  }
  for (const device of [ana, ben]) device.ports.network.setOnline(true);
  await syncAll();

  for (const device of [ana, ben]) {
    expect(await device.rows()).toHaveLength(3);
    expect((await device.agenda("02-09")).sort()).toEqual([
      "From Ana",
      "From Ben",
    ]);
    expect((await device.people("02-09")).sort()).toEqual([
      "Ana",
      "Ben",
      "Priya",
    ]);
  }
  expect(await cleo.rows()).toEqual([]);
});

test("teammates with the same private appointment each keep their own", async () => {
  const { ana, ben, syncAll } = await openCalendarTeam(backend);
  for (const device of [ana, ben]) {
    await device.phone(weekly(dentist, 1));
    await device.addTopic("02-10", device.name);
    await syncAll();
  }
  expect(await ana.agenda("02-10")).toEqual(["Ana"]);
  expect(await ben.agenda("02-10")).toEqual(["Ben"]);
});

test("connected calendars and phones share one series, also with someone who joins later", async () => {
  const { ana, ben, cleo, tuesdays, syncAll } = await openCalendarTeam(backend);
  await ben.phone(tuesdays(ana, ben));
  await ana.cloud(tuesdays(ana, ben));
  await syncAll();
  await ben.addTopic("02-09", "Scorecard");
  await syncAll();

  const grown = tuesdays(ana, ben, cleo).map((event) => movedBy(HOUR, event));
  for (const device of [cleo, ana, cleo, ben]) await device.cloud(grown);
  await syncAll();
  await ben.phone(grown);
  for (const device of [ana, ben, cleo]) {
    expect(await device.rows()).toHaveLength(3);
    expect(await device.agenda("02-23T11:00")).toEqual(["Scorecard"]);
  }
});

test("an import does not bring back someone who was taken off a meeting", async () => {
  const { ana, ben, tuesdays, syncAll } = await openCalendarTeam(backend);
  await ana.cloud(tuesdays(ana, ben));
  await syncAll();
  await ben.phone(tuesdays(ana, ben));
  const { id } = await ana.find("02-09");
  await ana.edit((editor) => removeInvitee(editor, id, ben.personId));
  await syncAll();

  await ben.cloud(tuesdays(ana, ben));
  await syncAll();
  await ben.phone(tuesdays(ana, ben));
  expect(await ben.rows()).toHaveLength(2);
  expect(await ana.rows()).toHaveLength(3);
});

test("a read-only account lists the phone's events and adopts none", async () => {
  const { ana } = await openCalendarTeam(backend, { trialEndsAt: 1 });
  await ana.phone([dentist]);
  expect(await ana.rows()).toEqual(["02-10T08:00 Dentist"]);
  await expect(ana.addTopic("02-10", "Crown")).rejects.toMatchObject({
    code: "readOnly",
  });
});
