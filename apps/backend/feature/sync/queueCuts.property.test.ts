import { createMemoryDatabase } from "@minutewell/dev/memory/server/memoryDatabase";
import { createMemoryTables } from "@minutewell/dev/memory/server/memoryTables";
import { sample } from "@minutewell/dev/testing/sampleWrites";
import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { setItemDone } from "@minutewell/domain/actionItem/itemCommands";
import { addTopics } from "@minutewell/domain/agenda/agendaCommands";
import { editMeeting } from "@minutewell/domain/meeting/meetingCommands";
import { deleteFollowing } from "@minutewell/domain/series/deleteFollowing";
import { editFollowing } from "@minutewell/domain/series/editFollowing";
import { generateOccurrences } from "@minutewell/domain/series/generateOccurrences";
import { repeatEvery } from "@minutewell/domain/series/repeat";
import { repeatMeeting } from "@minutewell/domain/series/repeatMeeting";
import { DAY, HOUR, MINUTE } from "@minutewell/domain/time/duration";
import { endMeeting } from "@minutewell/domain/timer/endMeeting";
import { startMeeting } from "@minutewell/domain/timer/startMeeting";
import { pushEndpoint } from "@minutewell/protocol/sync/syncEndpoints";
import { openScene } from "@minutewell/sync/testing/syncScene";
import fc from "fast-check";
import { expect, test } from "vitest";

import { readStored } from "./testing/expectedSight";

const laterBy = ({ startAt, endAt }, shift) => ({
  times: { startAt: startAt + shift, endAt: endAt + shift },
});
const following = (me, { id }, edit, repeat) =>
  editFollowing(me, id, () => editMeeting(me, id, edit), repeat);

const seriesEdits = {
  nextDay: (me, from) => following(me, from, laterBy(from, DAY)),
  laterHour: (me, from) => following(me, from, laterBy(from, HOUR)),
  rename: (me, from) => following(me, from, { title: "Board" }),
  fortnightly: (me, from) =>
    following(me, from, {}, repeatEvery("fortnightly")),
  makeLast: (me, from) => following(me, from, {}, null),
};

const meetingEdits = {
  note: (me, meeting) => me.change([sample.note(meeting, me)]),
  topic: (me, { id }) =>
    addTopics(me, id, [{ title: "Budget", plannedMinutes: 5 }]),
  item: (me, meeting) =>
    me.change([sample.item(meeting, me, { createdAt: me.now })]),
  async complete(me) {
    const [item] = await me.list("openItems");
    if (item) await setItemDone(me, item.id, me.now);
  },
  start: (me, { id }) => startMeeting(me, id),
  hold: (me, { id }) => startMeeting(me, id).then(() => endMeeting(me, id)),
  postpone: (me, meeting) =>
    editMeeting(me, meeting.id, laterBy(meeting, 9 * DAY)),
};

const edits = {
  ...seriesEdits,
  ...meetingEdits,
  deleteFollowing: (me, { id }) => deleteFollowing(me, id),
};

/**
 * Ana's Mondays exist for weeks 0 to 4. Ben, offline for a fortnight, generates
 * weeks 5 and 6 and makes his edits, while hers reach the server.
 */
async function queueBehind(anasEdit, bensEdits) {
  const tables = createMemoryTables();
  const openServer = () =>
    openMemoryBackend({ database: createMemoryDatabase(tables) });
  const { logins, ana, ben, meetingId } = await openScene(openServer());
  const key = await ana.edit((me) =>
    repeatMeeting(me, meetingId, repeatEvery("weekly"), "UTC"),
  );
  function play(device, [kind, week]) {
    device.ports.clock.advance(MINUTE);
    return device.edit(async (me) => {
      const weeks = await me.list("meetingsOfSeries", { key });
      await edits[kind](me, weeks[week % weeks.length]);
    });
  }
  await ana.syncNow();
  await ben.syncNow();

  ben.ports.network.setOnline(false);
  ben.ports.clock.advance(13 * DAY);
  await ben.edit((me) => generateOccurrences(me, key));
  for (const edit of bensEdits) await play(ben, edit);
  await play(ana, anasEdit);
  await ana.syncNow();

  let queue;
  ben.ports.network.intercept(async (request) => {
    if (request.method === "POST") queue = (await request.json()).changes;
    throw new TypeError("Lost on the way");
  });
  ben.ports.network.setOnline(true);
  await ben.syncNow();
  await Promise.all([ana.close(), ben.close()]);
  const rewind = tables.backUp();

  return async function sendInRequestsOf(size) {
    rewind();
    const server = openServer();
    server.clock.advance(13 * DAY + HOUR);
    const { token, company } = logins[1];
    const results = [];
    for (let from = 0; from < queue.length; from += size) {
      const body = { changes: queue.slice(from, from + size) };
      const reply = await server.client(token).call(pushEndpoint, { body });
      results.push(
        ...reply.results.map(({ code, outcome }) => code ?? outcome),
      );
    }
    const stored = await readStored(server.ports.database, company.id);
    await server.close();
    const records = [...stored.keys()]
      .sort()
      .map((name) => ({ ...stored.get(name), updatedAt: 0 }));
    return { results, records };
  };
}

test.each([
  ["he generated", "nextDay", 5],
  ["he generated past the series' new end", "deleteFollowing", 5],
  ["the server had already", "fortnightly", 1],
])(
  "a change of schedule keeps the note on its way to an occurrence that %s",
  async (_, anasEdit, week) => {
    const send = await queueBehind([anasEdit, 0], [["note", week]]);
    const { results, records } = await send(1);

    expect(new Set(results)).toEqual(new Set(["applied"]));
    const { meetingId } = records.find(({ body }) => body);
    expect(records.find(({ id }) => id === meetingId)).toMatchObject({
      cancelled: true,
      deleted: false,
    });
  },
);

test("a queue has the same result however it is cut into requests", async () => {
  const editAmong = (some) =>
    fc.tuple(fc.constantFrom(...Object.keys(some)), fc.nat(6));
  await fc.assert(
    fc.asyncProperty(
      editAmong(seriesEdits),
      fc.array(
        fc.oneof(
          { weight: 7, arbitrary: editAmong(meetingEdits) },
          editAmong(seriesEdits),
        ),
        { minLength: 6, maxLength: 14 },
      ),
      fc.integer({ min: 2, max: 9 }),
      async (anasEdit, bensEdits, size) => {
        const send = await queueBehind(anasEdit, bensEdits);
        const whole = await send(Infinity);

        expect(new Set(whole.results)).toEqual(new Set(["applied"]));
        expect(await send(size)).toEqual(whole);
        expect(await send(1)).toEqual(whole);
      },
    ),
    { numRuns: 20 },
  );
});
