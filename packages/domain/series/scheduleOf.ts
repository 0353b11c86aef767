import type { Meeting } from "../meeting/meetingSchema";
import { RuleError } from "../ruleError";
import { wallClockAt } from "../time/wallClock";
import { lengthInMinutes, type Schedule } from "./occurrence";
import { checkRepeat, type Repeat, toRecurrence } from "./repeat";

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
    lengthMinutes: lengthInMinutes(meeting),
  };
}
