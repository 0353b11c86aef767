import { parse, v5 } from "uuid";

// Part of the stored format: another namespace would give every derived record a twin.
const NAMESPACE = parse("7d0c5b0e-3f1a-4c57-9b0e-6a1f4e2d8c35");

/** The id that every device arrives at for the same thing. */
export function derivedId(...parts: (string | number)[]): string {
  return v5(JSON.stringify(parts), NAMESPACE);
}

// UUID version 8 marks an id whose first half comes from its parent.
function prefixWithin(parentId: string): string {
  const id = derivedId("within", parentId);
  return `${id.slice(0, 14)}8${id.slice(15, 19)}`;
}

/** A derived id kept for what belongs to this meeting, series or creator, so that nobody who foresees it can take it. */
export function derivedIdWithin(parentId: string, name: string): string {
  return prefixWithin(parentId) + derivedId(parentId, name).slice(19);
}

export function mayHaveId(id: string, parentId: string): boolean {
  return id[14] !== "8" || id.startsWith(prefixWithin(parentId));
}
