import type { AgendaTopic } from "@minutewell/domain/agenda/agendaTopicSchema";
import { findMeeting } from "@minutewell/domain/meeting/requireMeeting";
import type { NoteBlock } from "@minutewell/domain/note/noteBlockSchema";
import type { RecordReader } from "@minutewell/domain/record/recordReader";
import {
  readTimerPosition,
  type TimerPosition,
} from "@minutewell/domain/timer/timerPosition";

/** Null if the meeting is gone. */
export async function readMeetingPosition(
  reader: RecordReader,
  meetingId: string,
): Promise<TimerPosition | null> {
  const meeting = await findMeeting(reader, meetingId);
  return meeting ? readTimerPosition(reader, meeting) : null;
}

/** The live meeting that was opened last, or else the latest one. */
export async function readFollowedPosition(
  reader: RecordReader,
  lastOpenedId: string | null,
): Promise<TimerPosition | null> {
  const live = await reader.list("meetingsWithStatus", { key: "live" });
  const meeting = live.find(({ id }) => id === lastOpenedId) ?? live.at(-1);
  return meeting ? readTimerPosition(reader, meeting) : null;
}

export async function readParked(
  reader: RecordReader,
  meetingId: string,
): Promise<(AgendaTopic | NoteBlock)[]> {
  const query = { key: meetingId };
  const contents = await Promise.all([
    reader.list("topicsOfMeeting", query),
    reader.list("notesOfMeeting", query),
  ]);
  return contents.flat().filter(({ parked, removed }) => parked && !removed);
}
