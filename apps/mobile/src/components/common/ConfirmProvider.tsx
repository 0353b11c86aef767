import { createContext, type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRequiredContext } from "../../hooks/useRequiredContext";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Text } from "./Text";

type Question = {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<
    Question & { resolve(yes: boolean): void }
  >();
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setAsked({ ...question, resolve })),
    [],
  );

  function answer(yes: boolean): void {
    setAsked(undefined);
    asked?.resolve(yes);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Dialog
          title={asked.title}
          onClose={() => answer(false)}
          footer={
            <>
              <Button
                variant="secondary"
                className="grow"
                label={asked.cancelLabel ?? t("cancel")}
                onPress={() => answer(false)}
              />
              <Button
                variant={asked.destructive ? "danger" : "primary"}
                className="grow"
                label={asked.confirmLabel}
                onPress={() => answer(true)}
              />
            </>
          }
        >
          <Text tone="muted">{asked.body}</Text>
        </Dialog>
      )}
    </ConfirmContext>
  );
}

export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext);
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t("discard.title"),
      body: t("discard.body"),
      confirmLabel: t("discard.confirm"),
      cancelLabel: t("discard.keep"),
      destructive: true,
    });
}
