import { zodResolver } from "@hookform/resolvers/zod";
import {
  type NoteBlock,
  typedNoteSchema,
} from "@minutewell/domain/note/noteBlockSchema";
import { editNote } from "@minutewell/domain/note/noteCommands";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useCommand } from "../../hooks/useCommand";
import { useSubmit } from "../../hooks/useSubmit";
import { FormDialog } from "../common/FormDialog";
import { FormField } from "../common/FormField";

const resolver = zodResolver(z.object({ body: typedNoteSchema }));

type Props = {
  /** As it was when the dialog opened. */
  note: NoteBlock;
  onClose(): void;
};

export function EditNoteDialog({ note, onClose }: Props): ReactNode {
  const { t } = useTranslation("live");
  const run = useCommand();
  const form = useForm({ resolver, defaultValues: { body: note.body } });

  const save = useSubmit(form, async ({ body }) => {
    const saved =
      body === note.body ||
      (await run((editor) =>
        editNote(editor, note, { kind: note.kind, body }),
      ));
    if (saved) onClose();
  });

  return (
    <FormDialog
      title={t(`notes.editTitle.${note.kind}`)}
      dirty={form.formState.isDirty}
      onSubmit={save}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="body"
        label={t("notes.text")}
        labelInside
        multiline
        autoFocus
        style={{ minHeight: 120, maxHeight: 280 }}
        onSubmit={save}
      />
    </FormDialog>
  );
}
