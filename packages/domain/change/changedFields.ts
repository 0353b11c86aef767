/**
 * The fields that differ from the record's, or null if none do. Writing the
 * others too would overrule a teammate's edit of them.
 */
export function changedFields<Fields extends object>(
  record: NoInfer<Required<Fields>>,
  fields: Fields,
): Partial<Fields> | null {
  const changed = Object.entries(fields).filter(
    ([field, value]) =>
      value !== undefined && value !== record[field as keyof Fields],
  );
  return changed.length > 0
    ? (Object.fromEntries(changed) as Partial<Fields>)
    : null;
}
