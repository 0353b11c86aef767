import {
  suggestedKpis,
  type Template,
} from "@minutewell/domain/agendaSources/templates";
import type { KpiDefinition } from "@minutewell/domain/kpi/kpiSchema";
import { isStandingInvitee } from "@minutewell/domain/series/standing";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../../contexts/FormatsContext";
import { useRecords } from "../../../hooks/useRecords";
import { useWorkspace } from "../../../session/WorkspaceContext";

export function useTemplateKpis(
  template: Template,
  seriesId: string | null,
): {
  suggested: KpiDefinition[];
  /** Those that the series lacks and this user may add. */
  addable: KpiDefinition[];
} {
  const { t } = useTranslation("agenda");
  const { personId } = useWorkspace();
  const { currency } = useFormats();
  const { data: taken } = useRecords(
    ["kpiNamesOfOwnSeries", seriesId],
    async (reader) => {
      if (!seriesId || !(await isStandingInvitee(reader, seriesId, personId)))
        return null;
      const kpis = await reader.list("kpisOfSeries", { key: seriesId });
      return kpis.flatMap(({ name, archived }) => (archived ? [] : name));
    },
  );

  const suggested = suggestedKpis(
    template,
    (key) => t(`template.kpis.${key}`),
    currency ?? "USD",
  );
  return {
    suggested,
    addable: suggested.filter(({ name }) => taken && !taken.includes(name)),
  };
}
