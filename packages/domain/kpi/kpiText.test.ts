import fc from "fast-check";
import { expect, test } from "vitest";

import { anyDecimal } from "../number/testing/anyDecimal";
import { formatKpiChange, formatKpiValue, readKpiValue } from "./kpiText";

const number = { valueType: "number", currency: null };
const percent = { valueType: "percent", currency: null };
const amount = (currency) => ({ valueType: "amount", currency });

test.each([
  [number, "-1250.5", "en-US", "-1,250.5"],
  [number, "4.5", "de-DE", "4,5"],
  [number, "1234567", "en-IN", "12,34,567"],
  [number, "1250.5", "ar-EG", "١٬٢٥٠٫٥"],
  [
    number,
    "123456789012345678.0123456789",
    "en-US",
    "123,456,789,012,345,678.0123456789",
  ],
  [amount("USD"), "41500", "en-US", "$41,500"],
  [amount("USD"), "-0.5", "en-US", "-$0.50"],
  [amount("USD"), "0.0125", "en-US", "$0.0125"],
  [amount("EUR"), "1250.5", "de-DE", "1.250,50\u00a0€"],
  [amount("JPY"), "10.5", "en-US", "¥10.5"],
  [percent, "100", "en-US", "100%"],
  [percent, "99.95", "de-DE", "99,95\u00a0%"],
])("writes %j %s in %s as %s", (kpi, value, locale, text) => {
  expect(formatKpiValue(kpi, value, locale)).toBe(text);
});

test("a change is exact, and signed", () => {
  expect(formatKpiChange(number, "0.1", "0.3", "en-US")).toBe("+0.2");
  expect(formatKpiChange(amount("USD"), "50", "-5", "en-US")).toBe("-$55");
  expect(formatKpiChange(percent, "71", "85", "en-US")).toBe("+14");
  expect(formatKpiChange(number, "4", "4.0", "en-US")).toBeNull();
});

const locales =
  "en-US en-IN en-ZA de-DE de-AT de-CH fr-FR fr-CH fr-CA es-ES pt-BR pt-PT nl-NL sv-SE da-DK pl-PL tr-TR ja-JP he-IL ar-EG fa-IR bn-BD";
const currencies = "USD EUR CHF JPY DKK CAD KWD EGP INR";

test.each(locales.split(" "))(
  "saving a shown value unchanged keeps it in %s",
  (locale) => {
    const units = [number, ...currencies.split(" ").map(amount)];
    const thousandths = fc.nat(100_000).map((count) => String(count / 1_000));
    const logged = fc.oneof(
      fc.tuple(fc.constantFrom(...units), anyDecimal),
      fc.tuple(fc.constantFrom(...units), fc.nat(999_999).map(String)),
      fc.tuple(fc.constantFrom(percent, ...units), thousandths),
    );
    fc.assert(
      fc.property(logged, ([kpi, value]) => {
        const shown = formatKpiValue(kpi, value, locale);
        expect(readKpiValue(kpi, shown, locale), shown).toEqual({ value });
      }),
    );
  },
);
