import { parse, v5 } from "uuid";

// Part of the stored format: another namespace would give every derived record a twin.
const NAMESPACE = parse("7d0c5b0e-3f1a-4c57-9b0e-6a1f4e2d8c35");

/** The id that every device arrives at for the same thing. */
export function derivedId(...parts: (string | number)[]): string {
  return v5(JSON.stringify(parts), NAMESPACE);
}
