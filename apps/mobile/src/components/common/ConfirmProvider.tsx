import {
  createContext,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";

import { useRequiredContext } from "../../contexts/useRequiredContext";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Text } from "./Text";

export type Question = {
  title: string;
  body: string;
  cancelLabel?: string;
  destructive?: boolean;
};

/** Gives null if the user cancels. */
type Choose = <Value>(
  question: Question,
  choices: readonly { value: Value; label: string }[],
) => Promise<Value | null>;

type Asked = Question & {
  buttons: { label: string; onPress(): void }[];
  cancel(): void;
};

const ConfirmContext = createContext<Choose | null>(null);

export function ConfirmProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Asked>();
  const cancelLast = useRef<() => void>(null);
  const choose = useCallback<Choose>(
    (question, choices) =>
      new Promise((resolve) => {
        const answer: typeof resolve = (value) => {
          setAsked(undefined);
          resolve(value);
        };
        // Whatever waits for a question that is replaced must get its answer.
        cancelLast.current?.();
        cancelLast.current = () => resolve(null);
        setAsked({
          ...question,
          buttons: choices.map(({ value, label }) => ({
            label,
            onPress: () => answer(value),
          })),
          cancel: () => answer(null),
        });
      }),
    [],
  );
  const isYesOrNo = asked?.buttons.length === 1;
  const calm = isYesOrNo ? "primary" : "secondary";

  return (
    <ConfirmContext value={choose}>
      {children}
      {asked && (
        <Dialog
          title={asked.title}
          onClose={asked.cancel}
          footer={
            <>
              {isYesOrNo && (
                <Button
                  variant="secondary"
                  className="grow"
                  label={asked.cancelLabel ?? t("cancel")}
                  onPress={asked.cancel}
                />
              )}
              {asked.buttons.map((button) => (
                <Button
                  key={button.label}
                  variant={asked.destructive ? "danger" : calm}
                  className="grow"
                  {...button}
                />
              ))}
            </>
          }
        >
          <Text tone="muted">{asked.body}</Text>
        </Dialog>
      )}
    </ConfirmContext>
  );
}

export function useChoose(): Choose {
  return useRequiredContext(ConfirmContext);
}

export function useConfirm(): (
  question: Question & { confirmLabel: string },
) => Promise<boolean> {
  const choose = useChoose();
  return useCallback(
    async ({ confirmLabel: label, ...question }) =>
      (await choose(question, [{ value: true, label }])) ?? false,
    [choose],
  );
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
