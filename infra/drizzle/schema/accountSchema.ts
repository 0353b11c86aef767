import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { instant } from "./columns";

export const companies = pgTable("companies", {
  id: uuid().primaryKey(),
  name: text().notNull(),
  adminId: uuid().notNull(),
  trialEndsAt: instant().notNull(),
  /** The key to the company's notes, sealed with the master key. */
  wrappedKey: text().notNull(),
  keyVersion: integer().notNull(),
  createdAt: instant().notNull(),
});

export const authProvider = pgEnum("auth_provider", [
  "password",
  "google",
  "microsoft",
]);

/** A user exists only once their address is verified. */
export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id, { onDelete: "cascade" }),
    personId: uuid().notNull(),
    email: text().notNull().unique(),
    name: text().notNull(),
    authProvider: authProvider().notNull(),
    passwordHash: text(),
    twoFactor: boolean().notNull(),
    timeZone: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.companyId)],
);

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey(),
    /** Null once the membership has ended; the row stays to tell the device so. */
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    tokenHash: text("token_hash").notNull().unique(),
    createdAt: instant().notNull(),
    /** Zero once revoked. */
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
