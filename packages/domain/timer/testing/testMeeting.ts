import { addTopics } from "../../agenda/agendaCommands";
import { performCommand } from "../../change/editor";
import { createWorkingSet } from "../../change/workingSet";
import { planMeeting } from "../../meeting/testing/planMeeting";
import { SECOND } from "../../time/duration";
import { formatCountdown, remainingSeconds } from "../countdown";
import { startMeeting } from "../startMeeting";
import { readTimerPosition } from "../timerPosition";

/** A half-hour meeting that Ana has just started, at 09:00Z. */
export async function startTestMeeting(
  minutesOf: Record<string, number> = { Sales: 5, Hiring: 10, Office: 5 },
  invitees = [],
) {
  const {
    meetingId: id,
    run: act,
    ...device
  } = await planMeeting({ title: "Leadership weekly", invitees });
  const { clock, reader, edit } = device;
  const topics = Object.entries(minutesOf).map(([title, plannedMinutes]) => ({
    title,
    plannedMinutes,
  }));
  const topicIds = await act(addTopics, id, topics);
  await act(startMeeting, id);
  const position = async () =>
    readTimerPosition(reader, await reader.require("meeting", id));

  return {
    ...device,
    id,
    topic: Object.fromEntries(
      topics.map(({ title }, place) => [title, topicIds[place]]),
    ),
    act,
    position,
    wait: (seconds: number) => clock.advance(seconds * SECOND),
    /** Such as `Sales 4:05`. */
    async shown() {
      const now = await position();
      return `${now.topic?.title ?? "Meeting"} ${formatCountdown(remainingSeconds(now, clock.now()))}`;
    },
    /** Runs a command as an offline device would. Its changes arrive when the result is called. */
    async actElsewhere(command, ...input) {
      const copy = createWorkingSet({
        getMany: (entity, ids) =>
          Promise.all(ids.map((each) => reader.get(entity, each))),
        list: reader.list,
      });
      const author = {
        personId: device.personId,
        now: clock.now(),
        newId: device.ids.next,
      };
      const { changes } = await performCommand(copy, author, (editor) =>
        command(editor, ...input),
      );
      return () =>
        edit(async (editor) => {
          for (const { writes } of changes) await editor.change(writes);
        });
    },
  };
}
