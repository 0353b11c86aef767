import {
  sampleEvent,
  sampleInvitees,
} from "@minutewell/dev/app/sampleCalendars";
import { expect, test, vi } from "vitest";

import { create } from "../change/change";
import { performCommand } from "../change/editor";
import { createWorkingSet } from "../change/workingSet";
import { connectCalendar } from "./testing/driveCalendar";

/** Of a first import, and of the same calendar again. */
async function countReads(length) {
  const store = createWorkingSet({
    getMany: async (_, ids) => ids.map(() => undefined),
    list: async () => [],
  });
  const getMany = vi.fn(store.source.getMany);
  const list = vi.fn(store.source.list);
  const newId = () => crypto.randomUUID();
  const author = { personId: newId(), now: Date.parse("2027-02-01"), newId };
  async function run(command) {
    const records = createWorkingSet({ getMany, list });
    const { result } = await performCommand(records, author, command);
    await store.absorb(records.edits());
    return result;
  }
  await run((editor) =>
    editor.change([create("person", editor.personId, { name: "Ana" })]),
  );

  const calendar = connectCalendar(run, { source: "google" });
  const invitees = sampleInvitees("Ben Okafor");
  const events = Array.from({ length }, (_, n) =>
    sampleEvent(`Review ${n}`, "2027-02-03T11:00Z", { invitees }),
  );
  async function importOnce() {
    vi.clearAllMocks();
    await calendar(events);
    expect(store.editsOf("meeting")).toHaveLength(length);
    return getMany.mock.calls.length + list.mock.calls.length;
  }
  return [await importOnce(), await importOnce()];
}

test("an import of 200 events reads the store no more often than one of 2", async () => {
  expect(await countReads(200)).toEqual(await countReads(2));
});
