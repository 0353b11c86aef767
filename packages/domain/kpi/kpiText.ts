import Big from "big.js";

import { formatDecimal } from "../number/formatDecimal";
import { type Reading, readDecimal } from "../number/readDecimal";
import { checkRange, type KpiUnit } from "./kpiRules";

/** `1,250.5`, `$1,250.50` or `85%`. Reading the result gives the value back. */
export function formatKpiValue(
  { valueType, currency }: KpiUnit,
  value: string,
  locale: string,
): string {
  if (valueType === "amount" && currency) {
    return formatDecimal(value, locale, { style: "currency", currency });
  }
  const style = valueType === "percent" ? "percent" : "decimal";
  return formatDecimal(value, locale, { style });
}

/** `+$500`, or null if nothing changed. Percentages differ by points, not by percent. */
export function formatKpiChange(
  kpi: KpiUnit,
  from: string,
  to: string,
  locale: string,
): string | null {
  const change = new Big(to).minus(from);
  if (change.eq(0)) return null;
  const figure =
    kpi.valueType === "percent"
      ? formatDecimal(change.toFixed(), locale)
      : formatKpiValue(kpi, change.toFixed(), locale);
  return change.gt(0) ? `+${figure}` : figure;
}

/** Reads a typed value or target. */
export function readKpiValue(
  { valueType, currency }: KpiUnit,
  typed: string,
  locale: string,
): Reading {
  const reading = readDecimal(typed, locale, currency);
  const problem = "value" in reading && checkRange(valueType, reading.value);
  return problem ? { problem } : reading;
}
