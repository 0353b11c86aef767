import { readKnownPeople } from "@minutewell/domain/people/knownPeople";
import type { Person } from "@minutewell/domain/people/personSchema";

import { useRecords } from "../../hooks/useRecords";

export function useKnownPeople(): readonly Person[] {
  return useRecords(["knownPeople"], readKnownPeople).data ?? [];
}
