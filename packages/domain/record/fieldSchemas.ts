import { z } from "zod";

import { limits } from "../limits";
import { failsWith, type RuleCode } from "../ruleError";
import { cleanLine, fitsLength } from "../text/cleanText";

const YEAR_10000 = Date.UTC(10_000, 0);

export const idSchema = z.uuid().lowercase();

/** Milliseconds since 1970. */
export const instantSchema = z.int().min(0).lt(YEAR_10000);

/** `2027-02-09`: the same day in every time zone. */
export const calendarDateSchema = z.iso.date().refine((date) => date >= "1970");

/** An exact decimal such as `-1250.5`. */
export const decimalSchema = z.string().regex(/^-?\d{1,18}(\.\d{1,10})?$/);

export const countSchema = z.int32().min(0);

function lineSchema(blank: RuleCode, tooLong: RuleCode): z.ZodString {
  return z
    .string()
    .overwrite(cleanLine)
    .min(1, failsWith(blank))
    .refine((text) => fitsLength(text, limits.titleLength), failsWith(tooLong));
}

export const titleSchema = lineSchema("titleRequired", "titleTooLong");
export const nameSchema = lineSchema("nameRequired", "nameTooLong");

export const emailSchema = z
  .string()
  .overwrite(cleanLine)
  .toLowerCase()
  .max(limits.emailLength, { ...failsWith("emailInvalid"), abort: true })
  .check(z.email(failsWith("emailInvalid")));
