import type { LeftBehind } from "@minutewell/sync/backup/writeBackup";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { Dialog } from "../common/Dialog";
import { Text } from "../common/Text";

type Props = { left: LeftBehind; onClose(): void };

export function LeftBehindDialog({ left, onClose }: Props): ReactNode {
  const { t } = useTranslation("backup");
  const kinds = (["files", "recordings"] as const).filter((kind) => left[kind]);
  return (
    <Dialog
      title={t("save.done")}
      onClose={onClose}
      footer={
        <Button
          className="grow"
          label={t("save.acknowledge")}
          onPress={onClose}
        />
      }
    >
      {kinds.map((kind) => (
        <Text key={kind} tone="muted">
          {t(`save.${kind}`, { count: left[kind] })}
        </Text>
      ))}
    </Dialog>
  );
}
