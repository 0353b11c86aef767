import type { Reminder } from "@minutewell/domain/reminder/reminder";
import type { TFunction } from "i18next";

/** The same words on a lock screen, inside the app and in a mail's subject. */
export function describeReminder(
  t: TFunction<"reminders">,
  reminder: Reminder,
): string {
  if (reminder.kind === "assigned") {
    return t("assigned", { count: reminder.count });
  }
  const { dueToday, overdue } = reminder;
  if (dueToday === 0) return t("overdue", { count: overdue });
  const due = t("dueToday", { count: dueToday });
  return overdue === 0 ? due : t("alsoOverdue", { due, overdue });
}
