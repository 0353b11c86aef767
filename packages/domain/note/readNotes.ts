import type { RecordReader } from "../record/recordReader";
import type { NoteBlock } from "./noteBlockSchema";

export type AuthoredNote = NoteBlock & { authorName: string };

/** A meeting's notes and decisions as they were written, parked ones included. */
export async function readNotes(
  reader: RecordReader,
  meetingId: string,
): Promise<AuthoredNote[]> {
  const all = await reader.list("notesOfMeeting", { key: meetingId });
  const notes = all.filter(({ removed }) => !removed);
  const authors = await reader.getMany(
    "person",
    notes.map(({ authorId }) => authorId),
  );
  return notes.map((note) => ({
    ...note,
    authorName: authors.get(note.authorId)?.name ?? "",
  }));
}
