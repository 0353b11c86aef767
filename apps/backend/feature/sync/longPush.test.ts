import { keyOf, sample } from "@minutewell/dev/testing/sampleWrites";
import { testBackends } from "@minutewell/dev/testing/testBackend";
import { recordsIn } from "@minutewell/dev/testing/testSyncClient";
import { update } from "@minutewell/domain/change/change";
import { removeMemberEndpoint } from "@minutewell/protocol/account/departureEndpoints";
import {
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
  vi,
} from "vitest";

import { createPushUsecase } from "./pushUsecase";
import { meet, startAnotherProcess } from "./testing/meetingScene";

afterEach(() => vi.restoreAllMocks());

describe.each(testBackends)("on $name", ({ open }) => {
  let backend;
  let scene;
  beforeAll(async () => {
    backend = await open();
    return backend.close;
  });
  beforeEach(async () => {
    scene = await meet(backend);
  });

  const queueOf = (user, length) =>
    Array.from({ length }, () =>
      user.change([sample.note(scene.meeting, user)]),
    );
  const notesOf = async (user) =>
    [...(await user.pull()).keys()].filter((key) =>
      key.startsWith("noteBlock"),
    );

  function afterFirstPart(work) {
    const { steps } = backend.ports.database;
    const { commitIfNext } = steps;
    vi.spyOn(steps, "commitIfNext").mockImplementationOnce(async (first) => {
      const stored = await commitIfNext(first);
      await work();
      return stored;
    });
  }

  /** Past HTTP, so that a push is queued by the time that it is called. */
  async function openPush() {
    const push = createPushUsecase(backend.ports, backend.records, {
      publish() {},
    });
    await push(scene.ana, queueOf(scene.ana, 1));
    return push;
  }

  test("a long queue is applied in order, and answered whole", async () => {
    const { ana, meeting } = scene;
    const notes = Array.from({ length: 300 }, () => sample.note(meeting, ana));
    const changes = [
      ...notes,
      ...notes.map(({ id }) => update("noteBlock", id, { parked: true })),
    ].map((write) => ana.change([write]));

    const reply = await ana.push(...changes.toReversed());
    expect(reply.results).toEqual(
      changes.map(({ id }) => ({ id, outcome: "applied" })),
    );
    const held = recordsIn(reply);
    expect(notes.every((note) => held.get(keyOf(note)).parked)).toBe(true);
  });

  test("a long queue keeps the work on an occurrence of an outdated schedule", async () => {
    const { ana, meeting } = scene;
    const series = sample.series(ana);
    await ana.write(series, sample.invitee(series, ana));
    await ana.write(
      update("series", series.id, {
        recurrenceRule: "FREQ=WEEKLY;BYDAY=TU",
        firstStart: "2027-02-02T10:00",
        scheduleFrom: "2027-02-01",
      }),
    );
    const monday = sample.meeting(ana, {
      seriesId: series.id,
      slot: "2027-02-08",
    });
    const others = Array.from({ length: 300 }, () => sample.note(meeting, ana));

    const reply = await ana.push(
      ana.change([monday, sample.participant(monday, ana)], { editedAt: 0 }),
      ...others.map((note) => ana.change([note])),
      ana.change([sample.note(monday, ana)]),
    );
    expect(reply.results.at(-1)).toMatchObject({ outcome: "applied" });
    expect(await ana.get("meeting", monday.id)).toMatchObject({
      deleted: false,
      cancelled: true,
    });
  });

  test("a long queue's later edits of a note build on its earlier ones", async () => {
    const { ana, meeting } = scene;
    const note = sample.note(meeting, ana);
    await ana.write(note);
    const writes = [
      update("noteBlock", note.id, { parked: true }),
      ...Array.from({ length: 300 }, () => sample.note(meeting, ana)),
      update("noteBlock", note.id, { kind: "decision", body: "Agreed" }),
    ];
    await ana.push(...writes.map((write) => ana.change([write])));
    expect(await ana.get("noteBlock", note.id)).toMatchObject({
      parked: true,
      kind: "decision",
    });
  });

  test("someone removed through this process between two parts gets neither", async () => {
    const { ana, ben, invitation } = scene;
    const push = await openPush();
    const removal = update("participant", invitation.id, { removed: true });
    afterFirstPart(() => void push(ana, [ana.change([removal])]));
    await push(ana, queueOf(ana, 300));

    expect(await notesOf(ana)).toHaveLength(301);
    expect(await notesOf(ben)).toEqual([]);
  });

  test("someone removed through another process between two parts gets neither", async () => {
    const { ana, ben, invitation } = scene;
    const removal = update("participant", invitation.id, { removed: true });
    afterFirstPart(() => startAnotherProcess(backend)(ana).write(removal));
    await ana.push(...queueOf(ana, 300));

    expect(await notesOf(ana)).toHaveLength(300);
    expect(await notesOf(ben)).toEqual([]);
  });

  test("a writer whose membership ends between two parts writes only the first", async () => {
    const { ana, ben } = scene;
    afterFirstPart(() => ana.api.call(removeMemberEndpoint, { params: ben }));
    await expect(ben.push(...queueOf(ben, 300))).rejects.toThrow("conflict");
    expect(await notesOf(ana)).toHaveLength(250);
  });

  test("a part whose commit goes unanswered is stored and streamed once", async () => {
    const { ana, ben } = scene;
    const stream = await ben.listen();
    afterFirstPart(() => Promise.reject(new Error("Connection lost")));
    const reply = await ana.push(...queueOf(ana, 300));

    expect(reply.results.map(({ outcome }) => outcome)).toEqual(
      Array(300).fill("applied"),
    );
    expect(reply.records.noteBlock).toHaveLength(300);
    expect((await stream.next()).records.noteBlock).toHaveLength(250);
    expect((await stream.next()).records.noteBlock).toHaveLength(50);
  });

  test("a part that fails to be read is not passed over", async () => {
    const { ana } = scene;
    const push = await openPush();
    const changes = queueOf(ana, 501);
    vi.spyOn(changes[250], "writes", "get").mockImplementation(() => {
      throw new Error("Unreadable");
    });

    await expect(push(ana, changes)).rejects.toThrow("Unreadable");
    expect(await notesOf(ana)).toHaveLength(251);
  });
});
