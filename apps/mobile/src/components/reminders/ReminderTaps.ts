import { useEffect } from "react";

import { usePorts } from "../../contexts/PortsContext";
import { useReminders } from "./RemindersProvider";
import { useOpenOwed } from "./useOpenOwed";

/** A tap on one of the system's notifications opens "I owe", on whatever screen. */
export function ReminderTaps(): null {
  const { notifier } = usePorts();
  const openOwed = useOpenOwed();
  // The tap that launched the app has to wait for the navigators to mount.
  const started = useReminders() !== null;
  useEffect(
    () => (started ? notifier.onTap(openOwed) : undefined),
    [started, notifier, openOwed],
  );
  return null;
}
