import { bigint, type PgBigInt53BuilderInitial } from "drizzle-orm/pg-core";

/** Milliseconds since 1970. */
export function instant(): PgBigInt53BuilderInitial<""> {
  return bigint({ mode: "number" });
}
