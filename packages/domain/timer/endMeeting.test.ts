import { expect, test } from "vitest";

import { addNote } from "../note/noteCommands";
import { endMeeting } from "./endMeeting";
import { readLastActivity, seemsForgotten } from "./forgottenMeeting";
import { nextTopic } from "./moveTimer";
import { endedOnTime } from "./punctuality";
import { startTestMeeting } from "./testing/testMeeting";

test.each([
  [1_800, true],
  [1_801, false],
])(
  "a half-hour meeting ended after %i s is on time: %s",
  async (seconds, onTime) => {
    const { id, act, wait, position } = await startTestMeeting();
    wait(seconds);
    await act(endMeeting, id);
    wait(60);
    await act(endMeeting, id);
    const { meeting, topic } = await position();
    expect([endedOnTime(meeting), topic.actualSeconds]).toEqual([
      onTime,
      seconds,
    ]);
  },
);

test("the end holds although someone else moved the timer first", async () => {
  const { id, act, actElsewhere, position } = await startTestMeeting();
  const arrive = await actElsewhere(endMeeting, id);
  await act(nextTopic, id);
  await arrive();
  expect((await position()).meeting.status).toBe("ended");
});

test("a meeting left running overnight ends on time, at its last note", async () => {
  const { id, act, wait, position, reader, clock } = await startTestMeeting();
  wait(200);
  await act(addNote, {
    meetingId: id,
    topicId: null,
    kind: "note",
    body: "Last word",
  });
  const last = await readLastActivity(reader, await position());
  wait(3_600);
  expect(seemsForgotten(await position(), last, clock.now())).toBe(false);
  wait(20 * 3_600);
  expect(seemsForgotten(await position(), last, clock.now())).toBe(true);

  await act(endMeeting, id, last);
  const { meeting, topic } = await position();
  expect([endedOnTime(meeting), topic.actualSeconds]).toEqual([true, 200]);
});

test("a long topic without notes is not a forgotten meeting", async () => {
  const { wait, position, clock } = await startTestMeeting({ Workshop: 240 });
  const startedAt = clock.now();
  wait(3 * 3_600);
  expect(seemsForgotten(await position(), startedAt, clock.now())).toBe(false);
  wait(3_700);
  expect(seemsForgotten(await position(), startedAt, clock.now())).toBe(false);
});
