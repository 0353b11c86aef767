import { create, update } from "../change/change";
import type { Editor } from "../change/editor";
import { requireMeeting } from "../meeting/requireMeeting";
import type { RecordReader } from "../record/recordReader";
import type { Attachment } from "./attachmentSchema";

export type NewAttachment = Pick<
  Attachment,
  "id" | "meetingId" | "kind" | "fileName" | "mimeType" | "sizeBytes"
> & { durationSeconds?: number | null };

export async function readAttachments(
  reader: RecordReader,
  meetingId: string,
): Promise<Attachment[]> {
  const all = await reader.list("attachmentsOfMeeting", { key: meetingId });
  return all.filter(({ deleted }) => !deleted);
}

export async function addAttachment(
  editor: Editor,
  { id, ...fields }: NewAttachment,
): Promise<void> {
  await requireMeeting(editor, fields.meetingId);
  await editor.change([
    create("attachment", id, {
      ...fields,
      creatorId: editor.personId,
      createdAt: editor.now,
    }),
  ]);
}

/** A meeting's recordings are numbered, and a deleted one keeps its number. */
export async function addRecording(
  editor: Editor,
  recording: Omit<NewAttachment, "kind" | "fileName">,
  nameFor: (number: number) => string,
): Promise<void> {
  const key = recording.meetingId;
  const all = await editor.list("attachmentsOfMeeting", { key });
  const earlier = all.filter(({ kind }) => kind === "audio");
  const fileName = nameFor(earlier.length + 1);
  await addAttachment(editor, { ...recording, kind: "audio", fileName });
}

export async function deleteAttachment(
  editor: Editor,
  id: string,
): Promise<void> {
  await editor.change([update("attachment", id, { deleted: true })]);
}
