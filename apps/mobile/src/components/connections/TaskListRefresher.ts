import { syncConnectionEndpoint } from "@minutewell/protocol/connection/connectionEndpoints";
import { useEffect } from "react";

import { usePorts } from "../../contexts/PortsContext";
import { useAccount } from "../../session/WorkspaceContext";
import { useLinkedTaskLists } from "./useLinkedTaskLists";

/** Someone who comes back from ticking a task should not have to wait for the next poll. */
export function TaskListRefresher(): null {
  const { api } = useAccount();
  const { foreground } = usePorts();
  const linked = useLinkedTaskLists();
  useEffect(
    () =>
      foreground.onReturn(() => {
        for (const service of linked ?? []) {
          // If this fails, the poll still comes.
          api
            .call(syncConnectionEndpoint, { params: { service } })
            .catch(() => {});
        }
      }),
    [api, foreground, linked],
  );
  return null;
}
