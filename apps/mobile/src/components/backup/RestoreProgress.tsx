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
    <EmptyState
      alone
      icon={ArchiveRestore}
      title={t("restore.running")}
      body={t("restore.progress", { percent })}
    >
      <View
        accessible
        role="progressbar"
        aria-label={t("restore.running")}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-1.5 w-[240px] overflow-hidden rounded-full bg-line"
      >
        <View
          className="h-full rounded-full bg-accent"
          style={{ width: `${percent}%` }}
        />
      </View>
    </EmptyState>
  );
}
