import type { Endpoint, EndpointReply } from "@minutewell/protocol/endpoint";
import { useIsFocused } from "@react-navigation/native";
import {
  keepPreviousData,
  type UseQueryResult,
  useQuery,
} from "@tanstack/react-query";

import { useSyncStatus } from "../session/useSyncStatus";
import { useAccount } from "../session/WorkspaceContext";

/**
 * What only the server knows. It is read again when the screen comes into
 * view, when the connection returns and when `version` changes.
 */
export function useServerData<Declared extends Endpoint & { params?: never }>(
  endpoint: Declared,
  version?: unknown,
): UseQueryResult<EndpointReply<Declared>> {
  const { api, userId, companyId } = useAccount();
  const problem = useSyncStatus((status) => status.problem);
  return useQuery({
    queryKey: ["server", companyId, userId, endpoint.path, version, problem],
    queryFn: ({ signal }) => api.call(endpoint, { signal } as never),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
