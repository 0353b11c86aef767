import { ruleCodes } from "@minutewell/domain/ruleError";
import { z } from "zod";

/** Why the server refuses a call, and the HTTP status that it answers with. */
export const statusOfError = {
  invalidRequest: 400,
  /** The token is missing, expired or revoked. A device keeps its records and queue. */
  signedOut: 401,
  /** The user was removed or deleted. A device wipes the company's records. */
  membershipEnded: 401,
  wrongCredentials: 401,
  wrongCode: 401,
  codeExpired: 401,
  attemptExpired: 401,
  providerRefused: 401,
  providerGaveNoEmail: 401,
  wrongPassword: 403,
  adminOnly: 403,
  accessNotGranted: 403,
  trialExpired: 403,
  notFound: 404,
  invitationGone: 404,
  providerNotConfigured: 404,
  conflict: 409,
  companyHasMembers: 409,
  connectionLost: 409,
  meetingNotEnded: 409,
  noRecipients: 409,
  bodyTooLarge: 413,
  unsupportedMediaType: 415,
  rateLimited: 429,
  internal: 500,
  mailUnavailable: 503,
  providerUnavailable: 503,
  /** Also what a client reports when no answer from this server arrived. */
  unreachable: 503,
} as const;

export type ErrorCode = keyof typeof statusOfError;

export const errorReplySchema = z.object({
  code: z.enum([...(Object.keys(statusOfError) as ErrorCode[]), ...ruleCodes]),
  /** The part of the request that is at fault. */
  field: z.string().optional(),
  retryAfterSeconds: z.int().optional(),
});

export type ErrorReply = z.output<typeof errorReplySchema>;

/** A call that failed: thrown by the server's use cases, and again by the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    code: ErrorCode,
    options: { retryAfterSeconds?: number; cause?: unknown } = {},
  ) {
    super(code, { cause: options.cause });
    this.name = "ApiError";
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
