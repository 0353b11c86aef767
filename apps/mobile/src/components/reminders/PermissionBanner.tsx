import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePorts } from "../../contexts/PortsContext";
import { useShowFailure } from "../../hooks/useShowFailure";
import { Banner } from "../common/Banner";
import { useReminders } from "./RemindersProvider";

/** Offers the system's permission. Only Settings goes on to mention a refusal. */
export function PermissionBanner({
  explainsDenial,
}: {
  explainsDenial?: boolean;
}): ReactNode {
  const { t } = useTranslation("reminders");
  const { openSettings } = usePorts().notifier;
  const reminders = useReminders();
  const showFailure = useShowFailure();
  if (!reminders?.enabled || reminders.permission === "granted") return null;

  if (reminders.permission === "unasked") {
    return (
      <Banner
        icon={Bell}
        tone="accent"
        className="mt-2"
        message={t("permission.ask")}
        action={{
          label: t("permission.allow"),
          onPress: () => reminders.askPermission().catch(showFailure),
        }}
      />
    );
  }
  if (!explainsDenial) return null;
  return (
    <Banner
      icon={BellOff}
      className="mt-2"
      message={t(`permission.${openSettings ? "denied" : "deniedInBrowser"}`)}
      {...(openSettings && {
        action: { label: t("permission.openSettings"), onPress: openSettings },
      })}
    />
  );
}
