import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useWorkspace } from "../../session/WorkspaceContext";
import { AccountSection } from "../account/AccountSection";
import { BackupSection } from "../backup/BackupSection";
import { CalendarsSection } from "../calendars/CalendarsSection";
import { Screen } from "../common/Screen";
import { TitleHeader } from "../common/ScreenHeader";
import { ConnectionsSection } from "../connections/ConnectionsSection";
import { RemindersSection } from "../reminders/RemindersSection";
import { SyncSection } from "../sync/SyncSection";
import { ReceivedInvitations } from "../team/ReceivedInvitations";
import { TeamSection } from "../team/TeamSection";
import { DataSection } from "./DataSection";
import { ProfileSection } from "./ProfileSection";
import { ThemeSection } from "./ThemeSection";

export function SettingsPage(): ReactNode {
  const { t } = useTranslation();
  const { account } = useWorkspace();
  return (
    <Screen header={<TitleHeader title={t("tabs.settings")} />}>
      {account && <ReceivedInvitations />}
      <ProfileSection />
      {account && <AccountSection />}
      {account && <TeamSection />}
      <SyncSection />
      <CalendarsSection />
      <RemindersSection />
      {account && <ConnectionsSection />}
      <ThemeSection />
      <BackupSection />
      <DataSection />
    </Screen>
  );
}
