import type { Digest } from "@minutewell/domain/reminder/digest";
import type { Reminder } from "@minutewell/domain/reminder/reminder";
import {
  boolean,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { sessions, users } from "./accountSchema";
import { instant } from "./columns";

/** Signing out deletes the session, and the token with it. */
export const pushDevices = pgTable("push_devices", {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: "cascade" }),
  token: text().notNull(),
  enabled: boolean().notNull(),
  /** When `enabled` got its value. */
  chosenAt: instant().notNull(),
  digests: jsonb().$type<Digest[]>().notNull(),
});

export const pushMessages = pgTable(
  "push_messages",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    key: text().notNull(),
    reminder: jsonb().$type<Reminder>().notNull(),
    expiresAt: instant().notNull(),
    /** The tokens of the devices that have it. */
    takenBy: text().array().notNull().default([]),
  },
  ({ userId, key }) => [primaryKey({ columns: [userId, key] })],
);

/** Whoever advances an owner's row sends that day's reminder. */
export const remindedOwners = pgTable("reminded_owners", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  lastReminderAt: instant().notNull(),
});
