import { keyOf, sample } from "@minutewell/dev/testing/sampleWrites";
import {
  openPostgresBackend,
  testBackends,
} from "@minutewell/dev/testing/testBackend";
import { recordsIn } from "@minutewell/dev/testing/testSyncClient";
import { update } from "@minutewell/domain/change/change";
import {
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from "vitest";

import { meet } from "./testing/meetingScene";

afterEach(() => vi.restoreAllMocks());

describe.each(testBackends)("on $name", ({ open }) => {
  let backend;
  let database;
  let scene;
  beforeAll(async () => {
    backend = await open();
    ({ database } = backend.ports);
    return backend.close;
  });
  beforeEach(async () => {
    scene = await meet(backend);
  });

  test("what a live meeting writes needs no transaction", async () => {
    const { ana, ben, meeting, invitation } = scene;
    const transaction = vi.spyOn(database, "transaction");
    const note = sample.note(meeting, ben);
    await ben.write(note);
    await ana.write(sample.topic(meeting));
    await ana.write(update("noteBlock", note.id, { parked: true }));
    await ana.write(update("participant", invitation.id, { attended: true }));
    await ana.write(update("meeting", meeting.id, { title: "Renamed" }));

    expect(transaction).not.toHaveBeenCalled();
    expect(await ben.get("noteBlock", note.id)).toMatchObject({ parked: true });
  });

  test("a new note with the id of another's takes nothing and reveals nothing", async () => {
    const { ana, cleo, meeting } = scene;
    const secret = sample.note(meeting, ana, { body: "Secret" });
    const other = sample.meeting(cleo);
    await ana.write(secret);
    await cleo.write(other);

    const twin = { ...sample.note(other, cleo), id: secret.id };
    const reply = await cleo.push(cleo.change([twin]));
    expect(reply.results).toMatchObject([{ code: "recordGone" }]);
    expect(recordsIn(reply).size).toBe(0);
    expect(await ana.get("noteBlock", secret.id)).toMatchObject({
      meetingId: meeting.id,
    });
  });

  test("a retry is answered as before, though it would now be refused", async () => {
    const { ana, ben, meeting } = scene;
    const change = ben.change([sample.note(meeting, ben)]);
    await ben.push(change);
    await ana.write(update("meeting", meeting.id, { deleted: true }));
    expect((await ben.push(change)).results).toMatchObject([
      { outcome: "applied" },
    ]);
  });

  test("companies share a statement, and one's retry harms no other", async () => {
    const scenes = [scene];
    while (scenes.length < 8) scenes.push(await meet(backend));
    const notes = scenes.map(({ ana, meeting }) => sample.note(meeting, ana));
    const changes = scenes.map(({ ana }, place) => ana.change([notes[place]]));
    await scenes[7].ana.push(changes[7]);

    const { commitIfNext } = database.steps;
    const commit = vi
      .spyOn(database.steps, "commitIfNext")
      .mockImplementation(async (steps) => {
        await new Promise((resolve) => setTimeout(resolve, 50));
        return commitIfNext(steps);
      });
    await Promise.all(scenes.map(({ ana }, place) => ana.push(changes[place])));

    expect(commit.mock.calls.some(([steps]) => steps.length > 1)).toBe(true);
    for (const [place, { ben }] of scenes.entries()) {
      const held = await ben.pull();
      expect(notes.filter((note) => held.has(keyOf(note)))).toEqual([
        notes[place],
      ]);
    }
  });
});

test("a company whose clock is held keeps no other waiting", async () => {
  const backend = await openPostgresBackend();
  onTestFinished(backend.close);
  const { database } = backend.ports;
  const steps = [];
  for (const { ana } of [await meet(backend), await meet(backend)]) {
    const { stamp, epoch } = await database.clocks.advance(ana.companyId, 0);
    const tick = { previous: stamp, stamp: stamp + 1, epoch };
    steps.push({ companyId: ana.companyId, tick });
  }

  await database.transaction(async (tx) => {
    await tx.companies.lock(steps[0].companyId);
    expect(await database.steps.commitIfNext(steps)).toEqual([
      undefined,
      steps[1].tick,
    ]);
  });
  expect(await database.steps.commitIfNext(steps)).toEqual([
    steps[0].tick,
    undefined,
  ]);
});
