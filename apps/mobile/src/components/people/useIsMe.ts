import { readOwnPersonIds } from "@minutewell/domain/people/identity";
import { useCallback } from "react";

import { useRecords } from "../../hooks/useRecords";
import { useWorkspace } from "../../session/WorkspaceContext";

export function useIsMe(): (personId: string) => boolean {
  const { personId } = useWorkspace();
  const { data: ownIds } = useRecords(["ownPersonIds"], (reader) =>
    readOwnPersonIds(reader, personId),
  );
  return useCallback(
    (id) => ownIds?.includes(id) ?? id === personId,
    [ownIds, personId],
  );
}
