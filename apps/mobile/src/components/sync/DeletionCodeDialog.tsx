import { zodResolver } from "@hookform/resolvers/zod";
import { deleteAccountEndpoint } from "@minutewell/protocol/account/departureEndpoints";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useDescribeFailure } from "../../hooks/useDescribeFailure";
import { useSubmit } from "../../hooks/useSubmit";
import { useAccount } from "../../session/WorkspaceContext";
import { showNotice } from "../../toast/toast";
import { CodeField } from "../account/CodeField";
import { Button } from "../common/Button";
import { FormDialog } from "../common/FormDialog";
import { Text } from "../common/Text";
import type { PendingDeletion } from "./useLeaveActions";

const resolver = zodResolver(deleteAccountEndpoint.body.pick({ code: true }));

export function DeletionCodeDialog({
  confirm,
  sendCode,
  cancel,
}: PendingDeletion): ReactNode {
  const { t } = useTranslation(["welcome", "sync"]);
  const { email } = useAccount().signIn.user;
  const describe = useDescribeFailure();
  const form = useForm({ resolver, defaultValues: { code: "" } });

  function showInField(error: unknown): void {
    form.setError("code", { message: describe(error) }, { shouldFocus: true });
  }
  const submit = useSubmit(form, ({ code }) =>
    confirm(code).catch(showInField),
  );

  return (
    <FormDialog
      title={t("code.title")}
      submitLabel={t("sync:deleteAccount.confirm")}
      dirty={false}
      onSubmit={submit}
      onClose={cancel}
    >
      <Text tone="muted">{t("code.lead", { email })}</Text>
      <CodeField control={form.control} name="code" onSubmit={submit} />
      <Button
        variant="link"
        className="self-start"
        label={t("code.resend")}
        onPress={() =>
          sendCode().then(() => showNotice(t("code.resent")), showInField)
        }
      />
    </FormDialog>
  );
}
