import { expect, test } from "vitest";

import { formatCountdown, phaseOf, projectedFinish } from "./countdown";
import { nextTopic, pauseTimer } from "./moveTimer";
import { parkTopic } from "./parkTopic";
import { startTestMeeting } from "./testing/testMeeting";

test.each([
  [3_845, "1:04:05", "running"],
  [3_600, "60:00", "running"],
  [245, "4:05", "running"],
  [61, "1:01", "running"],
  [60, "1:00", "lastMinute"],
  [1, "0:01", "lastMinute"],
  [0, "0:00", "overtime"],
  [-10, "+0:10", "overtime"],
])("%i seconds left read %s", (remaining, digits, phase) => {
  expect([formatCountdown(remaining), phaseOf(remaining)]).toEqual([
    digits,
    phase,
  ]);
});

test("the projected finish moves with overtime, early topics, parking and pauses", async () => {
  const { id, topic, act, wait, position, clock } = await startTestMeeting();
  const finish = async () =>
    new Date(projectedFinish(await position(), clock.now()))
      .toISOString()
      .slice(11, 19);

  wait(100);
  expect(await finish()).toBe("09:20:00");
  wait(320);
  expect(await finish()).toBe("09:22:00");
  await act(nextTopic, id);
  await act(parkTopic, topic.Office);
  expect(await finish()).toBe("09:17:00");
  await act(pauseTimer, id);
  wait(60);
  expect(await finish()).toBe("09:18:00");
});
