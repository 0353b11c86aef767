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

export const recordingTypes = {
  aac: "audio/aac",
  m4a: "audio/mp4",
  webm: "audio/webm",
};
export type RecordingFormat = keyof typeof recordingTypes;

/** The type of a file that says nothing of its content, and that no browser renders. */
export const ANY_BYTES = "application/octet-stream";

export const mimeTypeSchema = z
  .string()
  .regex(/^[\w.+-]{1,127}\/[\w.+-]{1,127}$/);

export function isTooLarge(file: { kind: string; sizeBytes: number }): boolean {
  return file.kind !== "audio" && file.sizeBytes > limits.attachmentBytes;
}

export const attachmentEntity = defineEntity({
  fields: z.object({
    meetingId: idSchema,
    kind: z.enum(attachmentKinds),
    fileName: nameSchema,
    mimeType: mimeTypeSchema,
    sizeBytes: countSchema,
    /** Of a recording, unless it was cut short. */
    durationSeconds: countSchema.nullable(),
    /** Null until uploaded, and always for audio. */
    remoteKey: z.string().nullable(),
    creatorId: idSchema,
    createdAt: instantSchema,
    deleted: z.boolean(),
  }),
  defaults: { durationSeconds: null, remoteKey: null, deleted: false },
  references: { meetingId: "meeting", creatorId: "person" },
  partOf: "meeting",
  fixed: [
    "meetingId",
    "kind",
    "mimeType",
    "sizeBytes",
    "durationSeconds",
    "creatorId",
    "createdAt",
  ],
  serverOnly: ["remoteKey"],
  merge: { deleted: (current, incoming) => current || incoming },
  check: (fields) => (isTooLarge(fields) ? "attachmentTooLarge" : null),
});

export type Attachment = Stored<typeof attachmentEntity>;
