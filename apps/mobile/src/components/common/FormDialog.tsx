import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { useConfirmDiscard } from "./ConfirmProvider";
import { Dialog, type DialogProps } from "./Dialog";

type Props = Omit<DialogProps, "footer"> & {
  /** Closing asks first while something typed would be lost. */
  dirty: boolean;
  submitLabel?: string;
  onSubmit(): unknown;
};

export function FormDialog({
  dirty,
  submitLabel,
  onSubmit,
  onClose,
  ...props
}: Props): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();

  async function close(): Promise<void> {
    if (!dirty || (await confirmDiscard())) onClose();
  }

  return (
    <Dialog
      onClose={close}
      footer={
        <>
          <Button
            variant="secondary"
            className="grow"
            label={t("cancel")}
            onPress={close}
          />
          <Button
            className="grow"
            label={submitLabel ?? t("save")}
            onPress={onSubmit}
          />
        </>
      }
      {...props}
    />
  );
}
