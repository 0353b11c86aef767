import type { ItemSide } from "@minutewell/domain/actionItem/readItemList";

import { useRecords } from "../../hooks/useRecords";
import { readCountedItems } from "../../repositories/itemRepository";
import { useWorkspace } from "../../session/WorkspaceContext";

export function useOpenCount(
  side: ItemSide,
  enabled = true,
): number | undefined {
  const { personId } = useWorkspace();
  return useRecords(
    ["openCount", side],
    async (reader) => (await readCountedItems(reader, personId, side)).length,
    { enabled },
  ).data;
}
