import { limits } from "@minutewell/domain/limits";
import { entityNames } from "@minutewell/domain/record/entityDefinition";
import type { AnyRecord } from "@minutewell/domain/record/entityRegistry";
import {
  emailSchema,
  idSchema,
  instantSchema,
} from "@minutewell/domain/record/fieldSchemas";
import { ruleCodes } from "@minutewell/domain/ruleError";
import { z } from "zod";

import { defineEndpoint } from "../endpoint";

// Not looked into: the server has validated them, and a first sync brings 200,000.
const recordsSchema = z
  .custom<AnyRecord[]>(Array.isArray)
  .meta({ type: "array", items: { type: "object" } });

const batchSchema = z.object({
  records: z.partialRecord(z.enum(entityNames), recordsSchema),
  removals: z.array(
    z.object({
      entity: z.enum(entityNames),
      id: idSchema,
      updatedAt: instantSchema,
    }),
  ),
  serverTime: instantSchema,
  epoch: z.string(),
});

// What is wrong inside a change refuses that change alone, so it cannot block a queue.
const changeSchema = z.object({
  id: idSchema,
  sequence: z.number(),
  editedAt: z.number(),
  writes: z.array(z.unknown()),
});

export const writeSchema = z.object({
  action: z.enum(["create", "update"]),
  entity: z.enum(entityNames),
  id: idSchema,
  fields: z.record(z.string(), z.unknown()),
  from: idSchema.nullish(),
  eventAddresses: z
    .array(z.string())
    .max(limits.participantsPerMeeting)
    .optional(),
  guestAddress: emailSchema.nullish(),
  guestAddressAt: z.number().optional(),
});

export const pushEndpoint = defineEndpoint({
  method: "post",
  path: "/sync",
  summary: "Apply a device's changes",
  maxBodyBytes: limits.bytesPerPush,
  body: z.object({ changes: z.array(changeSchema).max(limits.changesPerPush) }),
  reply: batchSchema.extend({
    results: z.array(
      z.discriminatedUnion("outcome", [
        z.object({ id: idSchema, outcome: z.enum(["applied", "superseded"]) }),
        z.object({
          id: idSchema,
          outcome: z.literal("refused"),
          code: z.enum(ruleCodes),
        }),
      ]),
    ),
  }),
});

const afterSchema = z
  .string()
  .regex(
    new RegExp(`^(${entityNames.join("|")})/${z.regexes.guid.source.slice(1)}`),
  );

export const pullEndpoint = defineEndpoint({
  method: "get",
  path: "/sync",
  summary: "Read a page of what changed since a stamp",
  query: z.object({
    since: z.coerce.number<number>().pipe(instantSchema).default(0),
    after: afterSchema.optional(),
  }),
  reply: batchSchema.extend({
    cursor: z.object({ since: instantSchema, after: afterSchema.optional() }),
    hasMore: z.boolean(),
    total: z.int().optional(),
  }),
});

export const STREAM_PATH = "/sync/stream";

/** The type of the server-sent events whose data is a `StreamEvent`. */
export const RECORDS_EVENT = "records";
