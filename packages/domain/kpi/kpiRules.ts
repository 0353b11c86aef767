import Big from "big.js";

import type { RuleCode } from "../ruleError";

export const kpiValueTypes = ["number", "amount", "percent"] as const;
export const kpiBands = ["red", "yellow", "green"] as const;

export type KpiValueType = (typeof kpiValueTypes)[number];
export type KpiBand = (typeof kpiBands)[number];
export type KpiUnit = { valueType: KpiValueType; currency: string | null };

export type KpiTargets = {
  yellowTarget: string;
  greenTarget: string;
  higherIsBetter: boolean;
};

function reaches(
  value: string,
  target: string,
  higherIsBetter: boolean,
): boolean {
  return new Big(value).cmp(target) !== (higherIsBetter ? -1 : 1);
}

export function bandOf(
  { yellowTarget, greenTarget, higherIsBetter }: KpiTargets,
  value: string,
): KpiBand {
  if (reaches(value, greenTarget, higherIsBetter)) return "green";
  return reaches(value, yellowTarget, higherIsBetter) ? "yellow" : "red";
}

/** Holds for values and targets alike. */
export function checkRange(
  valueType: KpiValueType,
  value: string,
): RuleCode | null {
  if (valueType !== "percent") return null;
  const percent = new Big(value);
  return percent.lt(0) || percent.gt(100) ? "percentRange" : null;
}

export function checkKpi(kpi: KpiUnit & KpiTargets): RuleCode | null {
  const { valueType, currency, yellowTarget, greenTarget, higherIsBetter } =
    kpi;
  if (valueType === "amount" && !currency) return "currencyRequired";
  const outOfRange =
    checkRange(valueType, yellowTarget) ?? checkRange(valueType, greenTarget);
  if (outOfRange) return outOfRange;
  if (!reaches(yellowTarget, greenTarget, higherIsBetter)) return null;
  return higherIsBetter ? "greenNotAboveYellow" : "greenNotBelowYellow";
}
