import type { ChartScale } from "@minutewell/domain/kpi/chartScale";
import type { KpiBand } from "@minutewell/domain/kpi/kpiRules";
import type { Kpi } from "@minutewell/domain/kpi/kpiSchema";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../../contexts/FormatsContext";
import { useKpiWords } from "../useKpiWords";

/** What a screen reader says in place of the chart. */
export function useChartSummary(
  kpi: Kpi,
  { points, lowest, highest }: ChartScale,
): string {
  const { t } = useTranslation("kpis");
  const { shortDate } = useFormats();
  const words = useKpiWords();
  const [first, last] = [points[0], points.at(-1)];
  const countOf = (band: KpiBand): number =>
    points.filter((point) => point.band === band).length;

  if (!first || !last || !lowest || !highest) {
    return t("chart.summary_zero", { name: kpi.name });
  }
  return t("chart.summary", {
    name: kpi.name,
    count: points.length,
    first: words.value(kpi, first.value),
    firstDate: shortDate(first.meetingStartAt),
    last: words.value(kpi, last.value),
    lastDate: shortDate(last.meetingStartAt),
    band: words.band(kpi, last.value),
    lowest: words.value(kpi, lowest.value),
    highest: words.value(kpi, highest.value),
    green: countOf("green"),
    yellow: countOf("yellow"),
    red: countOf("red"),
  });
}
