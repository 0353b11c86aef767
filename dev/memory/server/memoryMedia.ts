import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";

import type { AttachmentRepository } from "@minutewell/backend/feature/attachment/attachmentRepository";
import type { MediaStore } from "@minutewell/backend/port/mediaStore";
import type { Clock } from "@minutewell/ports/clock";

import { recordTable } from "./memoryRecords";
import type { MemoryStore } from "./memoryTables";

export function createMemoryMedia(clock: Clock = Date): MediaStore {
  const files = new Map<string, { bytes: Buffer; storedAt: number }>();
  return {
    async put(key, body) {
      files.set(key, { bytes: await buffer(body), storedAt: clock.now() });
    },
    async get(key) {
      const file = files.get(key);
      return file ? Readable.from([file.bytes]) : null;
    },
    delete: async (key) => void files.delete(key),
    async *list() {
      for (const [key, { storedAt }] of files) yield { key, storedAt };
    },
  };
}

export function createMemoryAttachments(
  store: MemoryStore,
): AttachmentRepository {
  return {
    keysInUse: async (keys) =>
      store
        .table<{ id: string }>("companies")
        .where()
        .flatMap(({ id }) => recordTable(store, id, "attachment").where())
        .filter(({ deleted }) => !deleted)
        .map(({ remoteKey }) => String(remoteKey))
        .filter((key) => keys.includes(key)),
  };
}
