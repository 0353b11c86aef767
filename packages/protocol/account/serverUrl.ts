import { failsWith } from "@minutewell/domain/ruleError";
import { cleanLine } from "@minutewell/domain/text/cleanText";
import { z } from "zod";

const LOCAL_HOST =
  /^(localhost|\[::1\]|.+\.local|(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;

/** A server's origin, from its name or any of its links. Plain HTTP is for the local network only. */
export const serverUrlSchema = z
  .string()
  .overwrite(cleanLine)
  .overwrite((text) => (text.includes("://") ? text : `https://${text}`))
  .pipe(
    z.url({
      protocol: /^https?$/,
      hostname: /^([\w.-]+|\[[\da-f:]+\])$/,
      ...failsWith("serverUrlInvalid"),
    }),
  )
  .transform((text) => new URL(text))
  // An email address would otherwise pass as a user at a host.
  .refine((url) => !url.username, failsWith("serverUrlInvalid"))
  .refine(
    (url) => url.protocol === "https:" || LOCAL_HOST.test(url.hostname),
    failsWith("serverUrlInsecure"),
  )
  .transform((url) => url.origin);
