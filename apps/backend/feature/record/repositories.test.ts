import {
  keyOf,
  sample,
  sampleOfEverything,
} from "@minutewell/dev/testing/sampleWrites";
import { testBackends } from "@minutewell/dev/testing/testBackend";
import {
  createSyncTeam,
  recordsIn,
} from "@minutewell/dev/testing/testSyncClient";
import { selectByIndex } from "@minutewell/domain/record/indexKeys";
import { recordIndexes } from "@minutewell/domain/record/recordIndexes";
import { idsIn } from "@minutewell/domain/record/references";
import { DAY } from "@minutewell/domain/time/duration";
import { fromWireRecord } from "@minutewell/protocol/sync/wireRecords";
import { beforeAll, describe, expect, test } from "vitest";

describe.each(testBackends)("on $name", ({ open }) => {
  let database;
  let ana;
  let written;
  let held;
  beforeAll(async () => {
    const backend = await open();
    ({ database } = backend.ports);
    [ana] = await createSyncTeam(backend, ["Ana"]);
    const made = sampleOfEverything(ana);
    const more = [3, 1, 10, 1].flatMap((order) => {
      const date = `2027-03-${10 + order}`;
      return [
        sample.topic(made.meeting, { order, title: "“Zürich” \\ ' \" 🎉" }),
        sample.note(made.meeting, ana, { createdAt: order }),
        sample.item(made.meeting, ana, { dueDate: date }),
        sample.item(made.meeting, ana, { status: "done", doneAt: order }),
        sample.meeting(ana, {
          seriesId: made.series.id,
          slot: date,
          startAt: order * DAY,
        }),
      ];
    });
    written = recordsIn(
      await ana.push(ana.change([...Object.values(made), ...more])),
    );
    held = await ana.pull();

    const [eve] = await createSyncTeam(backend, ["Eve"]);
    await eve.write(
      { ...sample.meeting(eve), id: made.meeting.id },
      sample.topic(made.meeting),
    );
    return backend.close;
  });

  test("gives back every entity as it was written, whatever ids another company uses", async () => {
    for (const [key, record] of written) {
      const [entity, id] = key.split("/");
      expect(held.get(key)).toEqual(record);
      expect(
        await database.records.matching(ana.companyId, entity, "id", [id, id]),
      ).toEqual([fromWireRecord(entity, record)]);
    }
  });

  test.each(Object.entries(recordIndexes))(
    "answers %s as a device does",
    async (name, { entity, by, sort }) => {
      const all = [...held].flatMap(([key, record]) =>
        key === keyOf({ entity, ...record })
          ? fromWireRecord(entity, record)
          : [],
      );
      const keys = by
        ? new Set(all.flatMap((record) => idsIn(record, by)))
        : [undefined];
      for (const key of keys) {
        const queries = [{}, { descending: true, limit: 2 }];
        for (const after of selectByIndex(name, { key }, all)) {
          const bound = after[sort] ?? undefined;
          queries.push(
            { after },
            { after, descending: true },
            { from: bound },
            { before: bound },
          );
        }
        for (const query of queries.map((rest) => ({ key, ...rest }))) {
          expect(
            await database.records.list(ana.companyId, name, query),
          ).toEqual(selectByIndex(name, query, all));
        }
      }
    },
  );

  test.each([
    { rows: 7, weight: 10_000, pages: 5 },
    { rows: 34, weight: 10_000, pages: 1 },
    { rows: 1_000, weight: 60, pages: 3 },
  ])(
    "pages of $rows rows or $weight characters hold each record once",
    async ({ pages, ...size }) => {
      const ids = [];
      for (let cursor = { since: 0 }; cursor;) {
        const page = await database.feed.page(ana, cursor, size);
        const records = JSON.parse(
          `[${Object.values(page.recordsJson).filter(Boolean)}]`,
        );
        ids.push(records.map(({ id }) => id));
        cursor = page.next;
      }
      expect(ids).toHaveLength(pages);
      expect(ids.flat().sort()).toEqual(
        [...held.values()].map(({ id }) => id).sort(),
      );
      expect(await database.feed.count(ana)).toBe(held.size);
    },
  );
});
