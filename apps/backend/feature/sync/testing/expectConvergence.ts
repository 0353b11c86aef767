import { keyOf } from "@minutewell/dev/testing/sampleWrites";
import type { TestEngine } from "@minutewell/dev/testing/testEngine";
import type { Change } from "@minutewell/domain/change/change";
import type { NoteBlock } from "@minutewell/domain/note/noteBlockSchema";
import { entityNames } from "@minutewell/domain/record/entityDefinition";
import type { AnyRecord } from "@minutewell/domain/record/entityRegistry";
import type { Credentials } from "@minutewell/protocol/account/credentials";
import type { RecordBatch } from "@minutewell/protocol/sync/syncMessages";
import { toWireJson } from "@minutewell/protocol/sync/wireRecords";
import { createNoteSeal } from "@minutewell/sync/server/noteSeal";
import { walkEntity } from "@minutewell/sync/store/storeSource";
import { expect } from "vitest";

/** The device's store holds these records of the server, its notes opened, and no others. */
export async function expectHolding(
  { ports }: TestEngine,
  { company, companyKey }: Credentials,
  records: Map<string, AnyRecord>,
) {
  const notes = createNoteSeal(await ports.cipher.withKey(companyKey.base64), {
    companyId: company.id,
    keyVersion: companyKey.version,
  });
  async function open(note: AnyRecord) {
    const noteBlock = [JSON.parse(toWireJson("noteBlock", note))];
    const opened = await notes.open({ records: { noteBlock } } as RecordBatch);
    return opened.records.noteBlock?.[0];
  }

  const expected: Record<string, unknown> = {};
  for (const [key, record] of records) {
    const plain = "body" in record ? await open(record) : record;
    expected[key] = { ...plain, updatedAt: expect.any(Number) };
  }
  const held: Record<string, unknown> = {};
  const store = await ports.recordStores.open("local");
  for (const entity of entityNames) {
    await walkEntity(store, entity, async (slice) => {
      for (const record of slice)
        held[keyOf({ entity, id: record.id })] = record;
    });
  }
  expect(held).toEqual(expected);
}

export function expectNothingLost(
  acknowledged: (Change & { receivedAt: number })[],
  stored: Map<string, AnyRecord>,
) {
  const writes = acknowledged.flatMap((change) =>
    change.writes.map((write) => ({ ...write, change })),
  );
  for (const { change, action, ...write } of writes) {
    const record = stored.get(keyOf(write));
    if (!record) {
      const created = writes.find(
        ({ id, fields }) => id === write.id && fields.meetingId,
      );
      expect(write.entity).not.toBe("actionItem");
      expect(stored.get(`meeting/${created?.fields.meetingId}`)?.deleted).toBe(
        true,
      );
      continue;
    }
    if (action === "update" && write.fields.title && !record.deleted) {
      expect(record.editTimes.title).toBeGreaterThanOrEqual(
        Math.min(change.editedAt, change.receivedAt),
      );
    }
    // A text may go only by an edit that started from it.
    const revision = action === "create" ? null : change.id;
    const wasEdited = writes.some(
      ({ id, from }) => id === write.id && from === revision,
    );
    if (write.entity === "noteBlock" && !wasEdited) {
      const versions = [record, ...(record as NoteBlock).replaced];
      expect(versions.map((version) => version.revision)).toContain(revision);
    }
  }
}
