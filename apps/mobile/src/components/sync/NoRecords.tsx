import CloudDownload from "lucide-react-native/icons/cloud-download";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSyncStatus } from "../../session/useSyncStatus";
import { EmptyState } from "../common/EmptyState";

/** The empty state for records, which during a first sync may only have yet to arrive. */
export function NoRecords(props: ComponentProps<typeof EmptyState>): ReactNode {
  const { t } = useTranslation("sync");
  const arriving = useSyncStatus(({ step }) => step === "download");
  if (!arriving) return <EmptyState {...props} />;
  return (
    <EmptyState
      icon={CloudDownload}
      title={t("arriving.title")}
      body={t("arriving.body")}
    />
  );
}
