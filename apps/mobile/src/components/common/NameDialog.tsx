import { zodResolver } from "@hookform/resolvers/zod";
import { nameSchema } from "@minutewell/domain/record/fieldSchemas";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { useDescribeFailure } from "../../hooks/useDescribeFailure";
import { useSubmit } from "../../hooks/useSubmit";
import { FormDialog } from "./FormDialog";
import { FormField } from "./FormField";

const resolver = zodResolver(z.object({ name: nameSchema }));

type Props = {
  title: string;
  label: string;
  hint: string;
  name: string;
  onSave(fields: { name: string }): Promise<unknown>;
  onClose(): void;
};

export function NameDialog({
  title,
  label,
  hint,
  name,
  onSave,
  onClose,
}: Props): ReactNode {
  const describe = useDescribeFailure();
  const form = useForm({ resolver, defaultValues: { name } });

  const save = useSubmit(form, (fields) =>
    onSave(fields).then(onClose, (error) =>
      form.setError("name", { message: describe(error) }),
    ),
  );

  return (
    <FormDialog
      title={title}
      dirty={form.formState.isDirty}
      onSubmit={save}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="name"
        label={label}
        hint={hint}
        autoCapitalize="words"
        autoFocus
        selectTextOnFocus
        onSubmit={save}
      />
    </FormDialog>
  );
}
