import { limits } from "@minutewell/domain/limits";
import { failsWith } from "@minutewell/domain/ruleError";
import { isTimeZone } from "@minutewell/domain/time/wallClock";
import { z } from "zod";

/** Keyboards differ in how they encode an accented letter; the password is the same. */
export const passwordSchema = z
  .string()
  .normalize("NFKC")
  .min(1, { ...failsWith("passwordRequired"), abort: true })
  .max(limits.passwordLength, failsWith("passwordTooLong"));

export const newPasswordSchema = passwordSchema.min(
  limits.shortestPassword,
  failsWith("passwordTooShort"),
);

/** Takes a code as it was pasted, with spaces, dashes or the words around it. */
export const codeSchema = z
  .string()
  .overwrite((text) => text.normalize("NFKC").replace(/\D/g, ""))
  .length(6, failsWith("codeIncomplete"));

/** A random value that the server issued earlier. */
export const issuedTokenSchema = z.string().min(1).max(128);

export const timeZoneSchema = z.string().max(64).refine(isTimeZone);
