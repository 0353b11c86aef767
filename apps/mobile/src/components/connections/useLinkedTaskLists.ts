import {
  type TaskProvider,
  taskLinkId,
  taskProviders,
} from "@minutewell/domain/taskList/taskLinkSchema";

import { useRecords } from "../../hooks/useRecords";
import { useAccount } from "../../session/WorkspaceContext";

/** The task lists that are connected, as of the last sync. */
export function useLinkedTaskLists(): TaskProvider[] | undefined {
  const { userId } = useAccount();
  return useRecords(["taskLinks", userId], async (reader) => {
    const ids = taskProviders.map((name) => taskLinkId(userId, name));
    const links = await reader.getMany("taskLink", ids);
    return [...links.values()].flatMap(({ connected, provider }) =>
      connected ? provider : [],
    );
  }).data;
}
