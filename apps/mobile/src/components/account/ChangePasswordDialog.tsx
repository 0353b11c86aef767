import { zodResolver } from "@hookform/resolvers/zod";
import { changePasswordEndpoint } from "@minutewell/protocol/account/accountEndpoints";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAccount } from "../../session/WorkspaceContext";
import { showNotice } from "../../toast/toast";
import { FieldError } from "../common/FieldError";
import { FormDialog } from "../common/FormDialog";
import { Text } from "../common/Text";
import { PasswordField } from "./PasswordField";
import { usePasswordAction } from "./usePasswordAction";

const resolver = zodResolver(changePasswordEndpoint.body);

export function ChangePasswordDialog({
  onClose,
}: {
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation("account");
  const { api } = useAccount();
  const form = useForm({
    resolver,
    defaultValues: { password: "", newPassword: "" },
  });
  const save = usePasswordAction(form, async (body) => {
    await api.call(changePasswordEndpoint, { body });
    showNotice(t("password.changed"));
    onClose();
  });

  return (
    <FormDialog
      title={t("password.change")}
      dirty={form.formState.isDirty}
      onSubmit={save}
      onClose={onClose}
    >
      <Text tone="muted">{t("password.changeHint")}</Text>
      <PasswordField
        control={form.control}
        name="password"
        label={t("password.current")}
        autoFocus
        returnKeyType="next"
        onSubmit={() => form.setFocus("newPassword")}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t("password.new")}
        isNew
        onSubmit={save}
      />
      <FieldError error={form.formState.errors.root?.message} />
    </FormDialog>
  );
}
