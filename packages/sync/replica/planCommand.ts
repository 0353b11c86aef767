import { roomOf } from "@minutewell/domain/access/audience";
import { noteGuestAddresses } from "@minutewell/domain/access/guestAsSeen";
import { importWindow } from "@minutewell/domain/calendar/calendarEvent";
import { type Change, writesIn } from "@minutewell/domain/change/change";
import {
  type Author,
  type Command,
  performCommand,
} from "@minutewell/domain/change/editor";
import { settle } from "@minutewell/domain/change/settle";
import {
  createWorkingSet,
  type RecordEdit,
  type WorkingSet,
} from "@minutewell/domain/change/workingSet";
import {
  type EntityName,
  entityNames,
} from "@minutewell/domain/record/entityDefinition";
import type { RecordSource } from "@minutewell/domain/record/recordReader";
import { DAY } from "@minutewell/domain/time/duration";

import type { SharedStore } from "../store/sharedStore";
import { readDeviceOnly } from "../store/storeSource";
import { adoptTouched } from "./adoption";

/** What a command would do to the store, consequences included, and the changes to send. */
type Plan<Result> = { result: Result; changes: Change[]; edits: RecordEdit[] };

export type Planner = <Result>(
  store: SharedStore,
  author: Author,
  command: Command<Result>,
) => Promise<Plan<Result>>;

const MIRRORED: EntityName[] = ["person", "series", "meeting"];

/** New records of these entities are device-only, and so is what the app generates into one. */
async function markDeviceOnly(
  records: WorkingSet,
  changes: Change[],
  entities: EntityName[],
): Promise<void> {
  const generated = changes.filter(({ editedAt }) => editedAt === 0);
  if (generated.length === 0) return;
  const newIds = new Set(
    records.edits().flatMap(({ id, before }) => (before ? [] : id)),
  );
  for (const { entity, id, eventAddresses } of writesIn(generated)) {
    if (!newIds.has(id)) continue;
    const record = await records.require(entity, id);
    const room = roomOf(entity, record);
    const whole = room && (await records.get(room.entity, room.id));
    if (entities.includes(entity) || whole?.deviceOnly) {
      await records.putAny(entity, {
        ...record,
        deviceOnly: true,
        eventAddresses,
      });
    }
  }
}

async function plan<Result>(
  source: RecordSource,
  author: Author,
  command: Command<Result>,
  deviceOnly: EntityName[],
): Promise<Plan<Result>> {
  const records = createWorkingSet(source);
  const { result, changes } = await performCommand(records, author, command);
  await markDeviceOnly(records, changes, deviceOnly);
  const sent = await adoptTouched(records, source, changes, author.newId);
  await noteGuestAddresses(records, writesIn(sent));
  await settle(records);
  return { result, changes: sent, edits: records.edits() };
}

export const planEdit: Planner = (store, author, command) =>
  plan(store.source, author, command, []);

export const planMirror: Planner = async (store, author, command) => {
  const records = createWorkingSet(store.source);
  const { from } = importWindow(author.now - DAY);
  for (const entity of entityNames) {
    const old = await readDeviceOnly(store.rows, entity);
    // A deleted one stays, to keep its event out of the list.
    const ids = old.flatMap(({ id, deleted, startAt }) =>
      deleted && Number(startAt) >= from ? [] : id,
    );
    for (const id of (await records.getMany(entity, ids)).keys()) {
      await records.erase(entity, id);
    }
  }

  const rebuilt = await plan(records.source, author, command, MIRRORED);
  records.absorb(rebuilt.edits);
  const edits = records
    .edits()
    .filter(
      ({ before, after }) => JSON.stringify(before) !== JSON.stringify(after),
    );
  return { ...rebuilt, edits };
};
