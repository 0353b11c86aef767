import { RuleError } from "@minutewell/domain/ruleError";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { showError } from "../components/common/toast";

/** Tells the user why something was not saved. */
export function useShowFailure(): (error: unknown) => void {
  const { t } = useTranslation(["common", "rules"]);
  return useCallback(
    (error) => {
      if (error instanceof RuleError) {
        showError(t(`rules:${error.code}`));
      } else {
        console.error(error);
        showError(t("failure.save"));
      }
    },
    [t],
  );
}
