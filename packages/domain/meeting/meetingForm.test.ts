import { expect, test } from "vitest";

import { editBetween, parseMeetingLength, suggestWhen } from "./meetingForm";

test.each([
  ["2027-02-08T09:00:00Z", "Europe/Berlin", "2027-02-08", "10:30"],
  ["2027-02-08T22:41:30Z", "Europe/Berlin", "2027-02-09", "00:00"],
  ["2027-02-08T09:00:00Z", "Asia/Kathmandu", "2027-02-08", "15:00"],
])("at %s in %s a new meeting starts on %s at %s", (now, zone, date, start) => {
  expect(suggestWhen(Date.parse(now), zone)).toEqual({
    date,
    start,
    minutes: 30,
  });
});

test.each([
  [45, ["45", "45m", " 45 Min. ", "４５", "0:45", "0.75h"]],
  [90, ["1h30", "1 h 30 min", "1,5 hours", "1:30", "1 hour 30 minutes"]],
  [null, ["", "0", "-5", "1.5", "25h", "soon", "1e3"]],
])("a length of %s", (minutes, texts) => {
  for (const text of texts)
    expect(parseMeetingLength(text), text).toBe(minutes);
});

test("an edit holds only what the user changed", () => {
  const [ben, cleo] = ["ben", "cleo"].map((id) => ({
    id,
    name: id,
    email: null,
  }));
  const gia = { name: "Gia", email: null };
  const before = {
    title: "Weekly",
    date: "2027-02-08",
    start: "10:00",
    minutes: 30,
    invitees: [ben, cleo],
  };

  expect(
    editBetween(before, { ...before, invitees: [cleo, gia] }, "UTC"),
  ).toEqual({
    invite: [gia],
    removePersonIds: ["ben"],
  });
  expect(
    editBetween(before, { ...before, minutes: 60 }, "Europe/Berlin").times,
  ).toEqual({
    startAt: Date.parse("2027-02-08T09:00:00Z"),
    endAt: Date.parse("2027-02-08T10:00:00Z"),
  });
});
