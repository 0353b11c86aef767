import { sample } from "@minutewell/dev/testing/sampleWrites";
import { readItemList } from "@minutewell/domain/actionItem/readItemList";
import { readKnownPeople } from "@minutewell/domain/people/knownPeople";
import { expect, test } from "vitest";

import { openCountingDevice } from "../testing/countingDevice";

const times = (length, make) => Array.from({ length }, make).flat();

/** The first of `people` organises, and each item is `[title, creator, owner]`. */
function meetingOf(people, doneAt, ...items) {
  const meeting = sample.meeting(people[0]);
  return [
    meeting,
    ...people.map((each, order) => sample.participant(meeting, each, order)),
    ...items.map(([title, creator, { personId: ownerId }]) =>
      sample.item(meeting, creator, { title, ownerId, status: "done", doneAt }),
    ),
  ];
}

test("a list with few matches reads no more as other meetings pile up", async () => {
  const me = await openCountingDevice();
  const boss = await me.addGuest("Boss");
  const gia = await me.addGuest("Gia");
  await me.add([
    ...meetingOf([me, gia], 1, ["Promised", me, me], ["Organised", gia, gia]),
    ...meetingOf([boss, me, gia], 2, ["Given", me, boss], ["Asked", gia, me]),
    ...meetingOf([gia, me, boss], 3, ["Hosted", me, me], ["Other", boss, gia]),
  ]);
  const addWeeks = (count) =>
    me.add(
      times(count, () =>
        meetingOf([boss, me], 9, ["Mine", boss, me], ["Theirs", boss, boss]),
      ),
    );
  const read = (filter) =>
    me.count(async () => {
      const done = { status: "done", ...filter };
      const items = await readItemList(me.reader, me.personId, done, 10);
      return items.map(({ title }) => title);
    });
  const readLists = async () => [
    await read({ side: "owedToMe" }),
    await read({ side: "owedToMe", otherId: boss.personId }),
    await read({ side: "iOwe", otherId: gia.personId }),
  ];

  await addWeeks(20);
  const lists = await readLists();
  expect(lists.map(({ result }) => result)).toEqual([
    ["Given", "Organised"],
    ["Given"],
    ["Hosted", "Asked", "Promised"],
  ]);
  await addWeeks(100);
  expect(await readLists()).toEqual(lists);
});

test("a picker opens on every member and a fixed number of guests, and searches them all", async () => {
  const me = await openCountingDevice();
  let number = 0;
  const addGuests = () =>
    me.add(times(250, () => sample.guest(me, { name: `Guest ${number++}` })));
  const open = () => me.count(() => readKnownPeople(me.reader, "some"));

  await addGuests();
  const before = await open();
  await addGuests();
  const after = await open();
  expect(after.records).toBe(before.records);
  expect(after.result.map(({ name }) => name)).toEqual(
    expect.arrayContaining(["Ana Ruiz", "Guest 499"]),
  );
  expect(await readKnownPeople(me.reader, "all")).toHaveLength(501);
});
