import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { useRestoreBackup } from "./useRestoreBackup";

export function RestoreLink(): ReactNode {
  const { t } = useTranslation("backup");
  const restore = useRestoreBackup();
  return (
    <Button variant="link" label={t("restore.action")} onPress={restore} />
  );
}
