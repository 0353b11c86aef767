import {
  sampleEvent,
  sampleInvitees,
  weekly,
} from "@minutewell/dev/app/sampleCalendars";
import { expect, test, vi } from "vitest";

import {
  createMeeting,
  deleteMeeting,
  editMeeting,
} from "../meeting/meetingCommands";
import { editFollowing } from "../series/editFollowing";
import { repeatEvery } from "../series/repeat";
import { repeatMeeting } from "../series/repeatMeeting";
import { HOUR, MINUTE } from "../time/duration";
import { movedBy } from "./testing/driveCalendar";
import {
  mondays,
  openCalendarDevice,
  pipeline,
} from "./testing/openCalendarDevice";

test("only timed events of the last 7 and next 30 days that the user attends become meetings", async () => {
  const { phone, rows } = await openCalendarDevice();
  const day = "2027-02-02T09:00Z";
  await phone([
    sampleEvent("Too old", "2027-01-25T07:59Z"),
    sampleEvent("Oldest", "2027-01-25T08:00Z"),
    sampleEvent("Latest", "2027-03-03T07:59Z"),
    sampleEvent("Too far", "2027-03-03T08:00Z"),
    sampleEvent("Holiday", day, { allDay: true }),
    sampleEvent("Declined", day, { status: "declined" }),
    sampleEvent("Cancelled", day, { status: "cancelled" }),
    sampleEvent("Trip", day, { endAt: Date.parse("2027-02-05T09:00Z") }),
  ]);
  expect(await rows()).toEqual(["01-25T08:00 Oldest", "03-03T07:59 Latest"]);
});

test("occurrences that share one id are separate meetings of one series, and importing again writes nothing", async () => {
  const { phone, rows, find, reader, subscribe } = await openCalendarDevice();
  await phone(mondays);
  const onWrite = vi.fn();
  subscribe(onWrite);
  await phone(mondays);

  const { seriesId: key, externalEventId } = await find("02-08");
  expect(await rows()).toHaveLength(4);
  expect(await reader.list("meetingsOfSeries", { key })).toHaveLength(4);
  expect(externalEventId).toContain(mondays[1].startAt);
  expect(onWrite).not.toHaveBeenCalled();
});

test("text that no meeting could hold is fitted, not refused", async () => {
  const { phone, find, people } = await openCalendarDevice();
  const person = (name, email, isSelf = false) => ({ name, email, isSelf });
  const crowd = Array.from({ length: 600 }, (_, count) => `P${count}`);
  await phone([
    sampleEvent("🎉".repeat(400), "2027-02-02T09:00Z", {
      invitees: sampleInvitees(...crowd),
    }),
    sampleEvent(" \u200b", "2027-02-03T09:00Z", {
      endAt: Date.parse("2027-02-03T09:00Z"),
      organizer: person(null, "BEN@example.com"),
      invitees: [
        person("Me", "a.ruiz@elsewhere.example", true),
        person("Cleo", "/o=Exchange/cn=cleo"),
        person("Ben\nOkafor", "ben@example.com"),
        person(null, null),
      ],
    }),
  ]);

  expect((await find("02-02")).title).toBe("🎉".repeat(300));
  expect(await people("02-02")).toHaveLength(500);
  const { title, startAt, endAt } = await find("02-03");
  expect([title, endAt - startAt]).toEqual(["Untitled event", 30 * MINUTE]);
  expect(await people("02-03")).toEqual(["Ana Ruiz", "Ben Okafor", "Cleo"]);
});

test.each([
  ["phone", "cloud"],
  ["cloud", "phone"],
])(
  "an event from the %s and then the %s is one row, and others at that hour stay apart",
  async (first, second) => {
    const device = await openCalendarDevice();
    await device[first]([pipeline]);
    await device.addTopic("02-03", "Forecast");
    const { id } = await device.find("02-03");
    await device[second]([
      { ...pipeline, id: "a", invitees: sampleInvitees("Ben", "Dev") },
      { ...pipeline, id: "b", invitees: sampleInvitees("Cleo") },
      { ...pipeline, id: "c", title: "Hiring" },
    ]);
    expect((await device.rows()).sort()).toEqual([
      "02-03T11:00 Hiring",
      "02-03T11:00 Pipeline",
      "02-03T11:00 Pipeline",
    ]);

    await device[first]([movedBy(HOUR, pipeline)]);
    await device[second]([{ ...pipeline, id: "a" }]);
    expect(await device.rows()).toEqual(["02-03T12:00 Pipeline"]);
    expect((await device.find("02-03")).id).toBe(id);
  },
);

test("events that differ only in their invitees are two meetings", async () => {
  const { phone, rows } = await openCalendarDevice();
  await phone([
    pipeline,
    { ...pipeline, id: "b", invitees: sampleInvitees("Cleo") },
  ]);
  expect(await rows()).toHaveLength(2);
});

test("a private appointment that coincides with a shared meeting never changes it", async () => {
  const { phone, cloud, rows } = await openCalendarDevice();
  const blocker = { ...pipeline, id: "own", invitees: [] };
  await cloud([pipeline]);
  await phone([blocker]);
  expect(await rows()).toEqual(["02-03T11:00 Pipeline"]);

  await phone([{ ...movedBy(HOUR, blocker), title: "Doctor" }]);
  expect(await rows()).toEqual(["02-03T11:00 Pipeline", "02-03T12:00 Doctor"]);
});

test("an event does not bring back a day that has left a series planned by hand", async () => {
  const { phone, edit, rows } = await openCalendarDevice();
  const [{ title, startAt, endAt, invitees }] = mondays;
  const id = await edit((editor) =>
    createMeeting(editor, { title, startAt, endAt, invitees }),
  );
  await edit((editor) =>
    repeatMeeting(editor, id, repeatEvery("weekly"), "UTC"),
  );
  await phone(mondays);
  await edit((editor) => editFollowing(editor, id, async () => {}, null));
  await phone(mondays);

  expect(await rows()).toEqual(["02-01T10:00 Planning"]);
});

test("a meeting planned by hand stands for its event, and outlives it", async () => {
  const { phone, edit, rows } = await openCalendarDevice();
  const { title, startAt, endAt, invitees } = pipeline;
  await edit((editor) =>
    createMeeting(editor, { title, startAt, endAt, invitees }),
  );
  await phone([pipeline]);
  expect(await rows()).toHaveLength(1);
  await phone([]);
  expect(await rows()).toHaveLength(1);
});

test("invitees follow the calendar, and what the user edited stays", async () => {
  const { phone, edit, find, people, rows } = await openCalendarDevice();
  await phone([pipeline]);
  const { id } = await find("02-03");
  await edit((editor) =>
    editMeeting(editor, id, { title: "Deals", invite: [{ name: "Eli" }] }),
  );
  await phone([{ ...pipeline, invitees: null }]);
  expect(await people("02-03")).toEqual(["Ana Ruiz", "Ben Okafor", "Eli"]);

  await phone([{ ...pipeline, invitees: sampleInvitees("Cleo") }]);
  expect(await people("02-03")).toEqual(["Ana Ruiz", "Eli", "Cleo"]);
  expect(await rows()).toEqual(["02-03T11:00 Deals"]);
});

test.each(["phone", "cloud"])(
  "a meeting from the %s that the user deleted does not come back",
  async (source) => {
    const device = await openCalendarDevice();
    await device[source]([pipeline]);
    const { id } = await device.find("02-03");
    await device.edit((editor) => deleteMeeting(editor, id));
    await device[source]([movedBy(HOUR, pipeline)]);
    expect(await device.rows()).toEqual([]);
  },
);

test("untouched events leave nothing behind", async () => {
  const { phone, reader, rows } = await openCalendarDevice();
  await phone(mondays);
  await phone([]);
  expect(await rows()).toEqual([]);
  expect(await reader.list("series")).toEqual([]);
  expect(await reader.list("people")).toHaveLength(1);
});

test.each(["phone", "cloud"])(
  "recurring events from the %s with one title, and different guests who have no address, are separate series",
  async (source) => {
    const device = await openCalendarDevice();
    const oneToOne = (name, start) => {
      const invitees = [{ name, email: null, isSelf: false }];
      return weekly(sampleEvent("1:1", start, { id: name, invitees }), 2);
    };
    await device[source]([
      ...oneToOne("Ben", "2027-02-01T10:00Z"),
      ...oneToOne("Cleo", "2027-02-02T10:00Z"),
    ]);
    expect(await device.reader.list("series")).toHaveLength(2);
  },
);
