import { expect, test } from "vitest";

import { update } from "../change/change";
import { HOUR } from "../time/duration";
import { deleteMeeting } from "./meetingCommands";
import { readPast, readUpcoming } from "./meetingLists";
import { planMeeting } from "./testing/planMeeting";

test("each meeting is either upcoming or past, a page at a time", async () => {
  const { run, plan, edit, reader, meetingId } = await planMeeting();
  const midnight = Date.parse("2027-02-08T00:00:00Z");
  await run(deleteMeeting, meetingId);
  for (const [title, hours, status] of [
    ["left running", -30, "live"],
    ["held", -20, "ended"],
    ["not held", -1, "scheduled"],
    ["missed today", 0, "scheduled"],
    ["ended today", 8, "ended"],
    ["tomorrow", 30, "scheduled"],
  ]) {
    const id = await plan({ title, startAt: midnight + hours * HOUR });
    await edit((editor) => editor.change([update("meeting", id, { status })]));
  }
  const list = async (read, limit) => {
    const { meetings, hasMore } = await read(reader, midnight, limit);
    return [...meetings.map(({ title }) => title), hasMore];
  };

  expect(await list(readUpcoming, 3)).toEqual([
    "left running",
    "missed today",
    "tomorrow",
    false,
  ]);
  expect(await list(readPast, 3)).toEqual([
    "ended today",
    "not held",
    "held",
    false,
  ]);
  expect(await list(readPast, 2)).toEqual(["ended today", "not held", true]);
});
