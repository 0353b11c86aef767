import { type EntityName, entityNames } from "./entityDefinition";
import type { AnyRecord } from "./entityRegistry";
import { type AnyIndex, type IndexName, recordIndexes } from "./recordIndexes";
import type { IndexQuery } from "./recordReader";
import { idsIn } from "./references";

// A key is `index group sort id` in ASCII, so that every store orders keys alike.
const SEPARATOR = " ";
const ABOVE_ALL = "\u007f";

/** Keys strictly between the two. */
export type KeyRange = { above: string; below: string };

const indexesOfEntity = new Map(
  entityNames.map((entity) => [
    entity,
    (Object.keys(recordIndexes) as IndexName[]).filter(
      (name) => recordIndexes[name].entity === entity,
    ),
  ]),
);

function sortable(value: unknown): string {
  return typeof value === "number"
    ? String(Math.max(0, value)).padStart(16, "0")
    : String(value ?? "");
}

/** The start of all keys in one group of an index. */
export function groupPrefix(name: IndexName, key = ""): string {
  return name + SEPARATOR + encodeURIComponent(key) + SEPARATOR;
}

export function groupPrefixOf(indexKey: string): string {
  const groupStart = indexKey.indexOf(SEPARATOR) + 1;
  return indexKey.slice(0, indexKey.indexOf(SEPARATOR, groupStart) + 1);
}

function position({ sort }: AnyIndex, record: AnyRecord): string {
  return sortable(sort && record[sort]) + SEPARATOR + record.id;
}

function keysIn(name: IndexName, record: AnyRecord): string[] {
  const index: AnyIndex = recordIndexes[name];
  for (const field in index.where) {
    if (!index.where[field]?.includes(record[field])) return [];
  }
  const group = index.by ? (record[index.by] as string[] | string | null) : "";
  if (group === null) return [];
  const place = position(index, record);
  // Joined, a key is one string in memory and not a chain of its parts.
  return (Array.isArray(group) ? group : [group]).map((key) =>
    [groupPrefix(name, key), place].join(""),
  );
}

export function indexKeysOf(entity: EntityName, record: AnyRecord): string[] {
  const names = indexesOfEntity.get(entity) ?? [];
  let keys: string[] = [];
  for (const name of names) keys = keys.concat(keysIn(name, record));
  return keys;
}

export function prefixRange(prefix: string): KeyRange {
  return { above: prefix, below: prefix + ABOVE_ALL };
}

export function keyRangeOf(name: IndexName, query: IndexQuery): KeyRange {
  const prefix = groupPrefix(name, query.key);
  const range = prefixRange(prefix);
  if (query.from !== undefined) range.above = prefix + sortable(query.from);
  if (query.before !== undefined) range.below = prefix + sortable(query.before);
  if (query.after) {
    range[query.descending ? "below" : "above"] =
      prefix + position(recordIndexes[name], query.after);
  }
  return range;
}

/** Answers an index query from records that are in memory. */
export function selectByIndex(
  name: IndexName,
  query: IndexQuery,
  records: readonly AnyRecord[],
): AnyRecord[] {
  const { above, below } = keyRangeOf(name, query);
  const direction = query.descending ? -1 : 1;
  const { by }: AnyIndex = recordIndexes[name];
  return records
    .filter((record) => !by || idsIn(record, by).includes(query.key ?? ""))
    .flatMap((record) => keysIn(name, record).map((key) => ({ key, record })))
    .filter(({ key }) => key > above && key < below)
    .sort((a, b) => (a.key < b.key ? -direction : direction))
    .slice(0, query.limit)
    .map(({ record }) => record);
}
