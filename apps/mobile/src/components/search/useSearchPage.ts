import { termsOf } from "@minutewell/domain/search/searchQuery";
import type { SearchResults } from "@minutewell/sync/search/searchIndex";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { useRecords } from "../../hooks/useRecords";
import { useWorkspace } from "../../session/WorkspaceContext";

export const searchFilters = ["all", "decision", "item"] as const;

const MEETINGS_PER_PAGE = 8;

export type Asked = { typed: string; filter: (typeof searchFilters)[number] };

/** Results name their question, since they stay on screen while the next one is answered. */
export type Answer = SearchResults &
  Pick<Asked, "filter"> & { terms: string[] };

export function useSearchPage(): Asked & {
  /** Null while nothing is typed. */
  query: UseQueryResult<Answer | null>;
  ask(change: Partial<Asked>): void;
  loadMore(): void;
} {
  const { search } = useWorkspace().replica;
  const [asked, setAsked] = useState<Asked>({ typed: "", filter: "all" });
  const [limit, setLimit] = useState(MEETINGS_PER_PAGE);
  const { filter } = asked;
  const terms = termsOf(asked.typed);

  const query = useRecords(
    ["search", terms, filter, limit],
    async (_reader, subjects) => {
      if (terms.length === 0) {
        // A failure shows once there is something to search for.
        search.prepare().catch(() => {});
        return null;
      }
      const kind = filter === "all" ? undefined : filter;
      const results = await search.find({ terms, kind }, limit, subjects);
      return { ...results, terms, filter };
    },
    { keepPrevious: true },
  );

  return {
    ...asked,
    query,
    ask(change) {
      setAsked({ ...asked, ...change });
      setLimit(MEETINGS_PER_PAGE);
    },
    loadMore() {
      if (query.data?.hasMore && !query.isPlaceholderData) setLimit(2 * limit);
    },
  };
}
