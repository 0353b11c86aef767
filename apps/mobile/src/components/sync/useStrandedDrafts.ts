import { recordKey } from "@minutewell/domain/record/entityRegistry";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { clearKeptStore } from "../../hooks/useKeptStore";
import { useSyncStatus } from "../../session/useSyncStatus";
import { useWorkspace } from "../../session/WorkspaceContext";
import { findStrandedDrafts, type KeptDraft } from "./keptDrafts";

const ANY_MEETING = recordKey("meeting", "");

export function useStrandedDrafts(): {
  drafts: KeptDraft[];
  discard(): Promise<void>;
} {
  const workspace = useWorkspace();
  const { replica, storeName } = workspace;
  // While the store is not whole, a missing meeting proves nothing.
  const isWhole = !useSyncStatus(({ step }) => step);
  const { data, refetch } = useQuery({
    queryKey: ["strandedDrafts", storeName],
    queryFn: () => findStrandedDrafts(workspace),
    enabled: isWhole,
    gcTime: 0,
    // Without data, a refetch would join the first read instead of repeating it.
    initialData: [],
  });

  useEffect(() => {
    if (!isWhole) return;
    return replica.subscribe((subjects) => {
      if ([...subjects].some((each) => each.startsWith(ANY_MEETING))) {
        void refetch();
      }
    });
  }, [isWhole, refetch, replica]);

  const drafts = isWhole ? data : [];
  return {
    drafts,
    async discard() {
      for (const { name } of drafts) await clearKeptStore(workspace, name);
      await refetch();
    },
  };
}
