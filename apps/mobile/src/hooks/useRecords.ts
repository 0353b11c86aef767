import {
  keepPreviousData,
  type UseQueryResult,
  useQuery,
} from "@tanstack/react-query";

import type { Read } from "../session/recordQueries";
import { useWorkspace } from "../session/WorkspaceContext";

/**
 * What `read` returns, read again whenever a record that it looked at changes.
 * The key names the read and holds all of its arguments.
 */
export function useRecords<Data extends NonNullable<unknown> | null>(
  key: readonly unknown[],
  read: Read<Data>,
  options: { enabled?: boolean; keepPrevious?: boolean } = {},
): UseQueryResult<Data> {
  const { queries } = useWorkspace();
  return useQuery<Data>({
    ...queries.optionsFor(key, read),
    enabled: options.enabled,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
}
