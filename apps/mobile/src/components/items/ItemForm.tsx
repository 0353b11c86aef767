import { zodResolver } from "@hookform/resolvers/zod";
import {
  type ItemInput,
  itemInputSchema,
} from "@minutewell/domain/actionItem/itemCommands";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSubmit } from "../../hooks/useSubmit";
import { FormDialog } from "../common/FormDialog";
import { FormField } from "../common/FormField";
import { DueChips } from "./DueChips";
import { OwnerChips } from "./OwnerChips";

const resolver = zodResolver(itemInputSchema);
const choices = [
  ["ownerId", OwnerChips],
  ["dueDate", DueChips],
] as const;

type Props = {
  title: string;
  meetingId: string;
  initial: Partial<ItemInput>;
  ownerLocked?: boolean;
  /** The form stays open unless this gives true. */
  onSave(input: ItemInput): Promise<boolean>;
  onClose(): void;
  children?: ReactNode;
};

export function ItemForm({
  title,
  meetingId,
  initial,
  ownerLocked,
  onSave,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation("items");
  const form = useForm<ItemInput>({ resolver, defaultValues: initial });
  const { isDirty } = form.formState;
  const save = useSubmit(form, async (input) => {
    if (await onSave(input)) onClose();
  });

  return (
    <FormDialog title={title} dirty={isDirty} onSubmit={save} onClose={onClose}>
      <FormField
        control={form.control}
        name="title"
        label={t("form.title")}
        multiline
        onSubmit={save}
      />
      {choices.slice(ownerLocked ? 1 : 0).map(([name, Chips]) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field, fieldState }) => (
            <Chips
              wraps
              meetingId={meetingId}
              value={field.value ?? null}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      ))}
      {children}
    </FormDialog>
  );
}
