import { openTestEngine } from "@minutewell/dev/testing/testEngine";
import { expect, test } from "vitest";

import { closing, openScene } from "../testing/syncScene";

test("tabs share one queue and one status, and the next syncs when the first closes", async () => {
  const { backend, logins, ana: first, ben, write, notes } = await openScene();
  const second = await closing(openTestEngine(backend, logins[0], first));
  first.ports.network.setOnline(false);
  await Promise.all([
    write(first, "One"),
    write(second, "Two"),
    write(first, "Three"),
  ]);

  expect(await second.syncNow()).toBe(false);
  expect(second.status.getState()).toMatchObject({
    problem: "offline",
    unsent: 3,
  });

  await first.close();
  first.ports.network.setOnline(true);
  expect(await second.syncNow()).toBe(true);
  await ben.syncNow();
  expect(await notes(ben)).toEqual(["One", "Two", "Three"]);
});
