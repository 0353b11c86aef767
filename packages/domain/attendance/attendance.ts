import { update } from "../change/change";
import type { Editor } from "../change/editor";
import { readOwnPersonIds } from "../people/identity";
import { participantId } from "../people/participantSchema";

export async function setAttendance(
  editor: Editor,
  meetingId: string,
  personIds: readonly string[],
  attended: boolean,
): Promise<void> {
  const participants = await editor.getMany(
    "participant",
    personIds.map((personId) => participantId(meetingId, personId)),
  );
  await editor.change(
    [...participants.values()]
      .filter((each) => !each.removed && each.attended !== attended)
      .map(({ id }) => update("participant", id, { attended })),
  );
}

export async function markOwnAttendance(
  editor: Editor,
  meetingId: string,
): Promise<void> {
  const ownIds = await readOwnPersonIds(editor, editor.personId);
  await setAttendance(editor, meetingId, ownIds, true);
}
