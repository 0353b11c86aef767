import type { Update } from "../change/change";
import { mergeFields } from "../change/mergeFields";
import type { FieldsOf } from "../record/entityRegistry";
import { RuleError } from "../ruleError";
import type { NoteBlock, NoteVersion } from "./noteBlockSchema";
import { UNREADABLE_BODY } from "./unreadableBody";

type NoteUpdate = Update<Partial<FieldsOf<"noteBlock">>>;

/** A note's body and kind win whole, and the loser of a crossed edit is kept. */
export function mergeNote(note: NoteBlock, update: NoteUpdate): NoteBlock {
  const { body, kind = note.kind, removed: _, ...others } = update.fields;
  const merged = mergeFields("noteBlock", note, others, update.editedAt);
  const replaced = note.replaced.filter(
    ({ revision }) => revision !== others.dismissedRevision,
  );
  if (body === undefined) return { ...merged, replaced };

  const current: NoteVersion = {
    kind: note.kind,
    body: note.body,
    revision: note.revision,
    editorId: note.editorId,
  };
  const incoming: NoteVersion = {
    kind,
    body,
    revision: update.changeId,
    editorId: update.personId,
  };
  const crossed = update.from !== note.revision;
  // Others may be able to read the text that this would replace.
  if (!crossed && note.body === UNREADABLE_BODY)
    throw new RuleError("notAllowed");
  if (crossed && !beats(update, note)) {
    return { ...merged, replaced: withText([...replaced, incoming]) };
  }
  // A removal first dismisses the versions that its maker saw.
  const unseen = body === "" && replaced.pop();
  if (unseen) return { ...merged, ...unseen, replaced };
  return {
    ...merged,
    ...incoming,
    removed: body === "",
    replaced: crossed ? withText([...replaced, current]) : replaced,
    editTimes: { ...merged.editTimes, body: update.editedAt },
  };
}

// A removal never takes away text that its maker had not seen.
function beats({ fields, editedAt }: NoteUpdate, note: NoteBlock): boolean {
  if (fields.body === "") return false;
  return note.removed || editedAt >= (note.editTimes.body ?? 0);
}

function withText(versions: NoteVersion[]): NoteVersion[] {
  return versions.filter(({ body }) => body !== "");
}
