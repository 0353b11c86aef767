import type { Digest } from "@minutewell/domain/reminder/digest";
import type { Reminder } from "@minutewell/domain/reminder/reminder";
import type { KeyValueStore } from "@minutewell/ports/keyValueStore";

const KEY = "reminders";
const KEYS_REMEMBERED = 200;

/** `scheduled`: the system has it, and shows it without the app. */
export type PlannedDigest = { digest: Digest; at: number; scheduled: boolean };

/** What a device remembers of its reminders between launches. */
export type ReminderLog = {
  enabled: boolean;
  planned: PlannedDigest[];
  shownKeys: string[];
  /** What the system did not show. It stays until it is dismissed, or `date` ends. */
  inApp: { date: string; reminders: Reminder[] } | null;
};

type Values = Pick<KeyValueStore, "getItem" | "setItem">;

const FRESH: ReminderLog = {
  enabled: true,
  planned: [],
  shownKeys: [],
  inApp: null,
};

export async function readLog(values: Values): Promise<ReminderLog> {
  const stored = await values.getItem(KEY);
  return stored === null ? FRESH : JSON.parse(stored);
}

export function writeLog(values: Values, log: ReminderLog): Promise<void> {
  return values.setItem(KEY, JSON.stringify(log));
}

export function withShown(log: ReminderLog, { key }: Reminder): ReminderLog {
  return { ...log, shownKeys: [...log.shownKeys, key].slice(-KEYS_REMEMBERED) };
}

/** Keeps one reminder of each kind, adding up new items. */
export function withInApp(
  log: ReminderLog,
  reminder: Reminder,
  date: string,
): ReminderLog {
  const present = log.inApp?.date === date ? log.inApp.reminders : [];
  const earlier = present.find(({ kind }) => kind === reminder.kind);
  const merged =
    earlier?.kind === "assigned" && reminder.kind === "assigned"
      ? { ...reminder, count: earlier.count + reminder.count }
      : reminder;
  const reminders = [...present.filter((each) => each !== earlier), merged];
  return { ...log, inApp: { date, reminders } };
}
