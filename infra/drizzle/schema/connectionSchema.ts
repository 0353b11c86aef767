import { serviceNames } from "@minutewell/domain/connection/serviceNames";
import {
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import { users } from "./accountSchema";
import { instant } from "./columns";

export const connectedService = pgEnum("connected_service", serviceNames);

/** A user's calendar or task list at Google or Microsoft. */
export const connections = pgTable(
  "connections",
  {
    /** New with each consent. The vault wraps the token for this id. */
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    service: connectedService().notNull(),
    subject: text().notNull(),
    address: text(),
    /** The refresh token; null once the provider has stopped honouring it. */
    wrappedToken: text(),
    /** What one sync hands to the next. */
    memory: jsonb(),
    /** Syncs begun since the last one that succeeded. */
    attempts: integer().notNull(),
    /** Held by the sync under way, which alone may write the row. */
    lease: uuid(),
    /** The end of that lease, or of the wait after a failure. */
    heldUntil: instant().notNull(),
  },
  ({ userId, service }) => [
    unique("connections_user_service").on(userId, service),
  ],
);
