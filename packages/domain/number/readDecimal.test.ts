import fc from "fast-check";
import { expect, test } from "vitest";

import { decimalSchema } from "../record/fieldSchemas";
import { readDecimal } from "./readDecimal";

test.each([
  ["4,5", "4.5"],
  ["4.5", "4.5"],
  ["1,250.50", "1250.5"],
  ["1.250,50", "1250.5"],
  ["1\u202f250,5", "1250.5"],
  ["1’250.5", "1250.5"],
  ["1,250,000", "1250000"],
  ["1.250.000", "1250000"],
  ["12,34,567.8", "1234567.8"],
  ["0,125", "0.125"],
  ["1234.567", "1234.567"],
  [",5", "0.5"],
  ["5.", "5"],
  ["007", "7"],
  ["-0.0", "0"],
  ["+3", "3"],
  ["−3", "-3"],
  ["– 3", "-3"],
  ["3-", "-3"],
  ["($1,200.00)", "-1200"],
  ["-$5", "-5"],
  ["$-5", "-5"],
  ["R$ 12,50", "12.5"],
  ["12,50 €", "12.5"],
  ["85 %", "85"],
  ["%85", "85"],
  ["48k", "48000"],
  ["$1.25M", "1250000"],
  [" \u200e42\u200b\r\n", "42"],
  ["－１２．５％", "-12.5"],
  ["١٬٢٥٠٫٥", "1250.5"],
  ["١٫٢٥٠", "1.25"],
  ["१२३", "123"],
  ["999999999999999999.9999999999", "999999999999999999.9999999999"],
])("%j is %s in any locale", (typed, value) => {
  for (const locale of ["en-US", "de-DE", "fr-FR"]) {
    expect(readDecimal(typed, locale)).toEqual({ value });
  }
});

test.each([
  ["1,250", "en-US", { value: "1250" }],
  ["$1,200", "en-US", { value: "1200" }],
  ["1.250", "en-US", { value: "1.25" }],
  ["1,250", "de-DE", { value: "1.25" }],
  ["1.250", "de-DE", { value: "1250" }],
  ["1,250", "fr-FR", { value: "1.25" }],
  ["1.250", "fr-FR", { problem: "numberAmbiguous" }],
])("the locale settles %j in %s", (typed, locale, reading) => {
  expect(readDecimal(typed, locale)).toEqual(reading);
});

test.each([
  ..."abc - . % $ () n/a NaN 12abc 1e3 0x10 1/2 10² 4-5 --4 -(4)".split(" "),
  ..."1,2,3 1.2.3 1,25.5 1,,250 8.2.2027 85%5 1$200 5m".split(" "),
  "4 5",
  "12\t345",
])("%j is not a number", (typed) => {
  expect(readDecimal(typed, "en-US")).toEqual({ problem: "notANumber" });
});

test.each([
  [" ", "numberRequired"],
  ["1".repeat(19), "numberTooLong"],
  ["0.12345678901", "numberTooLong"],
  ["1".repeat(1_000), "numberTooLong"],
])("blank is not zero, and no digit is dropped (%#)", (typed, problem) => {
  expect(readDecimal(typed, "en-US")).toEqual({ problem });
});

test.each([
  ["usd 1200", "USD", { value: "1200" }],
  ["US$5", "USD", { value: "5" }],
  ["$5", "SGD", { value: "5" }],
  ["12 zł", "PLN", { value: "12" }],
  ["€5", "USD", { problem: "otherCurrency" }],
  ["CA$5", "USD", { problem: "otherCurrency" }],
  ["5 EUR", "USD", { problem: "otherCurrency" }],
])("%j as an amount in %s", (typed, currency, reading) => {
  expect(readDecimal(typed, "en-US", currency)).toEqual(reading);
});

test("whatever is accepted can be stored, and has the digits that were typed", () => {
  const significant = (text) => text.replace(/\D/g, "").replace(/^0+|0+$/g, "");
  fc.assert(
    fc.property(fc.stringMatching(/^[-+($]?[\d., ]{1,9}[%)k]?$/), (typed) => {
      const { value } = readDecimal(typed, "en-US");
      if (value === undefined) return;
      expect(decimalSchema.parse(value)).toBe(value);
      expect(significant(value)).toBe(significant(typed));
    }),
    { numRuns: 1_000 },
  );
});
