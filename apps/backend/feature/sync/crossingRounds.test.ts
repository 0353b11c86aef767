import { keyOf, sample } from "@minutewell/dev/testing/sampleWrites";
import { testBackends } from "@minutewell/dev/testing/testBackend";
import { recordsIn } from "@minutewell/dev/testing/testSyncClient";
import { update } from "@minutewell/domain/change/change";
import { MINUTE, SECOND } from "@minutewell/domain/time/duration";
import {
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
  vi,
} from "vitest";

import { meet, startAnotherProcess } from "./testing/meetingScene";

afterEach(() => vi.restoreAllMocks());

// Unless time passes after another process's write, a quick round finds its stamp taken.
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

  test.each(["a job", "a push"])(
    "a removal by %s that this process has not heard of still holds",
    async (by) => {
      const { ana, ben, meeting, invitation } = scene;
      const elsewhere = startAnotherProcess(backend)(ana);
      const removal = update("participant", invitation.id, { removed: true });
      await elsewhere.write(sample.note(meeting, ana));
      if (by === "a push") await elsewhere.write(removal);
      else {
        await database.transaction((tx) =>
          backend.records.run(tx, ana, (editor) => editor.change([removal])),
        );
      }
      await elsewhere.write(sample.note(meeting, ana));

      backend.clock.advance(MINUTE);
      const note = sample.note(meeting, ana);
      await ana.write(note);
      expect(await ben.get("noteBlock", note.id)).toBeUndefined();
      expect(await ben.attempt([sample.note(meeting, ben)])).toBe("recordGone");
    },
  );

  test("a note after another process's needs no transaction, and streams get both", async () => {
    const { ana, ben, meeting } = scene;
    const mute = { ...database, signals: { async send() {} } };
    const stream = await ben.listen();
    const notes = [sample.note(meeting, ben), sample.note(meeting, ana)];
    await startAnotherProcess(backend, mute)(ben).write(notes[0]);

    backend.clock.advance(MINUTE);
    const transaction = vi.spyOn(database, "transaction");
    await ana.write(notes[1]);
    expect(transaction).not.toHaveBeenCalled();
    expect([...recordsIn(await stream.next()).keys()]).toContain(
      keyOf(notes[0]),
    );
  });

  test("a note whose stamp another process has taken gets a later one", async () => {
    const { ana, ben, meeting } = scene;
    await startAnotherProcess(backend)(ben).write(sample.note(meeting, ben));
    await ben.pull();
    const note = sample.note(meeting, ana);
    await ana.write(note);
    expect(await ben.get("noteBlock", note.id)).toBeDefined();
  });

  test("an edit of a note keeps one that another process makes while it is decided", async () => {
    const { ana, ben, meeting } = scene;
    const { id, ...note } = sample.note(meeting, ana);
    await ana.write({ id, ...note });
    const { commitIfNext } = database.steps;
    vi.spyOn(database.steps, "commitIfNext").mockImplementationOnce(
      async (steps) => {
        backend.clock.advance(-SECOND);
        await startAnotherProcess(backend)(ben).write(
          update("noteBlock", id, { parked: true }),
        );
        return commitIfNext(steps);
      },
    );

    backend.clock.advance(MINUTE);
    await ana.write(
      update("noteBlock", id, { kind: "decision", body: "Agreed" }),
    );
    expect(await ben.get("noteBlock", id)).toMatchObject({
      parked: true,
      kind: "decision",
    });
  });

  test("a round that is turned down no longer takes its notes for new", async () => {
    const { ana, meeting } = scene;
    const note = sample.note(meeting, ana);
    await startAnotherProcess(backend)(ana).write(note);
    expect(await ana.attempt([note])).toBe("applied");
  });
});
