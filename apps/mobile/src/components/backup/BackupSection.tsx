import type { LeftBehind } from "@minutewell/sync/backup/writeBackup";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Download from "lucide-react-native/icons/download";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useWorkspace } from "../../session/WorkspaceContext";
import { ActionRow } from "../common/ActionRow";
import { ListCard } from "../common/Card";
import { Section } from "../common/Section";
import { LeftBehindDialog } from "./LeftBehindDialog";
import { useExportBackup } from "./useExportBackup";
import { useRestoreBackup } from "./useRestoreBackup";

export function BackupSection(): ReactNode {
  const { t } = useTranslation("backup");
  const { account } = useWorkspace();
  const [left, setLeft] = useState<LeftBehind>();
  const exportBackup = useExportBackup(setLeft);
  const restoreBackup = useRestoreBackup();

  return (
    <Section title={t("heading")}>
      <ListCard>
        <ActionRow
          icon={Download}
          title={t("save.action")}
          caption={t("save.hint")}
          action={exportBackup}
        />
        {!account && (
          <ActionRow
            icon={ArchiveRestore}
            title={t("restore.action")}
            caption={t("restore.hint")}
            action={restoreBackup}
          />
        )}
      </ListCard>
      {left && (
        <LeftBehindDialog left={left} onClose={() => setLeft(undefined)} />
      )}
    </Section>
  );
}
