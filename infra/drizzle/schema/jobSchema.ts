import { pgTable, text, timestamp } from "drizzle-orm/pg-core";

/** When each worker was last seen running a job. */
export const workerHeartbeats = pgTable("worker_heartbeats", {
  workerId: text().primaryKey(),
  seenAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});
