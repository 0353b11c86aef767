import { RuleError } from "../ruleError";

type Placed = { id: string; order: number };

/** The places that change when a record moves to where another one is now. */
export function reorder(
  records: readonly Placed[],
  movedId: string,
  targetId: string,
): Placed[] {
  const from = records.findIndex(({ id }) => id === movedId);
  const to = records.findIndex(({ id }) => id === targetId);
  if (to < 0) throw new RuleError("recordGone");

  const moved = [...records];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved.flatMap((record, order) =>
    record.order === order ? [] : { id: record.id, order },
  );
}
