import { zodResolver } from "@hookform/resolvers/zod";
import { passwordSchema } from "@minutewell/protocol/account/accountFields";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FieldError } from "../common/FieldError";
import { FormDialog } from "../common/FormDialog";
import { Text } from "../common/Text";
import { PasswordField } from "./PasswordField";
import { usePasswordAction } from "./usePasswordAction";

const resolver = zodResolver(z.object({ password: passwordSchema }));

type Props = { onConfirm(password: string): Promise<void>; onClose(): void };

export function TwoFactorOffDialog({ onConfirm, onClose }: Props): ReactNode {
  const { t } = useTranslation("account");
  const form = useForm({ resolver, defaultValues: { password: "" } });
  const submit = usePasswordAction(form, ({ password }) =>
    onConfirm(password).then(onClose),
  );

  return (
    <FormDialog
      title={t("twoFactor.offTitle")}
      submitLabel={t("twoFactor.off")}
      dirty={false}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text tone="muted">{t("twoFactor.offBody")}</Text>
      <PasswordField
        control={form.control}
        name="password"
        label={t("password.label")}
        autoFocus
        onSubmit={submit}
      />
      <FieldError error={form.formState.errors.root?.message} />
    </FormDialog>
  );
}
