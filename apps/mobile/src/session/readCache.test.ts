import { sample } from "@minutewell/dev/testing/sampleWrites";
import { openTestDevice } from "@minutewell/dev/testing/testDevice";
import { update } from "@minutewell/domain/change/change";
import { createRecordReader } from "@minutewell/domain/record/recordReader";
import { expect, test, vi } from "vitest";

import { createReadCache } from "./readCache";

async function openCache() {
  const device = await openTestDevice();
  const store = (...writes) => device.edit((editor) => editor.change(writes));
  const meeting = sample.meeting(device);
  const [first, second] = ["One", "Two"].map((title, order) =>
    sample.topic(meeting, { title, order }),
  );
  await store(meeting, first, second);

  const list = vi.fn(device.reader.list);
  const getMany = vi.fn(device.reader.getMany);
  const cache = createReadCache({ ...device.reader, list, getMany });
  device.subscribe(cache.forget);
  const reader = createRecordReader(cache);
  return {
    device,
    list,
    getMany,
    rename: (title) => store(update("agendaTopic", first.id, { title })),
    firstTitle: async () => (await reader.get("agendaTopic", first.id)).title,
    titles: async (query = {}) =>
      (await reader.list("topicsOfMeeting", { key: meeting.id, ...query })).map(
        ({ title }) => title,
      ),
  };
}

test("the store is asked once for a list, and not for the records in it", async () => {
  const { list, getMany, titles, firstTitle } = await openCache();
  await Promise.all([titles(), titles()]);
  expect(await firstTitle()).toBe("One");
  expect(list).toHaveBeenCalledOnce();
  expect(getMany).not.toHaveBeenCalled();

  expect(await titles({ limit: 1 })).toEqual(["One"]);
  expect(await titles({ limit: 1, descending: true })).toEqual(["Two"]);
});

test("an edit shows in the next read", async () => {
  const { rename, titles, firstTitle } = await openCache();
  await titles();
  await rename("Uno");
  expect(await firstTitle()).toBe("Uno");
  expect(await titles()).toEqual(["Uno", "Two"]);
});

test("nothing is kept of a list that an edit overtook", async () => {
  const { device, list, rename, titles, firstTitle } = await openCache();
  list.mockImplementationOnce(async (index, query) => {
    const outdated = await device.reader.list(index, query);
    await rename("Uno");
    return outdated;
  });
  expect(await titles()).toEqual(["One", "Two"]);
  expect(await firstTitle()).toBe("Uno");
  expect(await titles()).toEqual(["Uno", "Two"]);
});

test("a failed read is tried again", async () => {
  const { list, getMany, titles, firstTitle } = await openCache();
  getMany.mockRejectedValueOnce(new Error("Busy"));
  await expect(firstTitle()).rejects.toThrow("Busy");
  expect(await firstTitle()).toBe("One");
  list.mockRejectedValueOnce(new Error("Busy"));
  await expect(titles()).rejects.toThrow("Busy");
  expect(await titles()).toEqual(["One", "Two"]);
});
