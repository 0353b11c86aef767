import type { EntityName } from "../record/entityDefinition";
import type { AnyRecord } from "../record/entityRegistry";
import { idsIn, type Reference } from "../record/references";
import { type Audience, audienceOf, NOBODY, without } from "./audience";
import type { CompanyState } from "./companyState";
import { differ, type Shift } from "./shifts";

// Whoever sees a record may also read the guest or the series that it names here.
const lendingReferences: readonly Reference[] = [
  { entity: "participant", field: "personId", target: "person" },
  { entity: "seriesInvitee", field: "personId", target: "person" },
  { entity: "actionItem", field: "ownerId", target: "person" },
  { entity: "meeting", field: "seriesId", target: "series" },
];

/** Whether more users may see it than do in their own right. A series brings its KPIs. */
export function canBeBorrowed(
  entity: EntityName,
  record: AnyRecord | undefined,
): boolean {
  if (entity === "person") return Boolean(record?.creatorId);
  return entity === "series" || entity === "kpi";
}

/** Users who have gained a reason to see a record, and users who have lost one. */
type Reasons = { gained: Set<string>; lost: Set<string> };

function changedReasons(
  target: EntityName,
  shifts: Shift[],
): Map<string, Reasons> {
  const changed = new Map<string, Reasons>();

  function note(id: string, was: Audience, is: Audience): void {
    const reasons = changed.get(id) ?? { gained: new Set(), lost: new Set() };
    for (const userId of is) reasons.gained.add(userId);
    for (const userId of without(was, is)) reasons.lost.add(userId);
    changed.set(id, reasons);
  }

  for (const { entity, id, before, after, was, is } of shifts) {
    if (entity === target) note(id, was, is);
    if (entity === "kpi" && target === "series") {
      note(String((after ?? before)?.seriesId), NOBODY, NOBODY);
    }
    for (const reference of lendingReferences) {
      if (reference.entity !== entity || reference.target !== target) continue;
      const [named] = idsIn(before, reference.field);
      const [names] = idsIn(after, reference.field);
      if (named === names && !differ(was, is)) continue;
      if (named) note(named, was, NOBODY);
      if (names) note(names, NOBODY, is);
    }
  }
  return changed;
}

/** False if `findBorrowedShifts` is sure to find none. */
export function bearsOnBorrowed(shifts: Shift[]): boolean {
  return (["person", "series"] as const).some(
    (target) => changedReasons(target, shifts).size > 0,
  );
}

async function shiftsOf(
  target: "person" | "series",
  state: CompanyState,
  shifts: Shift[],
): Promise<Shift[]> {
  const reasons = changedReasons(target, shifts);
  if (reasons.size === 0) return [];
  const current = await state.records.getMany(target, reasons.keys());
  const edits = new Map(
    state.records.editsOf(target).map((edit) => [edit.id, edit]),
  );
  const changed = [...reasons]
    .map(([id, { gained, lost }]) => {
      const after = current.get(id);
      const before = edits.has(id) ? edits.get(id)?.before : after;
      return { id, before, after, gained, lost };
    })
    .filter(({ before, after }) => canBeBorrowed(target, after ?? before));
  if (changed.length === 0) return [];

  const inDoubt = changed.flatMap(({ id, gained, lost }) =>
    without(lost, gained).size > 0 ? id : [],
  );
  const [holders, ...stillNamed] = await Promise.all([
    state.holders(
      target,
      changed.map(({ id }) => id),
    ),
    ...lendingReferences
      .filter((reference) => reference.target === target && inDoubt.length > 0)
      .map((reference) => state.holdersOfReferrers(reference, inDoubt)),
  ]);

  const view = { companyId: state.companyId, reader: state.records };
  return Promise.all(
    changed.map(async ({ id, before, after, gained, lost }) => {
      const was = holders.get(id) ?? NOBODY;
      const is = after
        ? new Set([
            ...without(was, lost),
            ...gained,
            ...(await audienceOf(view, target, after)),
            ...stillNamed.flatMap((found) => [...(found.get(id) ?? [])]),
          ])
        : NOBODY;
      return { entity: target, id, before, after, was, is };
    }),
  );
}

async function kpiShifts(
  { records }: CompanyState,
  { id: seriesId, was, is }: Shift,
): Promise<Shift[]> {
  const edits = records
    .editsOf("kpi")
    .filter(({ before, after }) => (after ?? before)?.seriesId === seriesId);
  const kpis = differ(was, is)
    ? await records.list("kpisOfSeries", { key: seriesId })
    : [];
  const unedited = kpis
    .filter((kpi) => !edits.some(({ id }) => id === kpi.id))
    .map((kpi) => ({ id: kpi.id, before: kpi, after: kpi }));
  return [...edits, ...unedited].map((edit) => ({
    ...edit,
    entity: "kpi",
    was,
    is,
  }));
}

/**
 * The full audiences of the people, series and KPIs that `shifts` bear on.
 * The feeds must already hold the shifts of all other entities.
 */
export async function findBorrowedShifts(
  state: CompanyState,
  shifts: Shift[],
): Promise<Shift[]> {
  const [people, series] = await Promise.all([
    shiftsOf("person", state, shifts),
    shiftsOf("series", state, shifts),
  ]);
  const kpis = await Promise.all(
    series.map((shift) => kpiShifts(state, shift)),
  );
  return [...people, ...series, ...kpis.flat()];
}
