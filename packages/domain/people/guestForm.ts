import { z } from "zod";

import { emailSchema, nameSchema } from "../record/fieldSchemas";
import { cleanLine } from "../text/cleanText";
import { parseAddressList } from "./parseAddressList";

function addressIn(text: string): string | null {
  const { entries, invalid } = parseAddressList(text);
  const only = entries.length + invalid.length === 1 && entries[0]?.email;
  return only || cleanLine(text) || null;
}

/** The address may be left blank, or pasted as `Ana <ana@example.com>`. */
export const guestFormSchema = z.object({
  name: nameSchema,
  email: z.string().transform(addressIn).pipe(emailSchema.nullable()),
});
