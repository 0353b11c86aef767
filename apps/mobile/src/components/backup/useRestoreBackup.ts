import type { PickedFile } from "@minutewell/ports/pickers";
import { BackupError } from "@minutewell/sync/backup/backupFormat";
import { openBackup } from "@minutewell/sync/backup/openBackup";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";
import { usePorts } from "../../contexts/PortsContext";
import { useShowFailure } from "../../hooks/useShowFailure";
import { useSession } from "../../session/SessionContext";
import { showError, showNotice } from "../../toast/toast";
import { useConfirm } from "../common/ConfirmProvider";

export function useRestoreBackup(): () => Promise<void> {
  const { t } = useTranslation("backup");
  const { pickers } = usePorts();
  const { restore } = useSession();
  const formats = useFormats();
  const confirm = useConfirm();
  const showFailure = useShowFailure();

  async function offer({ name, sizeBytes, uri }: PickedFile): Promise<void> {
    try {
      const backup = await openBackup({
        sizeBytes,
        read: (start, length) => pickers.readPart(uri, start, length),
      });
      const confirmed = await confirm({
        title: t("restore.confirmTitle"),
        body: t("restore.confirmBody", {
          name,
          date: formats.fullDate(backup.createdAt),
          meetings: t("restore.meetings", { count: backup.counts.meetings }),
          files: t("restore.files", { count: backup.counts.files }),
        }),
        confirmLabel: t("restore.confirm"),
      });
      if (!confirmed) return;
      await restore(backup);
      showNotice(t("restore.done"));
    } catch (error) {
      if (error instanceof BackupError) {
        return showError(t(`refused.${error.reason}`, { name }));
      }
      console.error(error);
      showError(t("restore.unfinished", { name }));
    } finally {
      pickers.discard(uri);
    }
  }

  async function choose(): Promise<void> {
    for (const file of await pickers.chooseFiles()) await offer(file);
  }

  return () => choose().catch(showFailure);
}
