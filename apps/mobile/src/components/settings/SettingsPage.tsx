import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useWorkspace } from "../../session/WorkspaceContext";
import { NoAccountSection } from "../account/NoAccountSection";
import { OwnAccountSection } from "../account/OwnAccountSection";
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
import { ThemeSection } from "./ThemeSection";

/** Who you are, what is connected, how the app behaves, then your data, with what deletes it last. */
export function SettingsPage(): ReactNode {
  const { t } = useTranslation();
  const { account } = useWorkspace();
  return (
    <Screen header={<TitleHeader title={t("tabs.settings")} />}>
      {account && <ReceivedInvitations />}
      {account ? <OwnAccountSection /> : <NoAccountSection />}
      {account && <TeamSection />}
      <CalendarsSection />
      {account && <ConnectionsSection />}
      <RemindersSection />
      <ThemeSection />
      {account && <SyncSection />}
      <BackupSection />
      <DataSection />
    </Screen>
  );
}
