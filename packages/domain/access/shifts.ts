import type { RecordEdit } from "../change/workingSet";
import type { EntityName } from "../record/entityDefinition";
import { type AnyRecord, recordKey } from "../record/entityRegistry";
import { recordIndexes } from "../record/recordIndexes";
import { references } from "../record/references";
import {
  type Audience,
  audienceOf,
  audienceOfRoom,
  peopleOfRoom,
  type Room,
  roomOf,
  type View,
  without,
} from "./audience";
import {
  type CompanyState,
  type Delivery,
  unchangedRooms,
} from "./companyState";

/** A record with its audience before and after a transaction. Unedited, `before` is `after`. */
export type Shift = RecordEdit & { was: Audience; is: Audience };

export function differ(was: Audience, is: Audience): boolean {
  return was.size !== is.size || without(was, is).size > 0;
}

export function deliveriesOf(shifts: Shift[]): Delivery[] {
  return shifts
    .map(({ entity, id, before, after, was, is }) => ({
      entity,
      id,
      record: after,
      sentTo: before === after ? without(is, was) : is,
      takenFrom: without(was, is),
    }))
    .filter(({ sentTo, takenFrom }) => sentTo.size + takenFrom.size > 0);
}

type Search = {
  state: CompanyState;
  earlier: View;
  later: View;
  affected: Map<string, RecordEdit>;
  /** Users who leave the company. Their feeds are dropped whole, not record by record. */
  leavers: Audience;
};

function include(
  { affected }: Search,
  entity: EntityName,
  records: AnyRecord[],
): void {
  for (const record of records) {
    const { id } = record;
    const key = recordKey(entity, id);
    if (affected.has(key)) continue;
    affected.set(key, { entity, id, before: record, after: record });
  }
}

async function includeReferrers(
  search: Search,
  target: EntityName,
  named: { id: string }[],
): Promise<void> {
  if (named.length === 0) return;
  const ids = named.map(({ id }) => id);
  for (const reference of references) {
    if (reference.target !== target) continue;
    const referrers = await search.state.referrers(reference, ids);
    include(search, reference.entity, referrers);
  }
}

async function includeChangedRooms(
  search: Search,
  entity: Room["entity"],
): Promise<void> {
  const { state, earlier, later, affected, leavers } = search;
  const invitation = recordIndexes[peopleOfRoom[entity]].entity;
  const ids = [...affected.values()]
    .filter((edit) => edit.entity === entity || edit.entity === invitation)
    .flatMap(
      ({ entity, before, after = before }) =>
        (after && roomOf(entity, after)?.id) || [],
    );
  if (ids.length === 0) return;

  const changed: AnyRecord[] = [];
  await Promise.all(
    [...(await state.stored.getMany(entity, ids))].map(async ([id, room]) => {
      const was = await audienceOfRoom(earlier, { entity, id });
      const is = await audienceOfRoom(later, { entity, id });
      if (differ(without(was, leavers), is)) changed.push(room);
    }),
  );
  include(search, entity, changed);
  await includeReferrers(search, entity, changed);
}

/** The edited records, and all others whose audience the edits may have changed. */
export async function findShifts(state: CompanyState): Promise<Shift[]> {
  const { companyId, records, stored, storedRooms } = state;
  const earlier: View = { companyId, reader: stored, rooms: storedRooms };
  const rooms = unchangedRooms(state);
  const later: View = { companyId, reader: records, rooms: rooms ?? new Map() };
  const affected = new Map(
    records.edits().map((edit) => [recordKey(edit.entity, edit.id), edit]),
  );
  const relinked = records
    .editsOf("person")
    .filter(({ before, after }) => before && before.userId !== after?.userId);
  const leavers = new Set(
    relinked.flatMap(
      ({ before, after }) => (!after?.userId && before?.userId) || [],
    ),
  );
  const search = { state, earlier, later, affected, leavers };

  if (records.isEdited("company")) {
    const people = await stored.list("people");
    const members = people.filter(({ creatorId }) => !creatorId);
    include(search, "person", members);
  }
  if (!rooms) {
    const linked = relinked.filter(({ after }) => after?.userId);
    await includeReferrers(search, "person", linked);
    await includeChangedRooms(search, "meeting");
    await includeChangedRooms(search, "series");
  }

  return Promise.all(
    [...affected.values()].map(async ({ entity, id, before, after }) => {
      const was = await audienceOf(earlier, entity, before);
      const is = await audienceOf(later, entity, after);
      return { entity, id, before, after, was, is };
    }),
  );
}
