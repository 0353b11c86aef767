import fc from "fast-check";
import { beforeEach, describe, expect, it } from "vitest";

import { applyChange } from "./applyChange";
import { create, update } from "./change";
import { settle } from "./settle";
import { createWorkingSet } from "./workingSet";

const emptyStore = {
  getMany: async (_entity, ids) => ids.map(() => undefined),
  list: async () => [],
};

let records;
let changes;

function apply(editedAt, writes, personId = "ana") {
  changes += 1;
  return applyChange(
    records,
    { id: `change ${changes}`, editedAt, writes },
    personId,
  );
}

const newMeeting = (title) =>
  create("meeting", "m", {
    title,
    source: "manual",
    creatorId: "ana",
    startAt: 100,
    endAt: 200,
  });
const newNote = (id) =>
  create("noteBlock", id, {
    meetingId: "m",
    kind: "note",
    body: "Launch May",
    authorId: "ana",
    createdAt: 1,
  });
const meeting = () => records.get("meeting", "m");
const note = () => records.get("noteBlock", "n");

async function reset() {
  records = createWorkingSet(emptyStore);
  changes = 0;
  await apply(1, [newMeeting("Weekly"), newNote("n")]);
}

beforeEach(reset);

describe("fields", () => {
  it("end the same in whichever order edits arrive", async () => {
    const fields = fc.record(
      {
        title: fc.string({ minLength: 1 }),
        endAt: fc.integer({ min: 101, max: 999 }),
      },
      { requiredKeys: [] },
    );
    const edits = fc.uniqueArray(fc.tuple(fc.integer({ min: 1 }), fields), {
      selector: ([editedAt]) => editedAt,
    });
    await fc.assert(
      fc.asyncProperty(edits, async (arrivals) => {
        await reset();
        for (const [editedAt, edit] of arrivals) {
          await apply(editedAt, [update("meeting", "m", edit)]);
        }
        const inTimeOrder = [...arrivals].sort(([a], [b]) => a - b);
        expect(await meeting()).toMatchObject(
          Object.assign({}, ...inTimeOrder.map(([, edit]) => edit)),
        );
      }),
    );
  });

  it("go to the later arrival on a tie", async () => {
    await apply(5, [update("meeting", "m", { title: "First" })]);
    await apply(5, [update("meeting", "m", { title: "Second" })]);
    expect((await meeting()).title).toBe("Second");
  });

  it("take a generated edit only where no user has edited", async () => {
    await apply(5, [update("meeting", "m", { title: "Mine" })]);
    await apply(0, [
      update("meeting", "m", { title: "Generated", endAt: 300 }),
    ]);
    expect(await meeting()).toMatchObject({ title: "Mine", endAt: 300 });
  });

  it("are untouched by a second creation", async () => {
    await apply(9, [newMeeting("Twin")]);
    expect((await meeting()).title).toBe("Weekly");
  });

  it("stay as they were when another write of the change is refused", async () => {
    await expect(
      apply(5, [
        update("noteBlock", "n", { parked: true }),
        update("meeting", "m", { endAt: 50 }),
      ]),
    ).rejects.toThrow("endBeforeStart");
    expect((await note()).parked).toBe(false);
  });
});

describe("a meeting", () => {
  const moveTo = (topicId, from) =>
    update(
      "meeting",
      "m",
      { timer: { topicId, startedAt: 1, bankedSeconds: 0, paused: false } },
      { from },
    );

  it("takes one of two timer moves from the same state", async () => {
    expect(await apply(5, [moveTo("second", null)])).toBe("applied");
    expect(await apply(6, [moveTo("third", null)])).toBe("superseded");
    expect((await meeting()).timer.topicId).toBe("second");
  });

  it("keeps its first end, and never goes live again", async () => {
    await apply(5, [update("meeting", "m", { status: "ended", endedAt: 150 })]);
    await apply(6, [update("meeting", "m", { status: "ended", endedAt: 160 })]);
    await apply(7, [update("meeting", "m", { status: "live" })]);
    expect(await meeting()).toMatchObject({ status: "ended", endedAt: 150 });
  });

  it("stays deleted, loses its notes and takes no new ones", async () => {
    await apply(5, [update("meeting", "m", { deleted: true })]);
    await apply(6, [update("meeting", "m", { deleted: false })]);
    await settle(records);
    expect((await meeting()).deleted).toBe(true);
    expect(await note()).toBeUndefined();
    await expect(apply(7, [newNote("late")])).rejects.toThrow("meetingDeleted");
  });
});

describe("a note's text", () => {
  const write = (body, from = null) => [
    update("noteBlock", "n", { body, kind: "note" }, { from }),
  ];
  const june = () => apply(5, write("Launch June"), "ana");
  const july = () => apply(6, write("Launch July"), "ben");
  const removal = () => apply(9, write(""), "cleo");

  it.each([
    [june, july],
    [july, june],
  ])(
    "goes to the later of two crossed edits, keeping the other",
    async (first, second) => {
      await first();
      await second();
      expect(await note()).toMatchObject({
        body: "Launch July",
        replaced: [{ body: "Launch June", editorId: "ana" }],
      });
    },
  );

  it("keeps nothing of a text that the editor had seen", async () => {
    await july();
    await apply(2, write("Launch August", (await note()).revision));
    expect(await note()).toMatchObject({ body: "Launch August", replaced: [] });
  });

  it.each([
    [june, removal],
    [removal, june],
  ])("survives a removal that crossed it", async (first, second) => {
    await first();
    await second();
    expect(await note()).toMatchObject({ body: "Launch June", removed: false });
  });
});
