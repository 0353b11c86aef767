import { derivedId } from "./derivedId";

// Whoever knows what an id is derived from can foresee it. The first half of a
// reserved one says whom it is kept for, and the server lets nobody else take it.

/** The people of a meeting or series, one person, or those with one of these addresses. */
type Holder =
  { roomId: string } | { personId: string } | { addresses: readonly string[] };

/** UUID version 8 marks them. */
export function isReserved(id: string): boolean {
  return id[14] === "8";
}

function partsOf(holder: Holder): string[] {
  if ("roomId" in holder) return ["room", holder.roomId];
  if ("personId" in holder) return ["person", holder.personId];
  return ["addresses", ...[...holder.addresses].sort()];
}

function prefixOf(holder: Holder): string {
  const id = derivedId(...partsOf(holder));
  return `${id.slice(0, 14)}8${id.slice(15, 19)}`;
}

export function reservedId(
  holder: Holder,
  ...name: (string | number)[]
): string {
  const prefix = prefixOf(holder);
  return prefix + derivedId(prefix, ...name).slice(prefix.length);
}

export function isReservedFor(holder: Holder, id: string): boolean {
  return id.startsWith(prefixOf(holder));
}
