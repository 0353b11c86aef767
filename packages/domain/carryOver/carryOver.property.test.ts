import fc from "fast-check";
import { expect, test } from "vitest";

import type { ActionItem } from "../actionItem/actionItemSchema";
import { update } from "../change/change";
import {
  ana,
  at,
  goOffline,
  openTestSeries,
} from "../series/testing/testSeries";
import { createTestStore, type TestStore } from "../series/testing/testStore";
import { addDays } from "../time/calendarDate";

type TestSeries = Awaited<ReturnType<typeof openTestSeries>>;
type Step = { action: string; target: number; day: number };

const IN_PLACE = [
  "addItem",
  "addItem",
  "advance",
  "advance",
  "advance",
  "complete",
];
const ALL = [...IN_PLACE, "move", "delete", "reopen"];

function stepsOf(actions: string[]) {
  const step = fc.record({
    action: fc.constantFrom(...actions),
    target: fc.nat(59),
    day: fc.nat(35),
  });
  return fc.array(step, { minLength: 8, maxLength: 30, size: "max" });
}

async function play(
  series: TestSeries,
  itemIds: string[],
  { action, target, day }: Step,
) {
  const meetings = await series.meetings();
  const meeting = meetings[target % meetings.length];
  const item = await series.reader.get(
    "actionItem",
    itemIds[target % itemIds.length] ?? "",
  );
  if (action === "complete" && item?.status === "open")
    await series.complete(item.id);
  if (action === "reopen" && item?.status === "done")
    await series.reopen(item.id);
  if (!meeting) return;
  const { id, status } = meeting;
  if (action === "addItem") itemIds.push(await series.addItem(id, "Item"));
  if (action === "advance" && status === "scheduled") await series.start(id);
  if (action === "advance" && status === "live") await series.end(id);
  if (action === "delete") await series.remove(id);
  if (action === "move") {
    await series.change(
      update("meeting", id, at(`${addDays("2027-02-01", day)}T10:00`)),
    );
  }
}

async function placesIn({ reader }: TestStore, itemIds: string[]) {
  const items = await reader.getMany("actionItem", itemIds);
  return [...items.values()].map(({ meetingId, meetingIds }) => ({
    meetingId,
    meetingIds,
  }));
}

test("in any order of events an item is in one place, keeps its origin and stays in the minutes", async () => {
  await fc.assert(
    fc.asyncProperty(stepsOf(ALL), async (steps) => {
      const series = await openTestSeries();
      const { reader } = series;
      const itemIds: string[] = [];
      let earlier = new Map<string, ActionItem>();

      for (const step of steps) {
        await play(series, itemIds, step);
        const items = await reader.getMany("actionItem", itemIds);
        const meetings = await reader.list("meetingsOfSeries", {
          key: series.seriesId,
        });
        const listed = await Promise.all(
          meetings.map(async ({ id }) => ({
            id,
            items: await reader.list("itemsOfMeeting", { key: id }),
          })),
        );
        expect(items.size).toBe(itemIds.length);

        for (const item of items.values()) {
          const before = earlier.get(item.id) ?? item;
          const listedIn = listed.flatMap(({ id, items }) =>
            items.some((one) => one.id === item.id) ? id : [],
          );
          expect(item.originMeetingId).toBe(before.originMeetingId);
          const heldIn = meetings.flatMap(({ id, status }) =>
            status !== "scheduled" && before.meetingIds.includes(id) ? id : [],
          );
          expect(listedIn).toEqual(
            expect.arrayContaining([
              item.originMeetingId,
              ...heldIn,
              item.meetingId,
            ]),
          );
          if (item.status === "done") {
            expect(item.meetingId).toBe(before.meetingId);
            continue;
          }

          const place = await reader.require("meeting", item.meetingId);
          if (place.status !== "ended" && !place.deleted) continue;
          const couldTakeIt = meetings.filter(
            ({ status, deleted, startAt }) =>
              status !== "ended" && !deleted && startAt > place.startAt,
          );
          expect(couldTakeIt).toEqual([]);
        }
        earlier = items;
      }
    }),
  );
});

test("weeks of meetings held offline take the same routes when they arrive in one push", async () => {
  await fc.assert(
    fc.asyncProperty(stepsOf(IN_PLACE), async (steps) => {
      const server = await openTestSeries();
      const device = goOffline(server);
      const itemIds: string[] = [];
      for (const step of steps) await play(device, itemIds, step);

      await server.receive(device.changes);

      expect(await placesIn(server, itemIds)).toEqual(
        await placesIn(device, itemIds),
      );
    }),
  );
});

test("an upload moves no item, however it is sliced", async () => {
  await fc.assert(
    fc.asyncProperty(
      stepsOf(ALL),
      fc.integer({ min: 1, max: 40 }),
      async (steps, size) => {
        const device = await openTestSeries();
        const itemIds: string[] = [];
        for (const step of steps) await play(device, itemIds, step);

        const server = createTestStore(ana, device.now());
        const upload = device.asUpload();
        while (upload.length > 0) await server.receive(upload.splice(0, size));

        expect(await placesIn(server, itemIds)).toEqual(
          await placesIn(device, itemIds),
        );
      },
    ),
  );
});
