import type { Attachment } from "@minutewell/domain/attachment/attachmentSchema";
import { fileNameFor } from "@minutewell/domain/exporting/fileName";
import {
  type LeftBehind,
  writeBackup,
} from "@minutewell/sync/backup/writeBackup";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";
import { usePorts } from "../../contexts/PortsContext";
import { useWorkspace } from "../../session/WorkspaceContext";
import { showError } from "../../toast/toast";

export function useExportBackup(
  onLeftBehind: (left: LeftBehind) => void,
): () => Promise<void> {
  const { t } = useTranslation(["backup", "common"]);
  const ports = usePorts();
  const { account, clock, files, personId, replica } = useWorkspace();
  const { today } = useFormats();

  async function readFile(attachment: Attachment): Promise<Uint8Array | null> {
    const path = await files.locate(attachment).catch(() => null);
    return path === null ? null : ports.files.read(path);
  }

  return async () => {
    if (account?.sync.status.getState().step === "download") {
      return showError(t("save.notWhole"));
    }
    let left: LeftBehind = { recordings: 0, files: 0 };
    try {
      await ports.fileExporter.offer({
        name: fileNameFor(t("save.fileName", { date: today }), "zip"),
        mimeType: "application/zip",
        async content(append) {
          const source = { replica, personId, now: clock.now(), readFile };
          left = await writeBackup(source, append);
        },
      });
      if (left.recordings + left.files > 0) onLeftBehind(left);
    } catch (error) {
      console.error(error);
      showError(t("common:failure.export"));
    }
  };
}
