import { reminderTime } from "@minutewell/domain/reminder/digest";
import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";
import { useShowFailure } from "../../hooks/useShowFailure";
import { useWorkspace } from "../../session/WorkspaceContext";
import { Card } from "../common/Card";
import { Section } from "../common/Section";
import { SwitchRow } from "../common/SwitchRow";
import { PermissionBanner } from "./PermissionBanner";
import { useReminders } from "./RemindersProvider";

export function RemindersSection(): ReactNode {
  const { t } = useTranslation("reminders");
  const { account } = useWorkspace();
  const { time, today, timeZone } = useFormats();
  const reminders = useReminders();
  const showFailure = useShowFailure();
  if (!reminders) return null;

  return (
    <Section title={t("settings.heading")}>
      <Card>
        <SwitchRow
          icon={Bell}
          title={t("settings.toggle")}
          caption={t(account ? "settings.accountHint" : "settings.hint", {
            time: time(reminderTime(today, timeZone)),
          })}
          value={reminders.enabled}
          onChange={(on) => reminders.setEnabled(on).catch(showFailure)}
        />
      </Card>
      <PermissionBanner explainsDenial />
    </Section>
  );
}
