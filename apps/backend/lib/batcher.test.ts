import { expect, test } from "vitest";

import { createBatcher } from "./batcher";

function record() {
  const groups = [];
  const submit = createBatcher({
    sizeOf: (item) => item.length,
    fullSize: 3,
    async run(key, items) {
      groups.push(`${key}:${items}`);
      if (items.includes("!")) throw new Error("faulty");
      return items.map((item) => item.toUpperCase());
    },
  });
  return { groups, submit };
}

test("groups what arrives during a run, by key and up to a size", async () => {
  const { groups, submit } = record();
  const results = await Promise.all([
    ...["a", "b", "cc", "d"].map((item) => submit("x", item)),
    submit("y", "e"),
  ]);
  expect(results).toEqual(["A", "B", "CC", "D", "E"]);
  expect(groups).toEqual(["x:a", "y:e", "x:b,cc", "x:d"]);
});

test("a faulty item fails alone", async () => {
  const { submit } = record();
  const results = await Promise.allSettled(
    ["a", "b", "!", "c"].map((item) => submit("x", item)),
  );
  expect(results.map(({ value }) => value)).toEqual(["A", "B", undefined, "C"]);
});
