import { markOwnAttendance } from "../attendance/attendance";
import { create, update } from "../change/change";
import type { Editor } from "../change/editor";
import { participantId } from "../people/participantSchema";
import { RuleError } from "../ruleError";
import { MINUTE } from "../time/duration";
import { readTimerPosition, timerOn } from "./timerPosition";

const HUDDLE_MINUTES = 15;

/** Does nothing to a meeting that has already begun. */
export async function startMeeting(editor: Editor, meetingId: string): Promise<void> {
  const meeting = await editor.require("meeting", meetingId);
  if (meeting.deleted) throw new RuleError("meetingDeleted");
  if (meeting.status !== "scheduled") return;

  const { agenda } = await readTimerPosition(editor, meeting);
  const timer = timerOn(meeting, agenda[0] ?? null, editor.now);
  await editor.change([
    update(
      "meeting",
      meetingId,
      { status: "live", startedAt: editor.now, timer },
      { from: meeting.timerRevision },
    ),
  ]);
  await markOwnAttendance(editor, meetingId);
}

/** Gives the id of a new meeting that is already live. */
export async function startHuddle(
  editor: Editor,
  { title, topicTitle }: { title: string; topicTitle: string },
): Promise<string> {
  const { personId, now } = editor;
  const meetingId = editor.newId();
  await editor.change([
    create("meeting", meetingId, {
      source: "huddle",
      creatorId: personId,
      title,
      startAt: now,
      endAt: now + HUDDLE_MINUTES * MINUTE,
    }),
    create("participant", participantId(meetingId, personId), {
      meetingId,
      personId,
      order: 0,
    }),
    create("agendaTopic", editor.newId(), {
      meetingId,
      order: 0,
      title: topicTitle,
      plannedMinutes: HUDDLE_MINUTES,
    }),
  ]);
  await startMeeting(editor, meetingId);
  return meetingId;
}
