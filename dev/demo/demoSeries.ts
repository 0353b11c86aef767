import { readTopics } from "@minutewell/domain/agenda/agenda";
import { addTopics } from "@minutewell/domain/agenda/agendaCommands";
import { setAttendance } from "@minutewell/domain/attendance/attendance";
import { createMeeting } from "@minutewell/domain/meeting/meetingCommands";
import { generateOccurrences } from "@minutewell/domain/series/generateOccurrences";
import { repeatEvery } from "@minutewell/domain/series/repeat";
import { repeatMeeting } from "@minutewell/domain/series/repeatMeeting";
import { DAY, MINUTE } from "@minutewell/domain/time/duration";
import { endMeeting } from "@minutewell/domain/timer/endMeeting";
import { jumpToTopic } from "@minutewell/domain/timer/moveTimer";
import { startMeeting } from "@minutewell/domain/timer/startMeeting";

import type { DemoDevice } from "./demoDevice";

type Plan = {
  title: string;
  firstStart: number;
  minutes: number;
  timeZone: string;
  invitees: DemoDevice[];
  topics: readonly { title: string; plannedMinutes: number }[];
  weeksHeld: number;
};

/** A topic of one week's meeting, while it is being discussed. */
export type Moment = {
  week: number;
  topic: string;
  now: number;
  seriesId: string;
  meetingId: string;
  topicId: string;
};

/** Plans a weekly series and holds its first meetings, calling `discuss` for every topic. */
export async function holdWeekly(
  organiser: DemoDevice,
  plan: Plan,
  discuss: (moment: Moment) => Promise<void>,
): Promise<void> {
  const { title, firstStart, minutes, timeZone } = plan;
  const personIds = [organiser, ...plan.invitees].map((one) => one.personId);
  const seriesId = await organiser.at(firstStart - DAY, async (editor) => {
    const people = await editor.getMany("person", personIds.slice(1));
    const meetingId = await createMeeting(editor, {
      title,
      startAt: firstStart,
      endAt: firstStart + minutes * MINUTE,
      invitees: [...people.values()],
    });
    await addTopics(editor, meetingId, [...plan.topics]);
    return repeatMeeting(editor, meetingId, repeatEvery("weekly"), timeZone);
  });

  let now = firstStart;
  for (let week = 1; week <= plan.weeksHeld; week++) {
    const meeting = await organiser.at(now, async (editor) => {
      await generateOccurrences(editor, seriesId);
      return (await editor.list("meetingsOfSeries", { key: seriesId }))[
        week - 1
      ];
    });
    if (!meeting) throw new Error(`${title} has no week ${week}`);
    const meetingId = meeting.id;

    now = meeting.startAt + MINUTE;
    const agenda = await organiser.at(now, async (editor) => {
      await startMeeting(editor, meetingId);
      await setAttendance(editor, meetingId, personIds, true);
      return readTopics(editor, meetingId);
    });
    for (const { id: topicId, order, title: topic, plannedMinutes } of agenda) {
      await organiser.at(now, (editor) => jumpToTopic(editor, topicId));
      await discuss({
        week,
        topic,
        now: now + MINUTE,
        seriesId,
        meetingId,
        topicId,
      });
      // Between four fifths and seven fifths of the plan, so that some weeks run over.
      now += Math.round(
        plannedMinutes * MINUTE * (0.8 + ((week * 3 + order * 2) % 7) / 10),
      );
    }
    await organiser.at(now, (editor) => endMeeting(editor, meetingId));
  }
}
