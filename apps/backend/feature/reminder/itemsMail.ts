import type { ActionItem } from "@minutewell/domain/actionItem/actionItemSchema";
import { createFormats } from "@minutewell/i18n/formats";
import { createI18n } from "@minutewell/i18n/i18n";

const MOST_LISTED = 20;

export const reminderText = createI18n().getFixedT(null, "reminders");

const { fullDate } = createFormats({
  locale: "en-GB",
  timeZone: "UTC",
  today: "1970-01-01",
});

export function listItems(items: readonly ActionItem[]): string[] {
  const lines = items
    .slice(0, MOST_LISTED)
    .map(({ title, dueDate }) =>
      reminderText("mail.item", { title, date: fullDate(dueDate) }),
    );
  const count = items.length - lines.length;
  return count > 0 ? [...lines, reminderText("mail.more", { count })] : lines;
}

/** How a mail to a member ends. */
export function memberEnding(appUrl: string): {
  link: { label: string; url: string };
  footnote: string;
} {
  return {
    link: { label: reminderText("mail.open"), url: `${appUrl}/items` },
    footnote: reminderText("mail.footnote"),
  };
}
