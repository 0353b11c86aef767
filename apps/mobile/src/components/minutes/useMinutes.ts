import {
  type Minutes,
  readMinutes,
} from "@minutewell/domain/minutes/readMinutes";
import type { WordedMinutes } from "@minutewell/i18n/minutes/wordedMinutes";
import { wordMinutes } from "@minutewell/i18n/minutes/wordMinutes";
import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";
import { useRecords } from "../../hooks/useRecords";

/** `endingAt` is for the preview of a meeting that still runs. */
export function useMinutes(
  meetingId: string,
  endingAt = 0,
): UseQueryResult<Minutes | null> {
  return useRecords(
    ["minutes", meetingId, endingAt],
    (reader) => readMinutes(reader, meetingId, endingAt),
    {
      keepPrevious: endingAt > 0,
    },
  );
}

export function useWordedMinutes(minutes: Minutes): WordedMinutes {
  const { t } = useTranslation(["minutes", "kpis"]);
  const formats = useFormats();
  return useMemo(
    () => wordMinutes(minutes, { t, formats, locale: formats.locale }),
    [minutes, t, formats],
  );
}
