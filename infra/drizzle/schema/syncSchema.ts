import { entityNames } from "@minutewell/domain/record/entityDefinition";
import {
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  uuid,
} from "drizzle-orm/pg-core";

import { companies } from "./accountSchema";
import { instant } from "./columns";

/** Every write first advances this row, so a company's stamps commit in order. */
export const companyClocks = pgTable("company_clocks", {
  companyId: uuid()
    .primaryKey()
    .references(() => companies.id, { onDelete: "cascade" }),
  stamp: instant().notNull(),
  previous: instant().notNull(),
  /** When a record other than a note was last written. What a process has cached since then still holds. */
  nonNoteStamp: instant().notNull().default(0),
  /** A new one makes devices start afresh, as they must after a restore. */
  epoch: uuid().notNull().defaultRandom(),
});

export const entity = pgEnum("entity", entityNames);

/** One row per user and record that they see, or saw. */
export const feed = pgTable(
  "feed",
  {
    companyId: uuid().notNull(),
    userId: uuid().notNull(),
    recordId: uuid().notNull(),
    stamp: instant().notNull(),
    entity: entity().notNull(),
    /** The length of a note's texts, by which pages are kept small. */
    weight: integer().notNull(),
    removed: boolean().notNull(),
  },
  ({ companyId, userId, recordId, stamp, entity }) => [
    primaryKey({ columns: [recordId, entity, userId, companyId] }),
    index("feed_pull_index").on(userId, companyId, stamp, entity, recordId),
  ],
);

export const changeOutcome = pgEnum("change_outcome", [
  "applied",
  "superseded",
]);

/** The changes that were already made, so that a retry makes none twice. */
export const receipts = pgTable(
  "receipts",
  {
    companyId: uuid().notNull(),
    userId: uuid().notNull(),
    changeId: uuid().notNull(),
    outcome: changeOutcome().notNull(),
    storedOn: date().notNull().defaultNow(),
  },
  ({ companyId, userId, changeId }) => [
    primaryKey({ columns: [userId, companyId, changeId] }),
  ],
);
