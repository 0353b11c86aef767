import type { Kpi } from "@minutewell/domain/kpi/kpiSchema";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useFormats } from "../../../contexts/FormatsContext";
import type { Occasion } from "../../../repositories/kpiRepository";
import { FormDialog } from "../../common/FormDialog";
import { TextField } from "../../common/TextField";
import { numberKeypad } from "../numberKeypad";
import { useKpiWords } from "../useKpiWords";
import { useValueDrafts } from "./useValueDrafts";

export type ValueSlot = Occasion & { kpi: Kpi; value: string | null };

/** Fills in, corrects or clears one meeting's value. */
export function ValueDialog({
  kpi,
  value,
  meetingId,
  meetingStartAt,
  onClose,
}: ValueSlot & { onClose(): void }): ReactNode {
  const { t } = useTranslation("kpis");
  const { longDate } = useFormats();
  const words = useKpiWords();
  const drafts = useValueDrafts(meetingId);
  const draft = useStore(drafts.store, (typed) => typed[kpi.id]);
  const [refused, setRefused] = useState(false);
  const stored = value === null ? "" : words.value(kpi, value);
  const text = draft ?? stored;

  async function save(): Promise<void> {
    if (await drafts.save(kpi)) onClose();
    else setRefused(true);
  }

  return (
    <FormDialog
      title={longDate(meetingStartAt)}
      dirty={text !== stored}
      onSubmit={save}
      onClose={() => {
        drafts.type(kpi);
        onClose();
      }}
    >
      <TextField
        {...numberKeypad}
        autoFocus
        label={kpi.name}
        hint={value === null ? words.goal(kpi) : t("values.clearHint")}
        error={refused ? drafts.read(kpi, text).problem : undefined}
        value={text}
        onChangeText={(typed) => drafts.type(kpi, typed)}
        onSubmit={save}
      />
    </FormDialog>
  );
}
