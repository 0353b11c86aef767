import type { z } from "zod";

import { create, update, type Write } from "../change/change";
import type { Editor } from "../change/editor";
import { requireMeeting } from "../meeting/requireMeeting";
import type { NoteBlock } from "../note/noteBlockSchema";
import { removalOf } from "../note/noteCommands";
import { readOwnPersonIds } from "../people/identity";
import { RuleError } from "../ruleError";
import { actionItemEntity } from "./actionItemSchema";
import { mayOwn } from "./mayOwn";
import { mayReassign } from "./mayReassign";

export const itemInputSchema = actionItemEntity.fields.pick({
  title: true,
  ownerId: true,
  dueDate: true,
});

export type ItemInput = z.output<typeof itemInputSchema>;
type NewItem = ItemInput & { meetingId: string; topicId?: string | null };

async function checkOwner(editor: Editor, ownerId: string): Promise<void> {
  const owner = await editor.get("person", ownerId);
  if (owner && !(await mayOwn(editor, owner, editor.personId))) {
    throw new RuleError("ownerHasLeft");
  }
}

async function createItem(
  editor: Editor,
  item: NewItem,
  alongWith: Write[],
): Promise<string> {
  const meeting = await requireMeeting(editor, item.meetingId);
  await checkOwner(editor, item.ownerId);
  const id = editor.newId();
  await editor.change([
    create("actionItem", id, {
      ...item,
      originMeetingId: meeting.id,
      meetingIds: [meeting.id],
      creatorId: editor.personId,
      createdAt: editor.now,
    }),
    ...alongWith,
  ]);
  return id;
}

export function addItem(editor: Editor, item: NewItem): Promise<string> {
  return createItem(editor, item, []);
}

/** The item takes the note's place, under the same topic. */
export function turnNoteIntoItem(
  editor: Editor,
  note: NoteBlock,
  input: ItemInput,
): Promise<string> {
  const { meetingId, topicId } = note;
  return createItem(editor, { ...input, meetingId, topicId }, removalOf(note));
}

export async function turnItemBackIntoNote(
  editor: Editor,
  itemId: string,
  { id, kind, body, revision }: NoteBlock,
): Promise<void> {
  const note = await editor.require("noteBlock", id);
  const from = note.removed ? note.revision : revision;
  await editor.change([
    update("noteBlock", id, { kind, body, removed: false }, { from }),
    update("actionItem", itemId, { removed: true }),
  ]);
}

/** Writes only the given fields, so that others' edits of the rest stand. */
export async function editItem(
  editor: Editor,
  itemId: string,
  fields: Partial<ItemInput>,
): Promise<void> {
  const item = await editor.require("actionItem", itemId);
  if (fields.ownerId && fields.ownerId !== item.ownerId) {
    const ownIds = await readOwnPersonIds(editor, editor.personId);
    if (!mayReassign(item, (id) => ownIds.includes(id))) {
      throw new RuleError("reassignNotAllowed");
    }
    await checkOwner(editor, fields.ownerId);
  }
  await editor.change([update("actionItem", itemId, fields)]);
}

export async function setItemDone(
  editor: Editor,
  itemId: string,
  doneAt: number | null,
): Promise<void> {
  const status = doneAt === null ? "open" : "done";
  await editor.change([update("actionItem", itemId, { status, doneAt })]);
}

export async function setItemRemoved(
  editor: Editor,
  itemId: string,
  removed: boolean,
): Promise<void> {
  await editor.change([update("actionItem", itemId, { removed })]);
}
