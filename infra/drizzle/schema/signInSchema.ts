import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { authProvider, users } from "./accountSchema";
import { instant } from "./columns";

/** A sign-in that waits for its mailed code. */
export const challenges = pgTable(
  "challenges",
  {
    tokenHash: text().primaryKey(),
    email: text().notNull(),
    /** What the right code brings about. */
    intent: jsonb().notNull(),
    codeHash: text().notNull(),
    triesLeft: integer().notNull(),
    codeExpiresAt: instant().notNull(),
    /** Until then a new code can be asked for. */
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.email)],
);

/** A sign-in or connection that waits for Google's or Microsoft's answer. */
export const providerAttempts = pgTable("provider_attempts", {
  stateHash: text().primaryKey(),
  provider: authProvider().notNull(),
  purpose: text().notNull(),
  nonce: text().notNull(),
  returnUrl: text().notNull(),
  expiresAt: instant().notNull(),
});

export const providerIdentities = pgTable(
  "provider_identities",
  {
    provider: authProvider().notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index().on(table.userId),
  ],
);

export const rateLimits = pgTable("rate_limits", {
  key: text().primaryKey(),
  used: integer().notNull(),
  expiresAt: instant().notNull(),
});
