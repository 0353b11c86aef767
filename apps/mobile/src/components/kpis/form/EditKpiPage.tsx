import { editKpi } from "@minutewell/domain/kpi/kpiCommands";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { PageProps } from "../../../navigation/routes";
import type { KpiInSeries } from "../../../repositories/kpiRepository";
import { LoadedPage } from "../LoadedPage";
import { useKpi } from "../useKpis";
import { KpiForm } from "./KpiForm";

export function EditKpiPage({ route }: PageProps<"EditKpi">): ReactNode {
  return (
    <LoadedPage query={useKpi(route.params.kpiId)}>
      {(found) => <EditForm key={found.kpi.id} {...found} />}
    </LoadedPage>
  );
}

function EditForm({ kpi, hasValues }: KpiInSeries): ReactNode {
  const { t } = useTranslation("kpis");
  const [shown] = useState(kpi);
  return (
    <KpiForm
      title={t("edit")}
      initial={shown}
      typeLocked={hasValues}
      save={(editor, edited) => editKpi(editor, shown, edited)}
    />
  );
}
