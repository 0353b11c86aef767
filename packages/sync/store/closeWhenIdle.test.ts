import { expect, test } from "vitest";

import { closeWhenIdle } from "./closeWhenIdle";

test("the database closes after the reads under way, and sees no later one", async () => {
  const calls = [];
  const store = closeWhenIdle({
    async get() {
      await new Promise(setImmediate);
      calls.push("get");
    },
    close: async () => calls.push("close"),
  });
  const underWay = [store.get([]), store.close()];

  await expect(store.get([])).rejects.toThrow("closed");
  await Promise.all(underWay);
  expect(calls).toEqual(["get", "close"]);
});
