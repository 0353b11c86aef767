import Big from "big.js";

import { decimalSchema } from "../record/fieldSchemas";
import type { RuleCode } from "../ruleError";
import { cleanLine } from "../text/cleanText";
import {
  ANY_DIGIT,
  currencySigns,
  marksOf,
  withoutDirectionMarks,
} from "./notation";

export type Reading = { value: string } | { problem: RuleCode };

const LONGEST_INPUT = 100;
const FULL_WIDTH = /[\uff01-\uff5e\uffe0-\uffe6]/g;
const CURRENCY_SIGN = /[A-Z]{0,2}\p{Sc}/u;
const OTHER_CURRENCY = /\p{Sc}|[A-Z]{2}/u;
const ONE_FIGURE = /^\D*\d[\d.,٫ ]*\D*$/;
const SIGNED = /^(?:\+?([^()-]*)|-([^()-]*)|([^()-]*\d) ?-|\(([^()-]*)\))$/;
const SCALED = /^([\d., ]*\d[.,]?) ?([kKM])?$/;
// In threes, or in India's twos before the last three, with one kind of mark.
const GROUPED =
  /^(?:\d*|[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*|[1-9]\d?(?:,\d\d)+,\d{3})$/;
const EXPONENTS: Record<string, number> = { k: 3, K: 3, M: 6 };

// Unicode keeps each script's digits in a row, from zero to nine.
function westernDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let first = code;
  while (String.fromCodePoint(first - 1).match(ANY_DIGIT)) first -= 1;
  return String((code - first) % 10);
}

function plainSigns(text: string): string {
  return cleanLine(withoutDirectionMarks(text))
    .replace(FULL_WIDTH, (sign) => sign.normalize("NFKC"))
    .replace(ANY_DIGIT, westernDigit)
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/['’٬]/g, " ");
}

function withoutCurrency(text: string, signs: string[]): string {
  for (const sign of signs.map(plainSigns)) {
    const at = text.toLowerCase().indexOf(sign.toLowerCase());
    if (at >= 0) return text.slice(0, at) + text.slice(at + sign.length);
  }
  return text;
}

/** Which of the marks in a figure comes before its fraction; null if nobody can tell. */
function fractionStart(figure: string, locale: string): number | null {
  const at = figure.search(/[.,]\d*$/);
  const mark = figure.charAt(at);
  if (at < 0 || figure.indexOf(mark) < at) return figure.length;
  if (!/^[1-9]\d{0,2}[.,]\d{3}$/.test(figure)) return at;

  // Austria and Switzerland write money with other marks than numbers.
  for (const style of ["decimal", "currency"] as const) {
    const { group, decimal } = marksOf(locale, { style, currency: "EUR" });
    if (mark === group) return figure.length;
    if (mark === decimal) return at;
  }
  return null;
}

/**
 * Reads a number as people type or paste it: `4,5`, `1.250,50`, `$1,200`,
 * `85 %`, `(300)`, `48k`. The locale settles only what could be read two ways.
 * Where a currency is given, the sign of another is refused.
 */
export function readDecimal(
  typed: string,
  locale: string,
  currency: string | null = null,
): Reading {
  if (typed.trim().length > LONGEST_INPUT) return { problem: "numberTooLong" };
  // Two cells of a spreadsheet are not one number in groups.
  if (/[\t\n\r]/.test(typed.trim())) return { problem: "notANumber" };
  const plain = plainSigns(typed);
  if (!plain) return { problem: "numberRequired" };
  if (!ONE_FIGURE.test(plain)) return { problem: "notANumber" };

  const bare = currency
    ? withoutCurrency(plain, currencySigns(currency, locale))
    : plain.replace(CURRENCY_SIGN, "").replace(/[%٪]/, "");
  if (currency && OTHER_CURRENCY.test(bare))
    return { problem: "otherCurrency" };

  const [, positive, ...negative] = SIGNED.exec(bare.trim()) ?? [];
  const unsigned = (positive ?? negative.join("")).trim();
  const [, figure, scale = ""] = SCALED.exec(unsigned.replace("٫", ".")) ?? [];
  if (!figure) return { problem: "notANumber" };

  const arabicMark = unsigned.indexOf("٫");
  const at = arabicMark < 0 ? fractionStart(figure, locale) : arabicMark;
  if (at === null) return { problem: "numberAmbiguous" };
  const [whole, fraction] = [figure.slice(0, at), figure.slice(at + 1)];
  if (!GROUPED.test(whole) || /\D/.test(fraction)) {
    return { problem: "notANumber" };
  }

  const size = new Big(
    `0${whole.replace(/\D/g, "")}.${fraction}0e${EXPONENTS[scale] ?? 0}`,
  );
  const value = (positive === undefined ? size.neg() : size).toFixed();
  return decimalSchema.safeParse(value).success
    ? { value }
    : { problem: "numberTooLong" };
}
