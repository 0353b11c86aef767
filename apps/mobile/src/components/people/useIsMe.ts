import { readOwnPersonIds } from "@minutewell/domain/people/identity";

import { useRecords } from "../../hooks/useRecords";
import { useWorkspace } from "../../session/WorkspaceContext";

export function useIsMe(): (personId: string) => boolean {
  const { personId } = useWorkspace();
  const { data: ownIds = [personId] } = useRecords(["ownPersonIds"], (reader) =>
    readOwnPersonIds(reader, personId),
  );
  return (id) => ownIds.includes(id);
}
