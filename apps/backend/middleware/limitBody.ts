import { ApiError } from "@minutewell/protocol/apiError";
import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";

export function limitBody(maxBytes: number): MiddlewareHandler {
  const measure = bodyLimit({
    maxSize: maxBytes,
    onError() {
      throw new ApiError("bodyTooLarge");
    },
  });
  return (c, next) => {
    // Node reads no more than the declared length. Measuring would turn the
    // body into a web stream, which costs more than the rest of a small request.
    const declared = Number(c.req.header("Content-Length"));
    return declared <= maxBytes ? next() : measure(c, next);
  };
}
