import type { ChartScale } from "@minutewell/domain/kpi/chartScale";
import type { KpiTargets } from "@minutewell/domain/kpi/kpiRules";

type AxisLabel = { value: string; y: number };

/** Both targets, and the extremes where there is room. `gap` is a label's share of the height. */
export function axisLabels(
  kpi: KpiTargets,
  { yellowY, greenY, lowest, highest }: ChartScale,
  gap: number,
): AxisLabel[] {
  const overlap = Math.max(0, gap - Math.abs(greenY - yellowY));
  const nudge = (kpi.higherIsBetter ? overlap : -overlap) / 2;
  const labels = [
    { value: kpi.yellowTarget, y: yellowY + nudge },
    { value: kpi.greenTarget, y: greenY - nudge },
  ];
  for (const extreme of [highest, lowest]) {
    if (extreme && labels.every(({ y }) => Math.abs(y - extreme.y) >= gap)) {
      labels.push(extreme);
    }
  }
  return labels;
}
