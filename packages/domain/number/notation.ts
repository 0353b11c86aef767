export const ANY_DIGIT = /\p{Nd}/gu;

const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

const formats = new Map<string, Intl.NumberFormat>();

/** Making a format costs far more than using one, above all on phones. */
export function numberFormat(
  locale: string,
  options: Intl.NumberFormatOptions = {},
): Intl.NumberFormat {
  const key = locale + JSON.stringify(options);
  const format = formats.get(key) ?? new Intl.NumberFormat(locale, options);
  formats.set(key, format);
  return format;
}

/** What a locale puts between thousands, and before the fraction. */
export function marksOf(
  locale: string,
  options?: Intl.NumberFormatOptions,
): { group?: string; decimal?: string } {
  const [, group, decimal] = numberFormat(locale, options)
    .format(10_000.5)
    .split(/\p{Nd}+/u);
  return { group, decimal };
}

export function withoutDirectionMarks(text: string): string {
  return text.replace(DIRECTION_MARKS, "");
}

/** The ways in which a currency is written, here and in English, longest first. */
export function currencySigns(currency: string, locale: string): string[] {
  const signs = [locale, "en", "en-GB"].flatMap((language) =>
    (["symbol", "narrowSymbol"] as const).map((currencyDisplay) =>
      numberFormat(language, {
        style: "currency",
        currency,
        currencyDisplay,
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      }).format(1),
    ),
  );
  return [currency, ...signs]
    .map((sign) => withoutDirectionMarks(sign).replace(ANY_DIGIT, "").trim())
    .sort((one, other) => other.length - one.length);
}
