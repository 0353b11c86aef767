import {
  calendarDateSchema,
  countSchema,
} from "@minutewell/domain/record/fieldSchemas";
import { DIGEST_DAYS } from "@minutewell/domain/reminder/digest";
import { z } from "zod";

import { defineEndpoint } from "../endpoint";

/** The type of the server-sent events whose data is a `Reminder`. */
export const PUSH_EVENT = "push";

const opaqueSchema = z.string().regex(/^[!-~]{1,1024}$/);

const digestSchema = z.object({
  date: calendarDateSchema,
  dueToday: countSchema,
  overdue: countSchema,
});

export const registerDeviceEndpoint = defineEndpoint({
  method: "put",
  path: "/push/device",
  summary: "Register this device for messages until it signs out",
  body: z.object({
    token: opaqueSchema,
    enabled: z.boolean(),
    /** What the device will remind of by itself. */
    digests: z.array(digestSchema).max(DIGEST_DAYS),
  }),
});

export type DeviceRegistration = z.output<typeof registerDeviceEndpoint.body>;

export const takeMessageEndpoint = defineEndpoint({
  method: "post",
  path: "/push/receipts",
  summary: "Confirm that this device has a message",
  body: z.object({ key: opaqueSchema }),
});
