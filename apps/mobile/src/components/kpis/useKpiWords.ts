import {
  bandOf,
  type KpiTargets,
  type KpiUnit,
} from "@minutewell/domain/kpi/kpiRules";
import { formatKpiValue } from "@minutewell/domain/kpi/kpiText";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";

type KpiWords = {
  value(kpi: KpiUnit, value: string): string;
  band(kpi: KpiTargets, value: string): string;
  targets(kpi: KpiUnit & KpiTargets): { yellow: string; green: string };
  /** Green from 80% */
  goal(kpi: KpiUnit & KpiTargets): string;
};

export function useKpiWords(): KpiWords {
  const { t } = useTranslation("kpis");
  const { locale } = useFormats();
  return {
    value: (kpi, value) => formatKpiValue(kpi, value, locale),
    band: (kpi, value) => t(`bands.${bandOf(kpi, value)}`),
    targets: (kpi) => ({
      yellow: formatKpiValue(kpi, kpi.yellowTarget, locale),
      green: formatKpiValue(kpi, kpi.greenTarget, locale),
    }),
    goal: (kpi) =>
      t(kpi.higherIsBetter ? "goalHigher" : "goalLower", {
        green: formatKpiValue(kpi, kpi.greenTarget, locale),
      }),
  };
}
