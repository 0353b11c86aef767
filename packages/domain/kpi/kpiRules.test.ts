import Big from "big.js";
import fc from "fast-check";
import { expect, test } from "vitest";

import { anyDecimal } from "../number/testing/anyDecimal";
import { kpiFormSchema } from "./kpiForm";
import { bandOf } from "./kpiRules";

const higher = { yellowTarget: "50", greenTarget: "80", higherIsBetter: true };

test.each([
  ["49.9999999999", "red"],
  ["50", "yellow"],
  ["79.9999999999", "yellow"],
  ["80.0", "green"],
])("with yellow from 50 and green from 80, %s is %s", (value, band) => {
  expect(bandOf(higher, value)).toBe(band);
});

test("tells apart values that are one float", () => {
  const kpi = { ...higher, greenTarget: "900719925474099301" };
  expect(bandOf(kpi, "900719925474099300")).toBe("yellow");
});

test("lower is better mirrors higher is better", () => {
  const minus = (value) => new Big(value).neg().toFixed();
  fc.assert(
    fc.property(
      anyDecimal,
      anyDecimal,
      anyDecimal,
      (yellowTarget, greenTarget, other) => {
        const kpi = { yellowTarget, greenTarget, higherIsBetter: true };
        const mirrored = {
          yellowTarget: minus(yellowTarget),
          greenTarget: minus(greenTarget),
          higherIsBetter: false,
        };
        for (const value of [yellowTarget, greenTarget, other]) {
          expect(bandOf(mirrored, minus(value))).toBe(bandOf(kpi, value));
        }
      },
    ),
  );
});

function submit(typed) {
  const { data, error } = kpiFormSchema("de-DE").safeParse({
    name: "Replies",
    valueType: "number",
    currency: " eur",
    ...higher,
    ...typed,
  });
  return (
    data ??
    Object.fromEntries(error.issues.map(({ path, message }) => [path, message]))
  );
}

test("the form reads targets as typed, and keeps a currency only for an amount", () => {
  expect(submit({ yellowTarget: "4,5" })).toMatchObject({
    yellowTarget: "4.5",
    currency: null,
  });
  expect(
    submit({ valueType: "amount", yellowTarget: "0", greenTarget: "1.250 €" }),
  ).toMatchObject({
    yellowTarget: "0",
    greenTarget: "1250",
    currency: "EUR",
  });
});

test.each([
  [{ greenTarget: "50,0" }, { greenTarget: "greenNotAboveYellow" }],
  [{ higherIsBetter: false }, { greenTarget: "greenNotBelowYellow" }],
  [{ valueType: "amount", currency: "" }, { currency: "currencyRequired" }],
  [
    { valueType: "percent", yellowTarget: "-1", greenTarget: "120" },
    { yellowTarget: "percentRange", greenTarget: "percentRange" },
  ],
  [
    { name: " ", yellowTarget: "", greenTarget: "many" },
    {
      name: "nameRequired",
      yellowTarget: "numberRequired",
      greenTarget: "notANumber",
    },
  ],
])("the form refuses %j", (typed, errors) => {
  expect(submit(typed)).toEqual(errors);
});
