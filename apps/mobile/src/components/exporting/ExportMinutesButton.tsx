import type { Minutes } from "@minutewell/domain/minutes/readMinutes";
import { minutesDocument } from "@minutewell/i18n/document/minutesDocument";
import { wordMinutes } from "@minutewell/i18n/minutes/wordMinutes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";
import { ExportButton } from "./ExportButton";

export function ExportMinutesButton({
  minutes,
}: {
  minutes: Minutes;
}): ReactNode {
  const { t } = useTranslation(["minutes", "kpis", "exporting"]);
  const formats = useFormats();
  const wording = { t, formats, locale: formats.locale };
  return (
    <ExportButton
      label={t("exporting:exportMinutes")}
      at={minutes.startedAt}
      read={async () => minutesDocument(wordMinutes(minutes, wording), t)}
    />
  );
}
