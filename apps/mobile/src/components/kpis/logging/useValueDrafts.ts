import { logKpiValue } from "@minutewell/domain/kpi/kpiCommands";
import type { Kpi } from "@minutewell/domain/kpi/kpiSchema";
import { readKpiValue } from "@minutewell/domain/kpi/kpiText";
import type { RuleCode } from "@minutewell/domain/ruleError";
import type { StoreApi } from "zustand";

import { useFormats } from "../../../contexts/FormatsContext";
import { useCommand } from "../../../hooks/useCommand";
import { useKeptStore } from "../../../hooks/useKeptStore";

type TextByKpi = Record<string, string | undefined>;

type ValueDrafts = {
  store: StoreApi<TextByKpi>;
  /** Without text, drops the draft. */
  type(kpi: Kpi, text?: string): void;
  /** An empty field means no value. */
  read(kpi: Kpi, text: string): { value: string | null; problem?: RuleCode };
  /** False if the text is still a draft, because it was refused. */
  save(kpi: Kpi): Promise<boolean>;
};

/**
 * What was typed for a meeting's KPIs and is not stored yet. It is saved on
 * leaving the field, never on a pause: on the way to "120" lies a valid "12".
 */
export function useValueDrafts(meetingId: string): ValueDrafts {
  const store = useKeptStore<TextByKpi>(`kpiDrafts/${meetingId}`, {});
  const { locale } = useFormats();
  const run = useCommand();

  const drafts: ValueDrafts = {
    store,
    type: (kpi, text) => store.setState({ [kpi.id]: text }),
    read: (kpi, text) =>
      text.trim()
        ? { value: null, ...readKpiValue(kpi, text, locale) }
        : { value: null },
    async save(kpi) {
      const text = store.getState()[kpi.id];
      if (text === undefined) return true;
      const { value, problem } = drafts.read(kpi, text);
      if (problem) return false;
      const saved = await run((editor) =>
        logKpiValue(editor, { kpiId: kpi.id, meetingId }, value),
      );
      if (saved && store.getState()[kpi.id] === text) drafts.type(kpi);
      return saved !== null;
    },
  };
  return drafts;
}
