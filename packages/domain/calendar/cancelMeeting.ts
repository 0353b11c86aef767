import { update } from "../change/change";
import { holdsWork } from "../meeting/holdsWork";
import type { Meeting } from "../meeting/meetingSchema";
import { isWaiting } from "../series/occurrence";
import type { Importer } from "./calendarPass";

const SERIES_WORK = [
  "heldMeetingsOfSeries",
  "kpisOfSeries",
  "topicsOfSeries",
] as const;

/** An import never deletes: a teammate's notes may still be on their way. */
export async function cancelMeeting(
  { editor }: Importer,
  meeting: Meeting,
): Promise<boolean> {
  const { id, externalEventId, deviceOnly } = meeting;
  if (!externalEventId || deviceOnly || !isWaiting(meeting)) return false;
  await editor.generate([update("meeting", id, { cancelled: true })]);
  return true;
}

/** Takes back a meeting that this user's import made and nobody has used. */
export async function withdrawMeeting(
  importer: Importer,
  meeting: Meeting,
): Promise<boolean> {
  return (
    importer.isMe(meeting.creatorId) &&
    !(await holdsWork(importer.editor, meeting.id)) &&
    cancelMeeting(importer, meeting)
  );
}

/** Of two meetings for one event, the one whose series has a past is never the one to go. */
export async function yieldToTwin(
  importer: Importer,
  meeting: Meeting,
): Promise<boolean> {
  const { seriesId: key, cancelled } = meeting;
  if (cancelled) return true;
  for (const index of SERIES_WORK) {
    const work = key && (await importer.editor.list(index, { key, limit: 1 }));
    if (work?.length) return false;
  }
  return withdrawMeeting(importer, meeting);
}
