import type { RecordEdit } from "../change/workingSet";
import type { EntityName } from "../record/entityDefinition";
import { type AnyRecord, recordKey } from "../record/entityRegistry";
import { recordIndexes } from "../record/recordIndexes";
import { references } from "../record/references";
import {
  type Audience,
  createAudiences,
  peopleOfRoom,
  type Room,
  roomOf,
  without,
} from "./audience";
import type { CompanyState, Delivery } from "./companyState";

/** A record with its audience before and after a transaction. Unedited, `before` is `after`. */
export type Shift = RecordEdit & { was: Audience; is: Audience };

export function differ(was: Audience, is: Audience): boolean {
  return was.size !== is.size || without(was, is).length > 0;
}

export function deliveriesOf(shifts: Shift[]): Delivery[] {
  return shifts
    .map(({ entity, id, before, after, was, is }) => ({
      entity,
      id,
      record: after,
      sentTo: before === after ? without(is, was) : [...is],
      takenFrom: without(was, is),
    }))
    .filter(({ sentTo, takenFrom }) => sentTo.length + takenFrom.length > 0);
}

/** The edited records, and all others whose audience the edits may have changed. */
export async function findShifts(state: CompanyState): Promise<Shift[]> {
  const { companyId, records, stored } = state;
  const earlier = createAudiences(stored, companyId);
  const later = createAudiences(records, companyId);
  const affected = new Map(
    records.edits().map((edit) => [recordKey(edit.entity, edit.id), edit]),
  );

  function include(entity: EntityName, found: Iterable<AnyRecord>): void {
    for (const record of found) {
      const { id } = record;
      const key = recordKey(entity, id);
      if (affected.has(key)) continue;
      affected.set(key, { entity, id, before: record, after: record });
    }
  }

  async function includeReferrers(
    target: EntityName,
    ids: string[],
  ): Promise<void> {
    if (ids.length === 0) return;
    for (const reference of references) {
      if (reference.target !== target) continue;
      include(reference.entity, await state.referrers(reference, ids));
    }
  }

  async function includeChangedRooms(entity: Room["entity"]): Promise<void> {
    const deciding = [entity, recordIndexes[peopleOfRoom[entity]].entity];
    const ids = [...affected.values()].flatMap((edit) => {
      const record = edit.after ?? edit.before;
      const decides = record && deciding.some((name) => name === edit.entity);
      return (decides && roomOf(edit.entity, record)?.id) || [];
    });
    const changed: AnyRecord[] = [];
    for (const [id, room] of await stored.getMany(entity, ids)) {
      const was = await earlier.ofRoom({ entity, id });
      if (differ(was, await later.ofRoom({ entity, id }))) changed.push(room);
    }
    include(entity, changed);
    await includeReferrers(
      entity,
      changed.map(({ id }) => id),
    );
  }

  if (records.editsOf("company").length > 0) {
    include("person", await stored.list("people"));
  }
  const relinked = records
    .editsOf("person")
    .filter(({ before, after }) => before && before.userId !== after?.userId);
  await includeReferrers(
    "person",
    relinked.map(({ id }) => id),
  );
  await includeChangedRooms("meeting");
  await includeChangedRooms("series");

  return Promise.all(
    [...affected.values()].map(async (edit) => ({
      ...edit,
      was: await earlier.of(edit.entity, edit.before),
      is: await later.of(edit.entity, edit.after),
    })),
  );
}
