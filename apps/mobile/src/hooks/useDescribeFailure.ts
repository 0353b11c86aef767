import { RuleError } from "@minutewell/domain/ruleError";
import { ApiError } from "@minutewell/protocol/apiError";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

/** Says in a sentence why something failed. */
export function useDescribeFailure(): (error: unknown) => string {
  const { t } = useTranslation(["common", "errors", "rules"]);
  return useCallback(
    (error) => {
      if (error instanceof RuleError) return t(`rules:${error.code}`);
      if (error instanceof ApiError) {
        const minutes = Math.ceil((error.retryAfterSeconds ?? 60) / 60);
        const wait =
          minutes < 60
            ? t("errors:minutes", { count: minutes })
            : t("errors:hours", { count: Math.ceil(minutes / 60) });
        return t(`errors:${error.code}`, { wait });
      }
      console.error(error);
      return t("failure.save");
    },
    [t],
  );
}
