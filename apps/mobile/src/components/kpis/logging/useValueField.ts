import type { MeetingKpi } from "@minutewell/domain/kpi/readMeetingKpis";
import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";

import type { TextFieldProps } from "../../common/TextField";
import { useKpiWords } from "../useKpiWords";
import { useValueDrafts } from "./useValueDrafts";

type ValueField = {
  /** What the field's text stands for, saved or not. */
  shown: string | null;
  error: string | undefined;
  input: Pick<TextFieldProps, "value" | "onChangeText" | "onBlur" | "onSubmit">;
};

export function useValueField(
  { kpi, value }: MeetingKpi,
  meetingId: string,
  onDone: () => void,
): ValueField {
  const words = useKpiWords();
  const drafts = useValueDrafts(meetingId);
  const draft = useStore(drafts.store, (typed) => typed[kpi.id]);
  const [typing, setTyping] = useState(false);
  const reading = draft === undefined ? null : drafts.read(kpi, draft);

  // A field that is taken off the screen is not blurred first.
  const saveOnLeaving = useEffectEvent(() => void drafts.save(kpi));
  useEffect(() => () => saveOnLeaving(), []);

  function finish(): void {
    setTyping(false);
    void drafts.save(kpi);
  }

  return {
    shown: reading ? reading.value : value,
    error: typing ? undefined : reading?.problem,
    input: {
      value: draft ?? (value === null ? "" : words.value(kpi, value)),
      onChangeText(text) {
        setTyping(true);
        drafts.type(kpi, text);
      },
      onBlur: finish,
      onSubmit() {
        finish();
        if (!reading?.problem) onDone();
      },
    },
  };
}
