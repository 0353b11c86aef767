import type { PgDatabase } from "drizzle-orm/pg-core";
import {
  drizzle,
  type PostgresJsQueryResultHKT,
} from "drizzle-orm/postgres-js";
import postgres, { type Sql } from "postgres";

/** The pool, or one transaction on it. */
export type Queries = PgDatabase<PostgresJsQueryResultHKT>;

export function connect(
  databaseUrl: string,
  poolSize: number,
): Queries & { $client: Sql } {
  const client = postgres(databaseUrl, {
    max: poolSize,
    connect_timeout: 10,
    connection: {
      // Every statement follows an index. Compiling one on a high estimate would take seconds.
      jit: "off",
      // By default, a machine that vanishes would hold its companies' clocks for two hours.
      tcp_keepalives_idle: 30,
      tcp_keepalives_interval: 10,
      tcp_keepalives_count: 3,
    },
    onnotice: () => {},
  });
  return drizzle(client, { casing: "snake_case" });
}
