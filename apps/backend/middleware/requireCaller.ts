import { ApiError } from "@minutewell/protocol/apiError";
import type { MiddlewareHandler } from "hono";

import type { SessionUsecase } from "../feature/session/sessionUsecase";
import type { SignedInContext } from "./requestContext";

export function requireCaller(
  sessions: SessionUsecase,
): MiddlewareHandler<SignedInContext> {
  return async (c, next) => {
    const token = c.req.header("Authorization")?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) throw new ApiError("signedOut");
    c.set("caller", await sessions.authenticate(token));
    c.set("token", token);
    await next();
  };
}
