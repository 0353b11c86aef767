import { create, update, type Write } from "../change/change";
import type { Editor } from "../change/editor";
import { RuleError } from "../ruleError";
import { cleanText } from "../text/cleanText";
import type { NoteBlock, NoteVersion } from "./noteBlockSchema";
import { UNREADABLE_BODY } from "./unreadableBody";

type NoteText = Pick<NoteBlock, "kind" | "body">;

/** The note as the user saw it, so that an edit they have not seen is never overwritten unnoticed. */
type SeenNote = Pick<NoteBlock, "id" | "revision">;

function writeText(seen: SeenNote, { kind, body }: NoteText): Write {
  return update("noteBlock", seen.id, { kind, body }, { from: seen.revision });
}

function dismissalOf(noteId: string, { revision }: NoteVersion): Write {
  return update("noteBlock", noteId, { dismissedRevision: revision });
}

export async function addNote(
  editor: Editor,
  {
    meetingId,
    topicId,
    kind,
    body,
  }: Pick<NoteBlock, "meetingId" | "topicId"> & NoteText,
): Promise<string> {
  const id = editor.newId();
  await editor.change([
    create("noteBlock", id, {
      meetingId,
      topicId,
      kind,
      body,
      authorId: editor.personId,
      createdAt: editor.now,
    }),
  ]);
  return id;
}

export async function editNote(
  editor: Editor,
  seen: SeenNote,
  text: NoteText,
): Promise<void> {
  if (cleanText(text.body) === "") throw new RuleError("noteRequired");
  await editor.change([writeText(seen, text)]);
}

/** The writes that remove a note as the user saw it, losing versions included. */
export function removalOf(seen: NoteBlock): Write[] {
  return [
    ...seen.replaced
      .filter(({ body }) => body !== UNREADABLE_BODY)
      .map((version) => dismissalOf(seen.id, version)),
    writeText(seen, { kind: seen.kind, body: "" }),
  ];
}

/** Clears the text. Undo is `editNote` on the result, with the text as it was. */
export async function removeNote(
  editor: Editor,
  seen: NoteBlock,
): Promise<NoteBlock> {
  await editor.change(removalOf(seen));
  const note = await editor.require("noteBlock", seen.id);
  // Where a teammate's text has stayed, Undo must cross it, not replace it.
  return note.removed ? note : seen;
}

export async function switchNoteKind(
  editor: Editor,
  noteId: string,
  kind: NoteBlock["kind"],
): Promise<void> {
  const note = await editor.require("noteBlock", noteId);
  if (note.removed) throw new RuleError("recordGone");
  await editNote(editor, note, { kind, body: note.body });
}

export async function moveNote(
  editor: Editor,
  noteId: string,
  topicId: string | null,
): Promise<void> {
  await editor.change([update("noteBlock", noteId, { topicId })]);
}

export async function setNoteParked(
  editor: Editor,
  noteId: string,
  parked: boolean,
): Promise<void> {
  await editor.change([update("noteBlock", noteId, { parked })]);
}

/** Drops the losing side of a crossed edit. */
export async function dismissVersion(
  editor: Editor,
  noteId: string,
  version: NoteVersion,
): Promise<void> {
  await editor.change([dismissalOf(noteId, version)]);
}

/** Makes the losing side of a crossed edit the note's text. Undo is as for `removeNote`. */
export async function restoreVersion(
  editor: Editor,
  seen: SeenNote,
  version: NoteVersion,
): Promise<NoteBlock> {
  await editNote(editor, seen, version);
  await dismissVersion(editor, seen.id, version);
  return editor.require("noteBlock", seen.id);
}
