import {
  addItem,
  type ItemInput,
  turnItemBackIntoNote,
  turnNoteIntoItem,
} from "@minutewell/domain/actionItem/itemCommands";
import type { NoteBlock } from "@minutewell/domain/note/noteBlockSchema";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useCommand } from "../../hooks/useCommand";
import { useWorkspace } from "../../session/WorkspaceContext";
import { ItemForm } from "./ItemForm";

type Props = {
  meetingId: string;
  topicId?: string | null;
  /** A note that the item replaces. */
  note?: NoteBlock;
  onClose(): void;
};

export function NewItemDialog(props: Props): ReactNode {
  const { meetingId, topicId, onClose } = props;
  const { t } = useTranslation("items");
  const { personId } = useWorkspace();
  const run = useCommand();
  // As it was when the form opened, so text that someone adds meanwhile stays.
  const [note] = useState(props.note);

  async function save(input: ItemInput): Promise<boolean> {
    const saved = note
      ? await run((editor) => turnNoteIntoItem(editor, note, input), {
          message: t("notice.converted"),
          undo: (itemId) => (editor) =>
            turnItemBackIntoNote(editor, itemId, note),
        })
      : await run((editor) =>
          addItem(editor, { ...input, meetingId, topicId }),
        );
    return saved !== null;
  }

  return (
    <ItemForm
      title={t("form.new")}
      meetingId={meetingId}
      initial={{ title: note?.body ?? "", ownerId: personId }}
      onSave={save}
      onClose={onClose}
    />
  );
}
