import type { ParsedAgenda } from "@minutewell/domain/agenda/parseAgenda";
import { useTranslation } from "react-i18next";

/** What is wrong with typed topics, and where if there are several lines. */
export function useProblemText(
  text: string,
  problem: ParsedAgenda["problem"],
): string | undefined {
  const { t } = useTranslation(["agenda", "rules"]);
  if (!problem) return undefined;
  const { code, line } = problem;
  const message = t(`rules:${code}`);
  return line && text.trim().includes("\n")
    ? t("paste.onLine", { line, message })
    : message;
}
