import type { WorkingSet } from "../change/workingSet";
import type { EntityName } from "../record/entityDefinition";
import type { AnyRecord } from "../record/entityRegistry";
import type { RecordReader } from "../record/recordReader";
import type { Reference } from "../record/references";
import { type Audience, roomEntities, type View } from "./audience";

/** One company's records in the middle of a server's transaction. */
export type CompanyState = {
  companyId: string;
  /** With the transaction's edits. */
  records: WorkingSet;
  /** As they were before it. */
  stored: RecordReader;
  storedRooms: View["rooms"];
  /** The stored records that name one of these ids. */
  referrers(
    reference: Omit<Reference, "target">,
    ids: string[],
  ): Promise<AnyRecord[]>;
  /** Whose feeds hold each of these records. */
  holders(entity: EntityName, ids: string[]): Promise<Map<string, Audience>>;
  /** For each id, whose feeds hold a record that names it. */
  holdersOfReferrers(
    reference: Reference,
    ids: string[],
  ): Promise<Map<string, Audience>>;
};

/** The stored rooms, for as long as no edit may have changed one. */
export function unchangedRooms({
  records,
  storedRooms,
}: CompanyState): View["rooms"] {
  const changed = roomEntities.some((entity) => records.isEdited(entity));
  return changed ? undefined : storedRooms;
}

/** What a transaction does to the feeds about one record. */
export type Delivery = {
  entity: EntityName;
  id: string;
  /** Missing once erased. */
  record: AnyRecord | undefined;
  sentTo: Audience;
  takenFrom: Audience;
};
