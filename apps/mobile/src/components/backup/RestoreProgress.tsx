import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { type StoreApi, useStore } from "zustand";

import { EmptyState } from "../common/EmptyState";

type Props = { percentDone: StoreApi<number | null> };

/** Stands in for the whole app while its store is being restored. */
export function RestoreProgress({ percentDone }: Props): ReactNode {
  const { t } = useTranslation("backup");
  const percent = useStore(percentDone);
  if (percent === null) return null;
  return (
    <View role="main" className="flex-1 justify-center">
      <EmptyState
        icon={ArchiveRestore}
        title={t("restore.running")}
        body={t("restore.progress", { percent })}
      />
    </View>
  );
}
