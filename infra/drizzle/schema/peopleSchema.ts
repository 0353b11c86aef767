import { taskProviders } from "@minutewell/domain/taskList/taskLinkSchema";
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { companies } from "./accountSchema";
import { instant } from "./columns";
import {
  oneLine,
  recordColumns,
  recordPrimaryKey,
  refersTo,
} from "./recordColumns";

// All other records belong to their company through the people they name.
const rootColumns = {
  ...recordColumns,
  companyId: uuid()
    .notNull()
    .references(() => companies.id, { onDelete: "cascade" }),
};

/** What devices know of a company. */
export const companyRecords = pgTable(
  "company_records",
  {
    ...rootColumns,
    name: text().notNull(),
    trialEndsAt: instant().notNull(),
    memberIds: uuid().array().notNull(),
    adminId: uuid().notNull(),
  },
  (table) => [recordPrimaryKey(table), index().on(table.companyId)],
);

export const people = pgTable(
  "people",
  {
    ...rootColumns,
    name: text().notNull(),
    email: text(),
    userId: uuid(),
    creatorId: uuid(),
  },
  (table) => [
    recordPrimaryKey(table),
    index().on(table.companyId, table.email),
    index().on(table.userId),
    ...refersTo("people_creator", table, table.creatorId, table),
    oneLine("people_name", table.name),
  ],
);

export const taskProvider = pgEnum("task_provider", taskProviders);

export const taskLinks = pgTable(
  "task_links",
  {
    ...rootColumns,
    userId: uuid().notNull(),
    provider: taskProvider().notNull(),
    connected: boolean().notNull(),
  },
  (table) => [
    recordPrimaryKey(table),
    index().on(table.companyId, table.userId),
  ],
);
