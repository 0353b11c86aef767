import type { DevicePorts } from "@minutewell/ports/devicePorts";

/** Held, across tabs, by whatever reads the log or changes the system's schedule. */
export const REMINDERS_LOCK = "reminders";

/** Nothing may remind a device's next user of the last one's items. */
export function clearReminders({
  notifier,
  tabs,
}: Pick<DevicePorts, "notifier" | "tabs">): Promise<void> {
  return tabs.exclusive(REMINDERS_LOCK, notifier.clear);
}
