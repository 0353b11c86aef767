import Big from "big.js";
import fc from "fast-check";
import { expect, test } from "vitest";

import { anyDecimal } from "../number/testing/anyDecimal";
import { scaleChart } from "./chartScale";

const higher = { yellowTarget: "50", greenTarget: "80", higherIsBetter: true };
const logged = (values) =>
  values.map((value, week) => ({
    id: String(week),
    value: String(value),
    meetingStartAt: week,
  }));

test("every point lies inside the chart, in the band that its chip names", () => {
  fc.assert(
    fc.property(
      anyDecimal,
      anyDecimal,
      fc.array(anyDecimal),
      (yellowTarget, greenTarget, values) => {
        fc.pre(yellowTarget !== greenTarget);
        const higherIsBetter = new Big(greenTarget).gt(yellowTarget);
        const kpi = { yellowTarget, greenTarget, higherIsBetter };
        const { points, yellowY, greenY } = scaleChart(kpi, logged(values));
        const edges = {
          green: [higherIsBetter ? 0 : 1, greenY],
          yellow: [greenY, yellowY],
          red: [yellowY, higherIsBetter ? 1 : 0],
        };
        for (const { y, band } of points) {
          expect(y).toBeGreaterThanOrEqual(
            Math.max(0, Math.min(...edges[band])),
          );
          expect(y).toBeLessThanOrEqual(Math.min(1, Math.max(...edges[band])));
        }
      },
    ),
    {
      examples: [
        ["50", "80", []],
        ["50", "80", ["50", "50"]],
        ["50", "80", Array.from({ length: 260 }, (_, week) => `${week - 60}`)],
      ],
    },
  );
});

test("a value far out goes to the edge and flattens nothing", () => {
  const { points, yellowY, greenY, highest } = scaleChart(
    higher,
    logged([60, 70, 1_000_000, -5_000, 85]),
  );
  expect(points.filter(({ offScale }) => offScale).map(({ y }) => y)).toEqual([
    0, 1,
  ]);
  expect(yellowY - greenY).toBeGreaterThan(0.3);
  expect(highest.value).toBe("1000000");
});

test("values that are all far from the targets keep their shape", () => {
  const { points } = scaleChart(higher, logged([5_000, 6_000, 5_500]));
  expect(points.some(({ offScale }) => offScale)).toBe(false);
});

test("a single value stands in the middle, and a missed week leaves a gap", () => {
  const across = (values) =>
    scaleChart(higher, values).points.map(({ x }) => x);
  expect(across(logged([65]))).toEqual([0.5]);
  expect(
    across(logged([1, 2, 3, 4, 5]).filter(({ value }) => value !== "3")),
  ).toEqual([0, 0.25, 0.75, 1]);
});
