import { addTopics } from "../agenda/agendaCommands";
import { markOwnAttendance } from "../attendance/attendance";
import { update } from "../change/change";
import type { Editor } from "../change/editor";
import { createMeeting } from "../meeting/meetingCommands";
import { requireMeeting } from "../meeting/requireMeeting";
import { MINUTE } from "../time/duration";
import { readTimerPosition, timerOn } from "./timerPosition";

const HUDDLE_MINUTES = 15;

/** Does nothing to a meeting that has already begun. */
export async function startMeeting(
  editor: Editor,
  meetingId: string,
): Promise<void> {
  const meeting = await requireMeeting(editor, meetingId);
  if (meeting.status !== "scheduled") return;

  const { agenda } = await readTimerPosition(editor, meeting);
  const timer = timerOn(meeting, agenda[0] ?? null, editor.now);
  await editor.change([
    update(
      "meeting",
      meetingId,
      { status: "live", startedAt: editor.now, cancelled: false, timer },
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
  const meetingId = await createMeeting(editor, {
    source: "huddle",
    title,
    startAt: editor.now,
    endAt: editor.now + HUDDLE_MINUTES * MINUTE,
  });
  await addTopics(editor, meetingId, [
    { title: topicTitle, plannedMinutes: HUDDLE_MINUTES },
  ]);
  await startMeeting(editor, meetingId);
  return meetingId;
}
