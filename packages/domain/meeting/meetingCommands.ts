import { create, update } from "../change/change";
import { changedFields } from "../change/changedFields";
import type { Editor } from "../change/editor";
import { createParticipant } from "../people/participantWrites";
import type { PersonChoice } from "../people/personCommands";
import { invitePeople, removeInvitee } from "./invitees";
import type { Meeting } from "./meetingSchema";
import { requireMeeting, requireOwnMeeting } from "./requireMeeting";

type Times = Pick<Meeting, "startAt" | "endAt">;

type NewMeeting = Times & {
  title: string;
  source?: Meeting["source"];
  invitees?: readonly PersonChoice[];
};

/** Only what the user changed, so that it merges with what others changed meanwhile. */
export type MeetingEdit = {
  title?: string;
  times?: Times;
  invite?: readonly PersonChoice[];
  removePersonIds?: readonly string[];
};

/** Returns the id of the meeting, whose first participant is its creator. */
export async function createMeeting(
  editor: Editor,
  { invitees = [], source = "manual", ...fields }: NewMeeting,
): Promise<string> {
  const { personId } = editor;
  const meetingId = editor.newId();
  await editor.change([
    create("meeting", meetingId, { ...fields, source, creatorId: personId }),
    createParticipant(meetingId, personId, 0),
  ]);
  await invitePeople(editor, meetingId, invitees);
  return meetingId;
}

export async function editMeeting(
  editor: Editor,
  meetingId: string,
  { title, times, invite = [], removePersonIds = [] }: MeetingEdit,
): Promise<void> {
  const meeting = await requireMeeting(editor, meetingId);
  // Start and end travel together: merged apart, they could cross.
  const moved = times && changedFields(meeting, times) && times;
  const renamed = changedFields(meeting, { title });
  if (moved || renamed) {
    await editor.change([
      update("meeting", meetingId, { ...renamed, ...moved }),
    ]);
  }
  for (const personId of removePersonIds) {
    await removeInvitee(editor, meetingId, personId);
  }
  await invitePeople(editor, meetingId, invite);
}

export async function deleteMeeting(
  editor: Editor,
  meetingId: string,
): Promise<void> {
  await requireOwnMeeting(editor, meetingId);
  await editor.change([update("meeting", meetingId, { deleted: true })]);
}
