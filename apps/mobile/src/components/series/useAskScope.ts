import { useTranslation } from "react-i18next";

import { type Question, useChoose } from "../common/ConfirmProvider";

const scopes = ["this", "following"] as const;

export type Scope = (typeof scopes)[number];

/** Asks "This meeting" or "This and following". Null means cancel. */
export function useAskScope(): (question: Question) => Promise<Scope | null> {
  const { t } = useTranslation("series");
  const choose = useChoose();
  return (question) =>
    choose(
      question,
      scopes.map((value) => ({ value, label: t(`scope.${value}`) })),
    );
}
