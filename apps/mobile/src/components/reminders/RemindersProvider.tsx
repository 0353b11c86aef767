import { describeReminder } from "@minutewell/i18n/describeReminder";
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from "react";
import { useTranslation } from "react-i18next";

import { usePorts } from "../../contexts/PortsContext";
import {
  type DeviceReminders,
  type ReminderStatus,
  startDeviceReminders,
} from "../../reminders/deviceReminders";
import { useWorkspace } from "../../session/WorkspaceContext";

type Reminders = DeviceReminders & ReminderStatus;

const RemindersContext = createContext<Reminders | null>(null);

export function RemindersProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation("reminders");
  const ports = usePorts();
  const workspace = useWorkspace();
  const [current, setCurrent] = useState<Reminders | null>(null);

  useEffect(() => {
    const reminders = startDeviceReminders(ports, workspace, {
      noticeOf: (reminder) => ({
        key: reminder.key,
        title: describeReminder(t, reminder),
        body: t("body"),
      }),
      onStatus: (status) => setCurrent({ ...reminders, ...status }),
    });
    return reminders.stop;
  }, [ports, workspace, t]);

  return <RemindersContext value={current}>{children}</RemindersContext>;
}

/** Null until the device's choices have been read. */
export function useReminders(): Reminders | null {
  return useContext(RemindersContext);
}
