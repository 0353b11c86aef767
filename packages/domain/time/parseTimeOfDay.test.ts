import { expect, test } from "vitest";

import { parseTimeOfDay } from "./parseTimeOfDay";

test.each([
  [
    "09:30",
    [
      "9:30",
      "930",
      "0930",
      "9.30",
      "9h30",
      "9 30",
      "9:30\u202fAM",
      "９：３０",
      "09:30:00",
    ],
  ],
  [
    "14:00",
    [
      "14",
      "1400",
      "14h",
      "14 Uhr",
      "2pm",
      "2p",
      "2:00 p. m.",
      "14:00 PM",
      "午後2時",
    ],
  ],
  ["12:00", ["12", "12 pm", "noon"]],
  ["00:15", ["0:15", "12:15 am"]],
  [null, ["", "24:00", "9:60", "9:3", "14 am", "pm", "later"]],
])("%s on either clock", (time, texts) => {
  for (const text of texts) {
    expect(
      [parseTimeOfDay(text, true), parseTimeOfDay(text, false)],
      text,
    ).toEqual([time, time]);
  }
});

test("a bare early hour is in the afternoon only on a twelve-hour clock", () => {
  expect(parseTimeOfDay("2:30", true)).toBe("14:30");
  expect(parseTimeOfDay("02:30", true)).toBe("02:30");
  expect(parseTimeOfDay("2:30", false)).toBe("02:30");
});
