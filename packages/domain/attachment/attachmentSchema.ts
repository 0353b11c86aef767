import { z } from "zod";

import { limits } from "../limits";
import { defineEntity, type Stored } from "../record/entityDefinition";
import {
  countSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from "../record/fieldSchemas";

export const attachmentKinds = ["photo", "file", "audio"] as const;

export const attachmentEntity = defineEntity({
  fields: z.object({
    meetingId: idSchema,
    kind: z.enum(attachmentKinds),
    fileName: nameSchema,
    mimeType: z.string().regex(/^[\w.+-]{1,127}\/[\w.+-]{1,127}$/),
    sizeBytes: countSchema,
    /** Null until uploaded, and always for audio. */
    remoteKey: z.string().nullable(),
    creatorId: idSchema,
    createdAt: instantSchema,
    deleted: z.boolean(),
  }),
  defaults: { remoteKey: null, deleted: false },
  references: { meetingId: "meeting", creatorId: "person" },
  partOf: "meeting",
  fixed: [
    "meetingId",
    "kind",
    "mimeType",
    "sizeBytes",
    "creatorId",
    "createdAt",
  ],
  serverOnly: ["remoteKey"],
  merge: { deleted: (current, incoming) => current || incoming },
  check: ({ kind, sizeBytes }) =>
    kind === "audio" || sizeBytes <= limits.attachmentBytes
      ? null
      : "attachmentTooLarge",
});

export type Attachment = Stored<typeof attachmentEntity>;
