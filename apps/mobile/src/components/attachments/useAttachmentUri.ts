import type { Attachment } from "@minutewell/domain/attachment/attachmentSchema";
import { attachmentPath } from "@minutewell/sync/files/filePaths";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";

import { usePorts } from "../../contexts/PortsContext";
import { useSyncStatus } from "../../session/useSyncStatus";
import { useWorkspace } from "../../session/WorkspaceContext";

/** Null unless the bytes are on this device. Photos are fetched to be shown, files only when asked for. */
export function useAttachmentUri(
  attachment: Attachment,
): UseQueryResult<string | null> {
  const ports = usePorts();
  const { files, storeName } = useWorkspace();
  // A download that failed offline is tried again once the server answers.
  const reachable = useSyncStatus(({ problem }) => problem === null);
  const { id, kind, remoteKey } = attachment;
  return useQuery({
    queryKey: [id, storeName, remoteKey, reachable],
    async queryFn() {
      if (kind === "photo") await files.locate(attachment);
      return ports.files.uriOf(attachmentPath(storeName, attachment));
    },
    placeholderData: (uri, earlier) =>
      earlier?.queryKey[0] === id ? uri : undefined,
  });
}
