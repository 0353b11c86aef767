import Big from "big.js";

import { ANY_DIGIT, numberFormat } from "./notation";

type Unit =
  { style: "decimal" | "percent" } | { style: "currency"; currency: string };

/**
 * Writes every digit of an exact decimal. Intl on phones takes only floats, so
 * it lays out a power of ten of the same shape, whose digits are then replaced.
 */
export function formatDecimal(
  decimal: string,
  locale: string,
  unit: Unit = { style: "decimal" },
): string {
  const [whole = "", fraction = ""] = decimal.replace("-", "").split(".");
  const places = fraction
    ? Math.max(fraction.length, usualPlaces(locale, unit))
    : 0;
  const sign = decimal.startsWith("-") ? "-" : "";
  const exponent = whole.length - (unit.style === "percent" ? 3 : 1);
  const digits = [...whole, ...fraction];

  return numberFormat(locale, {
    ...unit,
    minimumFractionDigits: places,
    maximumFractionDigits: places,
  })
    .format(Number(`${sign}1e${exponent}`))
    .replace(ANY_DIGIT, (sample) => {
      const digit = digits.shift() ?? "0";
      return sample <= "9" ? digit : numberFormat(locale).format(Number(digit));
    });
}

const SCALES = ["", "k", "M", "B", "T"];

/** To four digits, for an axis: `41.5k`. */
export function abbreviateDecimal(decimal: string, locale: string): string {
  const rounded = new Big(decimal).prec(4);
  const scale =
    rounded.e < 4 ? 0 : Math.min(Math.floor(rounded.e / 3), SCALES.length - 1);
  const figure = rounded.div(1_000 ** scale).toFixed();
  return formatDecimal(figure, locale) + SCALES[scale];
}

function usualPlaces(locale: string, unit: Unit): number {
  const digits = numberFormat(locale, unit).format(0).match(ANY_DIGIT) ?? [];
  return digits.length - 1;
}
