import { addKpis } from "@minutewell/domain/kpi/kpiCommands";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PageProps } from "../../../navigation/routes";
import { LoadedPage } from "../LoadedPage";
import { useSeriesKpis } from "../useKpis";
import { KpiForm } from "./KpiForm";

export function NewKpiPage({ route }: PageProps<"NewKpi">): ReactNode {
  const { t } = useTranslation("kpis");
  const { seriesId } = route.params;
  return (
    <LoadedPage query={useSeriesKpis(seriesId)}>
      {({ active }) => (
        <KpiForm
          title={t("form.newTitle")}
          initial={{ currency: active.find((kpi) => kpi.currency)?.currency }}
          save={(editor, kpi) => addKpis(editor, seriesId, [kpi])}
        />
      )}
    </LoadedPage>
  );
}
