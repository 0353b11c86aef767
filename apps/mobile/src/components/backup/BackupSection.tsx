import type { LeftBehind } from "@minutewell/sync/backup/writeBackup";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Download from "lucide-react-native/icons/download";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useSingleFlight } from "../../hooks/useSingleFlight";
import { useWorkspace } from "../../session/WorkspaceContext";
import { useTheme } from "../../theme/ThemeProvider";
import { ListCard } from "../common/Card";
import { ListRow } from "../common/ListRow";
import { Section } from "../common/Section";
import { LeftBehindDialog } from "./LeftBehindDialog";
import { useExportBackup } from "./useExportBackup";
import { useRestoreBackup } from "./useRestoreBackup";

export function BackupSection(): ReactNode {
  const { t } = useTranslation("backup");
  const { account } = useWorkspace();
  const { colors } = useTheme();
  const [left, setLeft] = useState<LeftBehind>();
  const exporting = useSingleFlight(useExportBackup(setLeft));
  const restoring = useSingleFlight(useRestoreBackup());
  const spinner = <ActivityIndicator aria-hidden color={colors.muted} />;

  return (
    <Section title={t("heading")}>
      <ListCard>
        <ListRow
          icon={Download}
          title={t("save.action")}
          caption={t("save.hint")}
          aria-busy={exporting.pending}
          trailing={exporting.pending && spinner}
          onPress={exporting.run}
        />
        {!account && (
          <ListRow
            icon={ArchiveRestore}
            title={t("restore.action")}
            caption={t("restore.hint")}
            aria-busy={restoring.pending}
            trailing={restoring.pending && spinner}
            onPress={restoring.run}
          />
        )}
      </ListCard>
      {left && (
        <LeftBehindDialog left={left} onClose={() => setLeft(undefined)} />
      )}
    </Section>
  );
}
