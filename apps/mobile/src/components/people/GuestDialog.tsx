import { zodResolver } from "@hookform/resolvers/zod";
import { guestFormSchema } from "@minutewell/domain/people/guestForm";
import {
  correctGuest,
  type PersonChoice,
} from "@minutewell/domain/people/personCommands";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCommand } from "../../hooks/useCommand";
import { useSubmit } from "../../hooks/useSubmit";
import { FormDialog } from "../common/FormDialog";
import { FormField } from "../common/FormField";
import { nameOf } from "./PersonRow";

const resolver = zodResolver(guestFormSchema);

type Props = {
  /** With an id, the correction is stored and holds in all of their meetings. */
  guest: PersonChoice;
  onCorrected?(guest: PersonChoice): void;
  onClose(): void;
};

export function GuestDialog({ guest, onCorrected, onClose }: Props): ReactNode {
  const { t } = useTranslation("people");
  const run = useCommand();
  const { id } = guest;
  const form = useForm({
    resolver,
    defaultValues: { name: nameOf(guest), email: guest.email ?? "" },
  });
  const { control, formState } = form;

  const save = useSubmit(form, async (details) => {
    if (id && !(await run((editor) => correctGuest(editor, id, details))))
      return;
    onCorrected?.({ ...guest, ...details });
    onClose();
  });

  return (
    <FormDialog
      title={t("guest.title")}
      dirty={formState.isDirty}
      onSubmit={save}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label={t("guest.name")}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus
        onSubmit={save}
      />
      <FormField
        control={control}
        name="email"
        label={t("guest.email")}
        hint={t(id ? "guest.everywhere" : "guest.optional")}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmit={save}
      />
    </FormDialog>
  );
}
