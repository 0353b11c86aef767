import type { Person } from "@minutewell/domain/people/personSchema";

import { useRecords } from "../../hooks/useRecords";

export function usePerson(id: string | null): Person | null {
  const { data = null } = useRecords(
    ["personOrNull", id],
    async (reader) => (id && (await reader.get("person", id))) || null,
  );
  return data;
}
