import { isRuleCode, RuleError } from "@minutewell/domain/ruleError";
import {
  ApiError,
  type ErrorReply,
  statusOfError,
} from "@minutewell/protocol/apiError";
import type { ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import type { Logger } from "pino";
import postgres from "postgres";
import type { z } from "zod";

// Two requests crossed: a unique or foreign key violation, or a deadlock.
const CONFLICT_STATES = ["23505", "23503", "40P01"];

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError(
      error.status === 415 ? "unsupportedMediaType" : "invalidRequest",
    );
  }
  const { cause = error } = error;
  const isConflict =
    cause instanceof postgres.PostgresError &&
    CONFLICT_STATES.includes(cause.code);
  return new ApiError(isConflict ? "conflict" : "internal", { cause: error });
}

export function describeInvalidRequest(error: z.ZodError): ErrorReply {
  const [issue] = error.issues;
  return {
    code: isRuleCode(issue?.message) ? issue.message : "invalidRequest",
    field: issue?.path.join(".") || undefined,
  };
}

export function handleError(logger: Logger): ErrorHandler {
  return (error, c) => {
    if (error instanceof RuleError) return c.json({ code: error.code }, 422);
    const { code, retryAfterSeconds, cause } = toApiError(error);
    const status = statusOfError[code];
    if (cause) logger[status < 500 ? "warn" : "error"]({ err: cause }, code);
    if (retryAfterSeconds) c.header("Retry-After", String(retryAfterSeconds));
    if (status === 401) c.header("WWW-Authenticate", "Bearer");
    return c.json({ code, retryAfterSeconds }, status);
  };
}
