import Big from "big.js";

import { bandOf, type KpiBand, type KpiTargets } from "./kpiRules";
import type { KpiValue } from "./kpiSchema";

type Logged = Pick<KpiValue, "id" | "value" | "meetingStartAt">;

/** `x` runs from 0 at the left to 1, and `y` from 0 at the top to 1. */
export type ChartPoint = Logged & {
  x: number;
  y: number;
  band: KpiBand;
  /** So far out that it would flatten all else; it is drawn at the edge. */
  offScale: boolean;
};

export type ChartScale = {
  points: ChartPoint[];
  yellowY: number;
  greenY: number;
  lowest: ChartPoint | undefined;
  highest: ChartPoint | undefined;
};

const MARGIN = 0.12;
// In spans of the targets and the middle half of the values.
const FAR_OUT = 4;

export function scaleChart(
  kpi: KpiTargets,
  values: readonly Logged[],
): ChartScale {
  // Measured from a target, large values that are close stay apart as floats.
  const heightOf = (value: string): number =>
    new Big(value).minus(kpi.yellowTarget).toNumber();
  const green = heightOf(kpi.greenTarget);
  const sorted = values
    .map(({ value }) => heightOf(value))
    .sort((one, other) => one - other);

  const quarter = Math.ceil((sorted.length - 1) / 4);
  const low = Math.min(0, green, sorted.at(quarter) ?? 0);
  const high = Math.max(0, green, sorted.at(-1 - quarter) ?? 0);
  const reach = FAR_OUT * (high - low);
  const fits = (height: number): boolean =>
    height >= low - reach && height <= high + reach;

  // Some red and some green show even when no value is in them.
  const shown = [-0.4 * green, 1.4 * green, ...sorted.filter(fits)];
  const top = Math.max(...shown);
  const span = top - Math.min(...shown);
  const yOf = (height: number): number =>
    fits(height)
      ? MARGIN + ((1 - 2 * MARGIN) * (top - height)) / span
      : Number(height < 0);

  const start = values[0]?.meetingStartAt ?? 0;
  const duration = (values.at(-1)?.meetingStartAt ?? 0) - start;
  const points = values.map((logged) => ({
    ...logged,
    x: duration ? (logged.meetingStartAt - start) / duration : 0.5,
    y: yOf(heightOf(logged.value)),
    band: bandOf(kpi, logged.value),
    offScale: !fits(heightOf(logged.value)),
  }));
  const pointAt = (height: number | undefined): ChartPoint | undefined =>
    points.find(({ value }) => heightOf(value) === height);

  return {
    points,
    yellowY: yOf(0),
    greenY: yOf(green),
    lowest: pointAt(sorted[0]),
    highest: pointAt(sorted.at(-1)),
  };
}
