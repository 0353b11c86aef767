import { openTestDevice } from "@minutewell/dev/testing/testDevice";
import { expect, test } from "vitest";

import { setAttendance } from "../attendance/attendance";
import { readInvitees } from "../meeting/invitees";
import { MINUTE } from "../time/duration";
import { startHuddle, startMeeting } from "./startMeeting";
import { startTestMeeting } from "./testing/testMeeting";

test("only the starter is marked present, and starting again changes nothing", async () => {
  const { id, act, wait, shown, reader, personId } = await startTestMeeting(
    undefined,
    [{ name: "Ben", email: null }],
  );
  const marks = async () =>
    (await readInvitees(reader, id)).map(
      ({ participant }) => participant.attended,
    );
  expect(await marks()).toEqual([true, false]);

  await act(setAttendance, id, [personId], false);
  wait(10);
  await act(startMeeting, id);
  expect([await marks(), await shown()]).toEqual([
    [false, false],
    "Sales 4:50",
  ]);
});

test("a huddle is live at once, for 15 minutes on one topic", async () => {
  const { edit, reader, clock } = await openTestDevice();
  const id = await edit((editor) =>
    startHuddle(editor, { title: "Huddle 8 Feb", topicTitle: "Discussion" }),
  );
  const topics = await reader.list("topicsOfMeeting", { key: id });
  expect(topics).toMatchObject([{ plannedMinutes: 15 }]);
  expect(await reader.get("meeting", id)).toMatchObject({
    source: "huddle",
    status: "live",
    startAt: clock.now(),
    endAt: clock.now() + 15 * MINUTE,
    timer: { topicId: topics[0].id },
  });
});
