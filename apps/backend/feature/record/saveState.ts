import {
  canBeBorrowed,
  findBorrowedShifts,
} from "@minutewell/domain/access/borrowing";
import type {
  CompanyState,
  Delivery,
} from "@minutewell/domain/access/companyState";
import { deliveriesOf, findShifts } from "@minutewell/domain/access/shifts";
import { settle } from "@minutewell/domain/change/settle";
import type { WorkingSet } from "@minutewell/domain/change/workingSet";
import { linkGuests } from "@minutewell/domain/people/linkGuests";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";

import type { Repositories } from "../../port/database";

export type SavedEdits = {
  tx: Repositories;
  companyId: string;
  /** As they now are, consequences included, and `editsOf` each entity. */
  records: Pick<WorkingSet, "get" | "require" | "getMany" | "list" | "editsOf">;
  /** The user who edited a record by hand: not by upload, generation or consequence. */
  editorOf(entity: EntityName, id: string): string | undefined;
};

/** Runs inside every transaction that edits records, so it must be quick when idle. */
export type Reaction = (saved: SavedEdits) => Promise<void>;

/** Adds the edits' consequences, stamps them all and writes records and feeds. */
export async function saveState(
  tx: Repositories,
  state: CompanyState,
  stamp: number,
): Promise<Delivery[]> {
  const { companyId, records } = state;
  await linkGuests(records);
  await settle(records);
  for (const { entity, after } of records.edits()) {
    if (after) await records.putAny(entity, { ...after, updatedAt: stamp });
  }

  const shifts = await findShifts(state);
  const own = deliveriesOf(
    shifts.filter(
      ({ entity, before, after }) => !canBeBorrowed(entity, after ?? before),
    ),
  );
  await Promise.all([
    tx.records.save(companyId, records.edits()),
    tx.feed.deliver(companyId, stamp, own),
  ]);
  const borrowed = deliveriesOf(await findBorrowedShifts(state, shifts));
  await tx.feed.deliver(companyId, stamp, borrowed);
  return [...own, ...borrowed];
}
