import { type EntityName, entityNames } from "../record/entityDefinition";
import type {
  AnyFields,
  FieldsOf,
  NewFieldsOf,
} from "../record/entityRegistry";

export type Write = {
  /** Creating a record that exists does nothing, so two devices never make twins. */
  action: "create" | "update";
  entity: EntityName;
  id: string;
  fields: AnyFields;
  /** The revision of the note's body or the timer that this write started from. */
  from?: string | null;
  /** The invitees for whom the id of a calendar event's new meeting or series is kept. */
  eventAddresses?: string[];
  /** The address that the writer saw on the guest whom this invitation or item names. */
  guestAddress?: string | null;
  /** When that address replaced an earlier one. */
  guestAddressAt?: number;
};

/** One user action, applied all or nothing. */
export type Change = {
  id: string;
  /** Zero for what the app generates, so that any user's edit beats it. */
  editedAt: number;
  writes: Write[];
};

/** An update with what its change says about it. */
export type Update<Fields = AnyFields> = {
  fields: Fields;
  from: string | null;
  changeId: string;
  editedAt: number;
  personId: string;
};

export function create<E extends EntityName>(
  entity: E,
  id: string,
  fields: NewFieldsOf<E>,
): Write {
  return { action: "create", entity, id, fields };
}

export function update<E extends EntityName>(
  entity: E,
  id: string,
  fields: Partial<FieldsOf<E>>,
  revision?: { from: string | null },
): Write {
  return { action: "update", entity, id, fields, ...revision };
}

export function writesIn(changes: readonly Pick<Change, "writes">[]): Write[] {
  const all: Write[] = [];
  for (const { writes } of changes) for (const write of writes) all.push(write);
  return all;
}

export function parentsFirst(writes: readonly Write[]): Write[] {
  return [...writes].sort(
    (a, b) => entityNames.indexOf(a.entity) - entityNames.indexOf(b.entity),
  );
}
