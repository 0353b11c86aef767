import { scheduledMinutes } from "../agenda/agenda";
import type { Meeting } from "../meeting/meetingSchema";
import { RuleError } from "../ruleError";
import { wallClockAt } from "../time/wallClock";
import type { Schedule } from "./occurrence";
import type { Repeat } from "./repeat";
import { checkRepeat, toRecurrence } from "./repeatRule";

/** The schedule that repeats a meeting at its time of day and length. */
export function scheduleOf(
  meeting: Meeting,
  repeat: Repeat | null,
  timeZone: string,
): Schedule {
  const start = wallClockAt(meeting.startAt, timeZone);
  const broken = repeat && checkRepeat(repeat, start.slice(0, 10));
  if (broken) throw new RuleError(broken);
  return {
    ...toRecurrence(repeat, start, timeZone),
    lengthMinutes: scheduledMinutes(meeting),
  };
}
