import type { Attachment } from "@minutewell/domain/attachment/attachmentSchema";
import { settle } from "@minutewell/domain/change/settle";
import {
  createWorkingSet,
  type WorkingSet,
} from "@minutewell/domain/change/workingSet";
import { alignKpiValues } from "@minutewell/domain/kpi/alignKpiValues";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import {
  type AnyRecord,
  definitionOf,
} from "@minutewell/domain/record/entityRegistry";
import type { DevicePorts } from "@minutewell/ports/devicePorts";

import { attachmentPath } from "../files/filePaths";
import { openSharedStore, type SharedStore } from "../store/sharedStore";
import { mergeRestored } from "./mergeRestored";
import type { Backup } from "./openBackup";
import { takeOver } from "./takeOver";

type Target = {
  store: SharedStore;
  /** Edits whose consequences can be worked out only once all else is there. */
  last: WorkingSet;
};

async function withoutOrphans(
  { last }: Target,
  entity: EntityName,
  records: AnyRecord[],
): Promise<AnyRecord[]> {
  const { partOf } = definitionOf(entity);
  if (partOf !== "meeting" || entity === "participant") return records;
  const idOf = ({ meetingId }: AnyRecord): string => String(meetingId);
  const meetings = await last.getMany("meeting", records.map(idOf));
  return records.filter(
    (record) => meetings.get(idOf(record))?.deleted === false,
  );
}

async function restoreSlice(
  { store, last }: Target,
  entity: EntityName,
  records: AnyRecord[],
): Promise<void> {
  const added = createWorkingSet(store.source);
  const ids = records.map(({ id }) => id);
  const present: Map<string, AnyRecord> = await added.getMany(entity, ids);
  for (const record of records) {
    const here = present.get(record.id);
    const restored = here ? mergeRestored(entity, here, record) : record;
    const mayCarryOver = record.status === "open" && record.seriesId;
    if (restored === here) continue;
    await (here || mayCarryOver ? last : added).putAny(entity, restored);
  }
  await alignKpiValues(added);
  await store.commit({ edits: added.edits() });
}

/** The user keeps a name that they chose on this device. */
async function restoreName(
  { last }: Target,
  personId: string,
  former: AnyRecord,
): Promise<void> {
  const self = await last.require("person", personId);
  if (self.editTimes.name || former.creatorId) return;
  await last.put("person", { ...self, name: String(former.name) });
}

/**
 * Adds a backup to a local user's closed store, a slice at a time. Restoring
 * twice does nothing more, which is also how one that was cut short is finished.
 */
export async function restoreBackup(
  ports: Pick<DevicePorts, "files" | "recordStores" | "tabs">,
  { storeName, personId }: { storeName: string; personId: string },
  backup: Backup,
  onProgress: (share: number) => void = () => {},
): Promise<void> {
  const { slices, ownPersonIds, counts } = backup;
  const store = await openSharedStore(ports, storeName);
  const target = { store, last: createWorkingSet(store.source) };
  let done = 0;
  const step = (): void => onProgress(++done / (slices.length + counts.files));

  async function restoreFile(attachment: Attachment): Promise<void> {
    const path = attachmentPath(storeName, attachment);
    if ((await ports.files.sizeOf(path)) !== null) return;
    const bytes = await backup.readFile(attachment);
    if (bytes) await ports.files.write(path, bytes).then(step);
  }

  async function restoreAll(): Promise<void> {
    for (const { entity, read } of slices) {
      const taken: AnyRecord[] = [];
      for (const saved of await read()) {
        if (ownPersonIds.includes(saved.id)) {
          await restoreName(target, personId, saved);
        } else {
          taken.push(takeOver(entity, saved, ownPersonIds, personId));
        }
      }
      const records = await withoutOrphans(target, entity, taken);
      await restoreSlice(target, entity, records);
      step();
      if (entity !== "attachment") continue;
      for (const record of records) await restoreFile(record as Attachment);
    }
    await settle(target.last);
    await store.commit({ edits: target.last.edits() });
  }

  await store.exclusive(restoreAll).finally(store.close);
}
