import { readAgenda } from "@minutewell/domain/exporting/readAgenda";
import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import { agendaDocument } from "@minutewell/i18n/document/agendaDocument";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";
import { useWorkspace } from "../../session/WorkspaceContext";
import { ExportButton } from "./ExportButton";

export function ExportAgendaButton({
  meeting,
}: {
  meeting: Meeting;
}): ReactNode {
  const { t } = useTranslation(["exporting", "minutes", "common"]);
  const { clock, replica } = useWorkspace();
  const formats = useFormats();
  return (
    <ExportButton
      label={t("exportAgenda")}
      at={meeting.startAt}
      read={async () => {
        const agenda = await readAgenda(
          replica.reader,
          meeting.id,
          clock.now(),
        );
        return agenda && agendaDocument(agenda, t, formats);
      }}
    />
  );
}
