import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../common/Screen";
import { TitleHeader } from "../common/ScreenHeader";
import { SyncSection } from "../sync/SyncSection";
import { DataSection } from "./DataSection";
import { ProfileSection } from "./ProfileSection";
import { ThemeSection } from "./ThemeSection";

export function SettingsPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<TitleHeader title={t("tabs.settings")} />}>
      <ProfileSection />
      <SyncSection />
      <ThemeSection />
      <DataSection />
    </Screen>
  );
}
