import type { Editor } from "../change/editor";
import { readOwnPersonIds } from "../people/identity";
import type { RecordReader } from "../record/recordReader";
import { RuleError } from "../ruleError";
import type { Meeting } from "./meetingSchema";

/** Null for a meeting that was deleted, or that this user may no longer see. */
export async function findMeeting(
  reader: RecordReader,
  meetingId: string,
): Promise<Meeting | null> {
  const meeting = await reader.get("meeting", meetingId);
  return meeting && !meeting.deleted ? meeting : null;
}

export async function requireMeeting(
  reader: RecordReader,
  meetingId: string,
): Promise<Meeting> {
  const meeting = await reader.require("meeting", meetingId);
  if (meeting.deleted) throw new RuleError("meetingDeleted");
  return meeting;
}

/** For what only a meeting's creator may do. */
export async function requireOwnMeeting(
  editor: Editor,
  meetingId: string,
): Promise<Meeting> {
  const meeting = await requireMeeting(editor, meetingId);
  const ownIds = await readOwnPersonIds(editor, editor.personId);
  if (!ownIds.includes(meeting.creatorId)) throw new RuleError("notAllowed");
  return meeting;
}
