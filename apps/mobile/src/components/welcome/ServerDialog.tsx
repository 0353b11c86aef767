import { zodResolver } from "@hookform/resolvers/zod";
import { serverUrlSchema } from "@minutewell/protocol/account/serverUrl";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormDialog } from "../common/FormDialog";
import { FormField } from "../common/FormField";

const resolver = zodResolver(z.object({ url: serverUrlSchema }));

type Props = { url: string; onSave(url: string): void; onClose(): void };

export function ServerDialog({ url, onSave, onClose }: Props): ReactNode {
  const { t } = useTranslation("welcome");
  const form = useForm({ resolver, defaultValues: { url } });
  const save = form.handleSubmit((fields) => {
    onSave(fields.url);
    onClose();
  });

  return (
    <FormDialog
      title={t("server.title")}
      dirty={form.formState.isDirty}
      onSubmit={save}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="url"
        label={t("server.address")}
        hint={t("server.hint")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmit={save}
      />
    </FormDialog>
  );
}
