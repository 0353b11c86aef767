import { zodResolver } from "@hookform/resolvers/zod";
import { update } from "@minutewell/domain/change/change";
import { personEntity } from "@minutewell/domain/people/personSchema";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCommand } from "../../hooks/useCommand";
import { FormDialog } from "../common/FormDialog";
import { FormField } from "../common/FormField";

const resolver = zodResolver(personEntity.fields.pick({ name: true }));

type Props = { name: string; onClose(): void };

export function NameDialog({ name, onClose }: Props): ReactNode {
  const { t } = useTranslation("settings");
  const run = useCommand();
  const form = useForm({ resolver, defaultValues: { name } });

  const save = form.handleSubmit(async (fields) => {
    const saved = await run((editor) =>
      editor.change([update("person", editor.personId, fields)]),
    );
    if (saved) onClose();
  });

  return (
    <FormDialog
      title={t("profile.heading")}
      dirty={form.formState.isDirty}
      onSubmit={save}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="name"
        label={t("profile.name")}
        hint={t("profile.hint")}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        selectTextOnFocus
        onSubmit={save}
      />
    </FormDialog>
  );
}
