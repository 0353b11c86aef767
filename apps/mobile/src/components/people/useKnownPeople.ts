import {
  type Guests,
  readKnownPeople,
} from "@minutewell/domain/people/knownPeople";
import type { Person } from "@minutewell/domain/people/personSchema";

import { useRecords } from "../../hooks/useRecords";

export function useKnownPeople(guests: Guests): readonly Person[] {
  const { data = [] } = useRecords(
    ["knownPeople", guests],
    (reader) => readKnownPeople(reader, guests),
    { keepPrevious: true },
  );
  return data;
}
