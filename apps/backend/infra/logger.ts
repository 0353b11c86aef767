import { DrizzleQueryError } from "drizzle-orm";
import { type DestinationStream, type Logger, pino } from "pino";

// Errors carry the values that they failed on, which may be users' text or
// secrets, so only these parts are logged.
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const cause = error.cause ? describeError(error.cause) : undefined;
  if (error instanceof DrizzleQueryError) return { query: error.query, cause };
  const code = "code" in error ? error.code : undefined;
  return { type: error.name, code, stack: error.stack, cause };
}

export function createPinoLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
