import {
  canBeBorrowed,
  findBorrowedShifts,
} from "@minutewell/domain/access/borrowing";
import type {
  CompanyState,
  Delivery,
} from "@minutewell/domain/access/companyState";
import {
  deliveriesOf,
  findShifts,
  type Shift,
} from "@minutewell/domain/access/shifts";
import type { RecordEdit } from "@minutewell/domain/change/workingSet";
import { linkGuests } from "@minutewell/domain/people/linkGuests";

import type { Repositories } from "../../port/database";
import type { Tick } from "./clockRepository";
import type { Step } from "./step";

/** Whole, but for the deliveries of what users see by reference. */
export type PlannedStep = Step & {
  edits: RecordEdit[];
  deliveries: Delivery[];
  shifts: Shift[];
};

/** Stamps the edits and works out who gets them. */
export async function planStep(
  state: CompanyState,
  tick: Tick,
): Promise<PlannedStep> {
  const { companyId, records } = state;
  if (records.isEdited("person")) await linkGuests(records);
  records.absorb(
    records.edits().map(({ entity, id, after }) => ({
      entity,
      id,
      after: after && { ...after, updatedAt: tick.stamp },
    })),
  );

  const shifts = await findShifts(state);
  const deliveries = deliveriesOf(
    shifts.filter(
      ({ entity, before, after }) => !canBeBorrowed(entity, after ?? before),
    ),
  );
  return { companyId, tick, edits: records.edits(), deliveries, shifts };
}

/** Writes records and feeds, and returns all that was delivered. */
export async function saveStep(
  tx: Repositories,
  state: CompanyState,
  step: PlannedStep,
): Promise<Delivery[]> {
  const { companyId, tick, shifts } = step;
  await tx.steps.save(step);
  const deliveries = deliveriesOf(await findBorrowedShifts(state, shifts));
  if (deliveries.length > 0)
    await tx.steps.save({ companyId, tick, deliveries });
  return [...step.deliveries, ...deliveries];
}
