import type { RecordReader } from "../record/recordReader";
import { HOUR } from "../time/duration";
import { timeUpAt } from "./countdown";
import type { TimerPosition } from "./timerPosition";

const SILENCE = 2 * HOUR;

/** When someone last moved the timer or added something to the meeting. */
export async function readLastActivity(
  reader: RecordReader,
  { meeting, timer }: TimerPosition,
): Promise<number> {
  const query = { key: meeting.id };
  const [notes, items, attachments] = await Promise.all([
    reader.list("notesOfMeeting", query),
    reader.list("itemsOfMeeting", query),
    reader.list("attachmentsOfMeeting", query),
  ]);
  const ownItems = items.filter((item) => item.originMeetingId === meeting.id);
  return Math.max(
    timer.startedAt,
    ...[notes, ownItems, attachments].map(
      (added) => added.at(-1)?.createdAt ?? 0,
    ),
  );
}

/** Silent for hours since the last activity, and since the running topic's time ran out. */
export function seemsForgotten(
  position: TimerPosition,
  lastActivity: number,
  now: number,
): boolean {
  const due = position.timer.paused ? 0 : timeUpAt(position);
  return now - Math.max(lastActivity, due) >= SILENCE;
}
