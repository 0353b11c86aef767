import { useTranslation } from "react-i18next";

import { useSyncStatus } from "../../session/useSyncStatus";

export function useTransferLabel(): string {
  const { t } = useTranslation("sync");
  const uploading = useSyncStatus(
    ({ bringing, step }) => bringing || step === "upload",
  );
  return t(uploading ? "uploading" : "downloading");
}
