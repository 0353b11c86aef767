import { keyOf, sample } from "@minutewell/dev/testing/sampleWrites";
import { testBackends } from "@minutewell/dev/testing/testBackend";
import { recordsIn } from "@minutewell/dev/testing/testSyncClient";
import { update } from "@minutewell/domain/change/change";
import { removeMemberEndpoint } from "@minutewell/protocol/account/departureEndpoints";
import { signOutEndpoint } from "@minutewell/protocol/account/signInEndpoints";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";

import { meet, startAnotherProcess } from "./testing/meetingScene";

describe.each(testBackends)("on $name", ({ open }) => {
  let backend;
  let ana;
  let ben;
  let cleo;
  let meeting;
  let invitation;
  beforeAll(async () => {
    backend = await open();
    return backend.close;
  });
  beforeEach(async () => {
    ({ ana, ben, cleo, meeting, invitation } = await meet(backend));
  });

  /** A database that passes on no signal. Each of `reconnections` says that it listens again. */
  const deafened = (reconnections) => ({
    ...backend.ports.database,
    async listen(_channel, _onSignal, onListening) {
      reconnections.push(onListening);
      return { unlisten() {} };
    },
  });

  /** Reads events, which must leave no gap, until all the writes have come. */
  async function receive(stream, writes) {
    const awaited = new Set(writes.map(keyOf));
    for (let { stamp } = stream.first; awaited.size > 0;) {
      const event = await stream.next();
      expect(event.previous).toBe(stamp);
      stamp = event.stamp;
      for (const key of recordsIn(event).keys()) awaited.delete(key);
    }
  }

  test("a user's 21st stream closes their first", async () => {
    const streams = [];
    while (streams.length < 21) streams.push(await ana.listen());
    await ana.write(sample.topic(meeting));
    const events = await Promise.all(streams.map(({ next }) => next()));
    expect(events.map(Boolean)).toEqual([false, ...Array(20).fill(true)]);
  });

  test("sends what a pull would, and removals too", async () => {
    const stream = await ben.listen();
    const note = sample.note(meeting, ana);
    await ana.write(note);
    expect((await stream.next()).records).toEqual({
      noteBlock: [await ben.get("noteBlock", note.id)],
    });

    await ana.write(update("participant", invitation.id, { removed: true }));
    const { records, removals } = await stream.next();
    expect(records).toEqual({});
    expect(removals.map(keyOf).sort()).toEqual(
      [meeting, note, invitation].map(keyOf),
    );
  });

  test("neither a stream nor a pull misses a write while two processes race", async () => {
    const elsewhere = startAnotherProcess(backend)(ben);
    const streams = [await ana.listen(), await elsewhere.listen()];
    const notes = [];
    await Promise.all(
      [ana, elsewhere, ana, elsewhere].map(async (writer, place) => {
        for (let count = 0; count < 25; count++) {
          const note = sample.note(meeting, writer);
          notes.push(note);
          backend.clock.advance(count % 4);
          await writer.write(note);
          if (place === 0) await ben.pull();
        }
      }),
    );
    for (const stream of streams) await receive(stream, notes);
    expect([...(await ben.pull()).keys()]).toEqual(
      expect.arrayContaining(notes.map(keyOf)),
    );
  });

  test("of what another process stored, each stream gets only its user's share", async () => {
    const reconnections = [];
    const elsewhere = startAnotherProcess(backend, deafened(reconnections));
    const users = [ana, ben, cleo];
    const streams = [];
    for (const user of users) streams.push(await elsewhere(user).listen());
    const [shared, own] = [sample.note(meeting, ana), sample.meeting(ben)];
    const last = sample.meeting(cleo);
    const heard = async (stream) => [...recordsIn(await stream.next()).keys()];

    await ana.write(shared);
    await ben.write(own);
    for (const reconnect of reconnections) reconnect();
    expect(await heard(streams[0])).toEqual([keyOf(shared)]);
    expect((await heard(streams[1])).sort()).toEqual([own, shared].map(keyOf));

    await cleo.write(last);
    for (const reconnect of reconnections) reconnect();
    expect(await heard(streams[2])).toEqual([keyOf(last)]);
  });

  test("a process honours a removal that another made", async () => {
    await ben.write(sample.note(meeting, ben));
    await startAnotherProcess(backend)(ana).write(
      update("participant", invitation.id, { removed: true }),
    );
    expect(await ben.attempt([sample.note(meeting, ben)])).toBe("recordGone");
  });

  test.each(["the next write", "listening again"])(
    "a lost signal is made up for by %s",
    async (cure) => {
      const reconnections = [];
      const deaf = startAnotherProcess(backend, deafened(reconnections))(ben);
      const stream = await deaf.listen();
      const missed = sample.note(meeting, ana);
      await ana.write(missed);

      if (cure === "the next write")
        await deaf.write(sample.note(meeting, ben));
      else for (const reconnect of reconnections) reconnect();
      await receive(stream, [missed]);
    },
  );

  test("a large step is announced as a gap, to be pulled", async () => {
    const streams = [
      await ben.listen(),
      await startAnotherProcess(backend)(ben).listen(),
    ];
    const body = "x".repeat(60_000);
    await ana.write(
      ...Array.from({ length: 30 }, () => sample.note(meeting, ana, { body })),
    );
    for (const { first, next } of streams) {
      const { records, previous } = await next();
      expect(records).toEqual({});
      expect(previous).toBeGreaterThan(first.stamp);
    }
  });

  test("closes on every process once its token is revoked", async () => {
    const anaStream = await ana.listen();
    const benStream = await startAnotherProcess(backend)(ben).listen();
    await ana.api.call(removeMemberEndpoint, { params: ben });
    await ana.write(sample.note(meeting, ana));
    for (let event = benStream.first; event; event = await benStream.next()) {
      expect(event.records).toEqual({});
    }
    expect(await anaStream.next()).not.toBeNull();

    await ana.api.call(signOutEndpoint, {});
    await expect.poll(anaStream.next, { timeout: 30_000 }).toBeNull();
  });

  test("a new epoch reaches streams and replies", async () => {
    const stream = await ben.listen();
    await backend.ports.database.clocks.renewEpochs();
    const { epoch } = await ana.push();
    expect(epoch).not.toBe(stream.first.epoch);
    expect(await stream.next()).toBeNull();
    expect((await ben.listen()).first.epoch).toBe(epoch);
  });

  test("a stream that opens beside an older one is not told the old epoch", async () => {
    const { epoch } = (await ben.listen()).first;
    await backend.ports.database.clocks.renewEpochs();
    const first = (await ana.listen()).first ?? (await ana.listen()).first;
    expect(first.epoch).not.toBe(epoch);
  });
});
