import type { PostgresJsSession } from "drizzle-orm/postgres-js";
import type { Sql } from "postgres";

import type { Queries } from "./connection";

export type RunStatement = <Row = never>(
  text: string,
  parameters: unknown[],
) => Promise<Row[]>;

/**
 * Runs SQL on the driver itself, which plans a statement once per connection
 * and sends a transaction's statements in order without waiting for each reply.
 * Drizzle does neither, and a live note cannot afford the round trips.
 */
export function preparedStatements(db: Queries): RunStatement {
  const { client } = db._.session as PostgresJsSession<Sql, never, never>;
  return async <Row>(text: string, parameters: unknown[]) =>
    (await client.unsafe(text, parameters as never[], {
      prepare: true,
    })) as unknown as Row[];
}
