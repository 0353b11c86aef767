import { importWindow } from "@minutewell/domain/calendar/calendarEvent";
import { listEvents } from "expo-calendar";
import * as Calendar from "expo-calendar/legacy";
import { Platform } from "react-native";

import { createDeviceCalendar } from "./deviceCalendar";

jest.mock("expo-calendar", () => ({ listEvents: jest.fn(async () => []) }));
jest.mock("expo-calendar/legacy", () => ({
  EntityTypes: { EVENT: "event" },
  getAttendeesForEventAsync: jest.fn(),
  getCalendarPermissionsAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  getEventsAsync: jest.fn(),
}));

const device = createDeviceCalendar();
const window = importWindow(Date.parse("2027-02-01T08:00Z"));
const iso = (time) => `2027-02-${time}:00.000Z`;
const at = (time) => Date.parse(iso(time));
const event = (id, hour, fields) => ({
  id,
  title: "Planning",
  startDate: iso(`${hour}:00`),
  endDate: iso(`${hour}:45`),
  allDay: false,
  ...fields,
});
const recurrenceRule = { frequency: "weekly", interval: 1 };

function read(events, attendees, ownerEmail = null) {
  Calendar.getEventsAsync.mockResolvedValue(events);
  Calendar.getAttendeesForEventAsync.mockImplementation(async (id) => {
    if (attendees[id] instanceof Error) throw attendees[id];
    return attendees[id] ?? [];
  });
  return device.events({ id: "1", ownerEmail }, window);
}

test("events as iOS reports them", async () => {
  const person = (name, url, fields) => ({
    name,
    url,
    isCurrentUser: false,
    type: "person",
    status: "accepted",
    ...fields,
  });
  const ana = person("Ana", "mailto:ana@example.com", { isCurrentUser: true });
  const [usual, moved, single, cancelled, declined] = await read(
    [
      event("A", "01T10", {
        recurrenceRule,
        organizer: ana,
        originalStartDate: iso("01T10:00"),
      }),
      event("A", "08T14", {
        isDetached: true,
        originalStartDate: iso("08T10:00"),
      }),
      event("B", "02T09", {
        title: undefined,
        originalStartDate: iso("02T09:00"),
      }),
      event("C", "03T09", { status: "cancelled" }),
      event("D", "04T09", { status: "confirmed" }),
    ],
    {
      A: [
        ana,
        person("Ben", "MAILTO:ben@example.com"),
        person("Cleo", "urn:uuid:5f1c"),
        person("Atrium", "mailto:atrium@example.com", { type: "room" }),
      ],
      D: [{ ...ana, status: "declined" }],
    },
  );

  const self = { name: "Ana", email: "ana@example.com", isSelf: true };
  expect(usual).toEqual({
    id: "A",
    seriesId: "A",
    originalStartAt: at("01T10:00"),
    title: "Planning",
    startAt: at("01T10:00"),
    endAt: at("01T10:45"),
    allDay: false,
    status: "confirmed",
    organizer: self,
    invitees: [
      self,
      { name: "Ben", email: "ben@example.com", isSelf: false },
      { name: "Cleo", email: null, isSelf: false },
    ],
  });
  expect(moved).toMatchObject({
    seriesId: "A",
    originalStartAt: at("08T10:00"),
    startAt: at("08T14:00"),
  });
  expect(Calendar.getAttendeesForEventAsync).toHaveBeenCalledWith("A", {
    instanceStartDate: iso("08T14:00"),
  });
  expect(single).toMatchObject({
    title: "",
    seriesId: null,
    originalStartAt: null,
    organizer: null,
  });
  expect([cancelled.status, declined.status]).toEqual([
    "cancelled",
    "declined",
  ]);
});

test("events as Android reports them", async () => {
  const person = (email, fields) => ({
    name: "",
    email,
    type: "required",
    status: "accepted",
    ...fields,
  });
  const [first, second, edited, unreadable, declined] = await read(
    [
      event("42", "01T10", {
        recurrenceRule,
        organizerEmail: "ben@example.com",
      }),
      event("42", "08T10", { recurrenceRule }),
      event("57", "15T14", { recurrenceRule: null, originalId: "42" }),
      event("60", "02T09", {
        title: null,
        organizerEmail: "x1@group.calendar.google.com",
      }),
      event("61", "03T09", { recurrenceRule: null, originalId: null }),
    ],
    {
      42: [
        person("Ana@example.com"),
        person("atrium@example.com", { type: "resource" }),
        person("c_18@resource.calendar.google.com"),
      ],
      60: new Error("getString(...) must not be null"),
      61: [person("ana@example.com", { status: "declined" })],
    },
    "ana@example.com",
  );

  expect(first).toMatchObject({
    status: "confirmed",
    organizer: { name: null, email: "ben@example.com", isSelf: false },
    invitees: [{ name: null, email: "Ana@example.com", isSelf: true }],
  });
  expect([first, second, edited]).toMatchObject(
    ["01T10:00", "08T10:00", "15T14:00"].map((start) => ({
      seriesId: "42",
      originalStartAt: at(start),
    })),
  );
  expect(unreadable).toMatchObject({
    title: "",
    organizer: null,
    invitees: null,
  });
  expect(declined).toMatchObject({ status: "declined", seriesId: null });
  const [, , until] = Calendar.getEventsAsync.mock.lastCall;
  expect(until.getTime()).toBeGreaterThan(window.before);
});

test("Android learns from the root API which events are cancelled, and lists all where that fails", async () => {
  const events = [event("70", "01T10"), event("71", "02T10")];
  const statuses = async () =>
    (await read(events, {})).map(({ status }) => status);

  listEvents.mockResolvedValueOnce([
    { id: "70", status: "tentative" },
    { id: "71", status: "canceled" },
  ]);
  expect(await statuses()).toEqual([
    "confirmed",
    Platform.OS === "android" ? "cancelled" : "confirmed",
  ]);

  listEvents.mockRejectedValueOnce(new Error("Not available in Expo Go"));
  expect(await statuses()).toEqual(["confirmed", "confirmed"]);
});

test("only the user's own calendars count at first, and hidden ones are not offered", async () => {
  const calendar = (id, fields) => ({
    id,
    title: id,
    source: { name: "ana@example.com" },
    allowsModifications: true,
    ...fields,
  });
  Calendar.getCalendarsAsync.mockResolvedValue([
    calendar("iCloud"),
    calendar("Birthdays", { allowsModifications: false }),
    calendar("Ana", { ownerAccount: "ana@example.com" }),
    calendar("Projects", { ownerAccount: "x1@group.calendar.google.com" }),
    calendar("Ben", { ownerAccount: "ben@example.com", accessLevel: "editor" }),
    calendar("Hidden", { isVisible: false }),
  ]);
  const all = await device.calendars();
  expect(Calendar.getCalendarsAsync).toHaveBeenCalledWith("event");
  expect(Object.fromEntries(all.map(({ id, isOwn }) => [id, isOwn]))).toEqual({
    iCloud: true,
    Birthdays: false,
    Ana: true,
    Projects: true,
    Ben: false,
  });
  expect(all.map(({ ownerEmail }) => ownerEmail)).not.toContain(
    "ben@example.com",
  );
});

test.each([
  ["granted", "granted"],
  ["undetermined", "unasked"],
  ["denied", "denied"],
])("the permission %s reads as %s", async (status, permission) => {
  const granted = status === "granted";
  Calendar.getCalendarPermissionsAsync.mockResolvedValue({ status, granted });
  expect(await device.permission()).toBe(permission);
});
