import { z } from "zod";

import { countSchema, idSchema, instantSchema } from "../record/fieldSchemas";

const deliverySchema = z.object({
  email: z.string(),
  status: z.enum(["sending", "sent", "failed", "refused"]),
  at: instantSchema,
  /** Only this request's job may mail the address. */
  requestId: idSchema,
});

/** How the latest edition of a meeting's minutes has fared, address by address. */
export const mailingSchema = z.object({
  /** 1, and one more for each correction. */
  edition: countSchema,
  fingerprint: idSchema,
  deliveries: z.array(deliverySchema),
});

export type Mailing = z.output<typeof mailingSchema>;
export type Delivery = z.output<typeof deliverySchema>;
