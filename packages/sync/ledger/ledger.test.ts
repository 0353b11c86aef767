import { beforeEach, expect, test, vi } from "vitest";

import { closing, openScene } from "../testing/syncScene";

const full = new Error("The disk is full");

beforeEach(() => void vi.spyOn(console, "error").mockReturnValue());

test("a change survives the app being killed between the queue and the store", async () => {
  const { ana, ben, write, notes } = await openScene();
  const { keyValues, recordStores, network } = ana.ports;
  network.setOnline(false);
  // A killed app neither stores the edit nor takes it off the queue.
  vi.spyOn(await recordStores.open("local"), "write").mockRejectedValue(full);
  vi.spyOn(keyValues, "multiRemove").mockRejectedValue(full);
  await write(ana, "Last words").catch(() => {});
  await ana.close();
  vi.restoreAllMocks();

  const restarted = await closing(ana.restart());
  expect(await notes(restarted)).toEqual(["Last words"]);

  network.setOnline(true);
  await restarted.syncNow();
  await ben.syncNow();
  expect(await notes(ben)).toEqual(["Last words"]);
  expect(await keyValues.getAllKeys()).toEqual([]);
});

test.each(["queue", "store"])(
  "an edit that finds the %s full fails whole, and is not sent later",
  async (place) => {
    const { ana, ben, write, notes } = await openScene();
    const { keyValues, recordStores } = ana.ports;
    const failing =
      place === "queue"
        ? vi.spyOn(keyValues, "multiSet")
        : vi.spyOn(await recordStores.open("local"), "write");
    failing.mockRejectedValue(full);
    await expect(write(ana, "Launch May")).rejects.toBe(full);
    expect(await notes(ana)).toEqual([]);

    failing.mockRestore();
    await write(ana, "Launch May");
    await (await closing(ana.restart())).syncNow();
    await ben.syncNow();
    expect(await notes(ben)).toEqual(["Launch May"]);
  },
);

test("what arrives while storage is full is fetched again unaided", async () => {
  const { ana, ben, write, notes } = await openScene();
  const store = await ben.ports.recordStores.open("local");
  const failing = vi.spyOn(store, "write").mockRejectedValue(full);
  await write(ana, "Launch May");
  await ben.until(({ problem }) => problem === "cannotStore");

  failing.mockRestore();
  await ben.until(({ problem }) => problem === null);
  expect(await notes(ben)).toEqual(["Launch May"]);
});
