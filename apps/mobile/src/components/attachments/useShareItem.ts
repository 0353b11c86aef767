import type { Attachment } from "@minutewell/domain/attachment/attachmentSchema";
import { safeFileName } from "@minutewell/domain/exporting/fileName";
import Download from "lucide-react-native/icons/download";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { usePorts } from "../../contexts/PortsContext";
import { useExportFile } from "../../hooks/useExportFile";
import { useSingleFlight } from "../../hooks/useSingleFlight";
import { useWorkspace } from "../../session/WorkspaceContext";
import { showError } from "../../toast/toast";
import type { MenuItem } from "../common/Menu";

/** Hands a photo or file to the user, fetching it first if need be. */
export function useShareItem(attachment: Attachment): MenuItem {
  const { t } = useTranslation("attachments");
  const ports = usePorts();
  const { files } = useWorkspace();
  const exportFile = useExportFile();
  const { fileName, mimeType } = attachment;

  const { run: onPress } = useSingleFlight(async () => {
    const path = await files.locate(attachment).catch(() => null);
    const content = path ? await ports.files.read(path) : null;
    if (!content) return showError(t("downloadFailed", { name: fileName }));
    const name = safeFileName(fileName);
    await exportFile(async () => ({ name, mimeType, content }));
  });

  return Platform.OS === "web"
    ? { label: t("download"), icon: Download, onPress }
    : { label: t("share"), icon: Share, onPress };
}
