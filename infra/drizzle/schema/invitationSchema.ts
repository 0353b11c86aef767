import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { companies, users } from "./accountSchema";
import { instant } from "./columns";

export const invitations = pgTable(
  "invitations",
  {
    id: uuid().primaryKey(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id, { onDelete: "cascade" }),
    email: text().notNull(),
    inviterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    expiresAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.companyId, table.email),
    index().on(table.email),
  ],
);
