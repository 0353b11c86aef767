import { SECOND } from "@minutewell/domain/time/duration";
import { BLANK_TEXTS } from "@minutewell/sync/store/searchRows";
import { useEffect } from "react";

import { useWorkspace } from "../../session/WorkspaceContext";

const LULL = 5 * SECOND;
const BREATHER = 20;

/** Fills the search index in lulls, so that a launch, a sync and a search seldom wait for it. */
export function SearchKeeper(): null {
  const { replica } = useWorkspace();

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function fillAfter(delay: number): void {
      clearTimeout(timeout);
      const own = setTimeout(async () => {
        // The next search tries again, and shows the failure.
        const hasMore = await replica.search.fillSome().catch(() => false);
        if (hasMore && timeout === own) fillAfter(BREATHER);
      }, delay);
      timeout = own;
    }

    fillAfter(LULL);
    const unsubscribe = replica.subscribe((subjects) => {
      if (subjects.has(BLANK_TEXTS)) fillAfter(LULL);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeout);
      timeout = undefined;
    };
  }, [replica]);

  return null;
}
