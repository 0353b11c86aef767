import type { Digest } from "./digest";

/** A device shows each key once. It holds counts alone, since a locked phone may show it. */
export type Reminder = { key: string } & (
  | ({ kind: "digest" } & Digest)
  | { kind: "assigned"; count: number }
);

/** The server and the device give a day the same key, so only the first to come is shown. */
export function digestKey(date: string): string {
  return `digest-${date}`;
}

export function digestReminder(digest: Digest): Reminder {
  return { key: digestKey(digest.date), kind: "digest", ...digest };
}
