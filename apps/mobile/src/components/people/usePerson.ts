import type { Person } from "@minutewell/domain/people/personSchema";

import { useRecords } from "../../hooks/useRecords";

export function usePerson(id: string | null): Person | null {
  const { data = null } = useRecords(
    ["personOrNull", id],
    async (reader) => (id && (await reader.get("person", id))) || null,
  );
  return data;
}

/** While other ids are being read, it still gives the people of the last ones. */
export function usePeople(ids: readonly (string | undefined)[]): Person[] {
  const stored = ids.filter((id) => id !== undefined);
  const { data = [] } = useRecords(
    ["people", stored],
    async (reader) => [...(await reader.getMany("person", stored)).values()],
    { keepPrevious: true },
  );
  return data;
}
