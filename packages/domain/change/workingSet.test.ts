import { createMemoryRecordStores } from "@minutewell/dev/memory/memoryRecordStores";
import { createStoreSource, rowOf } from "@minutewell/sync/store/storeSource";
import fc from "fast-check";
import { expect, it } from "vitest";

import { createWorkingSet } from "./workingSet";

const topic = fc.record({
  id: fc.constantFrom(..."abcdefgh"),
  meetingId: fc.constantFrom("m", "m 2"),
  order: fc.constantFrom(0, 1, 35, 36, 5_000),
  erased: fc.boolean(),
});
const topics = fc.uniqueArray(topic, { selector: ({ id }) => id });
const query = fc.record(
  {
    from: fc.constantFrom(0, 35),
    before: fc.constantFrom(36, 9_000),
    descending: fc.boolean(),
    limit: fc.integer({ min: 1, max: 4 }),
  },
  { requiredKeys: [] },
);

it("lists stored records and unsaved edits as one", async () => {
  await fc.assert(
    fc.asyncProperty(
      topics,
      fc.array(topic),
      query,
      async (stored, edits, bounds) => {
        const store = await createMemoryRecordStores().open("test");
        await store.write(stored.map((each) => rowOf("agendaTopic", each)));
        const records = createWorkingSet(createStoreSource(store));
        const all = new Map(stored.map((each) => [each.id, each]));
        for (const edit of edits) {
          // A read between edits must leave nothing stale behind.
          await records.list("topicsOfMeeting", { key: edit.meetingId });
          if (edit.erased) {
            await records.erase("agendaTopic", edit.id);
            all.delete(edit.id);
          } else {
            await records.put("agendaTopic", edit);
            all.set(edit.id, edit);
          }
        }

        const { from = 0, before = Infinity, descending, limit } = bounds;
        const expected = [...all.values()]
          .filter(
            ({ meetingId, order }) =>
              meetingId === "m" && order >= from && order < before,
          )
          .sort((a, b) => a.order - b.order || a.id.localeCompare(b.id));
        if (descending) expected.reverse();
        expect(
          await records.list("topicsOfMeeting", { key: "m", ...bounds }),
        ).toEqual(expected.slice(0, limit));
      },
    ),
  );
});

it("lists one group without looking at the edits of all others", async () => {
  const store = await createMemoryRecordStores().open("test");
  const records = createWorkingSet(createStoreSource(store));
  const keys = Array.from({ length: 300 }, (_, place) => `m${place}`);
  let looks = 0;
  for (const key of keys) {
    await records.put("agendaTopic", {
      id: key,
      get meetingId() {
        looks++;
        return key;
      },
    });
    expect(await records.list("topicsOfMeeting", { key })).toHaveLength(1);
  }
  expect(looks).toBeLessThan(5 * keys.length);
});
