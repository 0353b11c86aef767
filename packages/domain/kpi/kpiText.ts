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
