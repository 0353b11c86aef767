import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useConfirmDiscard } from "./ConfirmProvider";
import { Dialog, type DialogProps } from "./Dialog";
import { DialogButtons } from "./DialogButtons";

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
        <DialogButtons
          dismiss={{ label: t("cancel"), onPress: close }}
          main={{ label: submitLabel ?? t("save"), onPress: onSubmit }}
        />
      }
      {...props}
    />
  );
}
