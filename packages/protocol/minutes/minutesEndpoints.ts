import { countSchema, idSchema } from "@minutewell/domain/record/fieldSchemas";
import { z } from "zod";

import { defineEndpoint } from "../endpoint";

export const sendMinutesEndpoint = defineEndpoint({
  method: "post",
  path: "/meetings/{id}/minutes",
  summary: "Mail an ended meeting's minutes to the attendees who lack them",
  params: z.object({ id: idSchema }),
  body: z.object({
    /** The edition to replace, for everyone. Ignored once it has been replaced. */
    corrects: countSchema.optional(),
    /** How dates and numbers are written. */
    locale: z
      .string()
      .regex(/^[\w-]{1,100}$/)
      .optional(),
    uses24HourClock: z.boolean().nullish(),
  }),
});

export type MinutesRequest = z.output<typeof sendMinutesEndpoint.body>;
