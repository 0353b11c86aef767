import fc from "fast-check";
import { expect, test } from "vitest";

import { addTopics, removeTopic, restoreTopic } from "../agenda/agendaCommands";
import {
  jumpToTopic,
  nextTopic,
  pauseTimer,
  previousTopic,
  resumeTimer,
} from "./moveTimer";
import { bringTopicBack, parkTopic } from "./parkTopic";
import { startTestMeeting } from "./testing/testMeeting";
import { spentSeconds } from "./timerPosition";

test("the timer never advances by itself, and a topic resumes its time", async () => {
  const { id, topic, act, wait, shown } = await startTestMeeting();
  await act(previousTopic, id);
  wait(310);
  expect(await shown()).toBe("Sales +0:10");
  await act(nextTopic, id);
  wait(55);
  await act(previousTopic, id);
  expect(await shown()).toBe("Sales +0:10");
  await act(jumpToTopic, topic.Office);
  await act(nextTopic, id);
  expect(await shown()).toBe("Office 5:00");
  await act(previousTopic, id);
  expect(await shown()).toBe("Hiring 9:05");
});

test("a pause banks the time", async () => {
  const { id, act, wait, shown } = await startTestMeeting();
  wait(30);
  await act(pauseTimer, id);
  wait(600);
  expect(await shown()).toBe("Sales 4:30");
  await act(resumeTimer, id);
  wait(10);
  expect(await shown()).toBe("Sales 4:20");
});

test("two people pressing Next move one topic", async () => {
  const { id, act, actElsewhere, wait, shown } = await startTestMeeting();
  const arrive = await actElsewhere(nextTopic, id);
  await act(nextTopic, id);
  wait(2);
  await arrive();
  expect(await shown()).toBe("Hiring 9:58");
});

test("parking the running topic moves on, or back from the last, and can be undone", async () => {
  const { topic, act, wait, shown } = await startTestMeeting();
  wait(20);
  const parked = await act(parkTopic, topic.Sales);
  expect(await shown()).toBe("Hiring 10:00");
  await act(bringTopicBack, topic.Sales, parked);
  expect(await shown()).toBe("Sales 4:40");

  await act(jumpToTopic, topic.Office);
  await act(parkTopic, topic.Office);
  await act(bringTopicBack, topic.Office);
  expect(await shown()).toBe("Hiring 10:00");
});

test("parking holds even where its timer move is dropped", async () => {
  const { id, topic, act, actElsewhere, wait, shown } =
    await startTestMeeting();
  const arrive = await actElsewhere(parkTopic, topic.Sales);
  await act(pauseTimer, id);
  await act(resumeTimer, id);
  wait(40);
  await arrive();
  wait(5);
  expect(await shown()).toBe("Hiring 9:55");
  await act(bringTopicBack, topic.Sales);
  expect(await shown()).toBe("Hiring 9:55");
  await act(previousTopic, id);
  expect(await shown()).toBe("Sales 4:20");
});

test("a topic that is removed under the timer hands over from that moment", async () => {
  const { topic, act, wait, shown } = await startTestMeeting();
  wait(40);
  await act(removeTopic, topic.Sales);
  wait(5);
  expect(await shown()).toBe("Hiring 9:55");
  await act(removeTopic, topic.Hiring);
  expect(await shown()).toBe("Office 5:00");
  await act(removeTopic, topic.Office);
  expect(await shown()).toBe("Meeting 29:15");
  await act(restoreTopic, topic.Sales);
  expect(await shown()).toBe("Sales 4:15");
});

test("a meeting without topics counts down its length until someone goes to a new one", async () => {
  const { id, act, wait, shown } = await startTestMeeting({});
  wait(90);
  await act(addTopics, id, [{ title: "Budget", plannedMinutes: 3 }]);
  expect(await shown()).toBe("Meeting 28:30");
  await act(nextTopic, id);
  expect(await shown()).toBe("Budget 3:00");
});

test("whatever happens to the agenda, the timer is on it and no second is counted twice", async () => {
  const onMeeting = [nextTopic, previousTopic, pauseTimer, resumeTimer];
  const onTopic = [
    jumpToTopic,
    parkTopic,
    bringTopicBack,
    removeTopic,
    restoreTopic,
  ];
  const step = fc.record({
    command: fc.constantFrom(...onMeeting, ...onTopic),
    title: fc.constantFrom("Sales", "Hiring", "Office"),
    seconds: fc.nat(90),
    late: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 8, maxLength: 16 }),
      async (steps) => {
        const { id, topic, act, actElsewhere, wait, position, clock } =
          await startTestMeeting();
        let passed = 0;
        let arrive = async () => {};
        for (const { command, title, seconds, late } of steps) {
          const target = onMeeting.includes(command) ? id : topic[title];
          if (late) {
            await arrive();
            arrive = await actElsewhere(command, target);
          } else await act(command, target);
          wait(seconds);
          passed += seconds;

          const now = await position();
          expect(now.timer.topicId).toBe(now.topic?.id ?? null);
          const spent = now.topics.map((each) =>
            spentSeconds(now, each, clock.now()),
          );
          expect(spent.reduce((sum, each) => sum + each)).toBeLessThanOrEqual(
            passed,
          );
        }
      },
    ),
    { numRuns: 60 },
  );
});
