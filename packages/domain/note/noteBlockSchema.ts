import { z } from "zod";

import { limits } from "../limits";
import { defineEntity, type Stored } from "../record/entityDefinition";
import { idSchema, instantSchema } from "../record/fieldSchemas";
import { failsWith } from "../ruleError";
import { cleanText, fitsLength } from "../text/cleanText";

export const noteKinds = ["note", "decision"] as const;

/** Plain text on a device. On the server the same field holds ciphertext, which no rule looks into. */
const bodySchema = z
  .string()
  .overwrite(cleanText)
  .refine(
    (text) => fitsLength(text, limits.noteLength),
    failsWith("noteTooLong"),
  );

export const typedNoteSchema = bodySchema.min(1, failsWith("noteRequired"));

const versionSchema = z.object({
  kind: z.enum(noteKinds),
  /** Empty once the note is removed. */
  body: bodySchema,
  /** The change that wrote this text, and who made it; null for the first text. */
  revision: idSchema.nullable(),
  editorId: idSchema.nullable(),
});

export const noteBlockEntity = defineEntity({
  fields: versionSchema.extend({
    meetingId: idSchema,
    topicId: idSchema.nullable(),
    authorId: idSchema,
    createdAt: instantSchema,
    parked: z.boolean(),
    removed: z.boolean(),
    /** Texts that lost to an edit which crossed them. */
    replaced: z.array(versionSchema),
    /** Writing a revision here drops it from `replaced`. */
    dismissedRevision: idSchema.nullable(),
  }),
  defaults: {
    topicId: null,
    revision: null,
    editorId: null,
    parked: false,
    removed: false,
    replaced: [],
    dismissedRevision: null,
  },
  references: {
    meetingId: "meeting",
    topicId: "agendaTopic",
    authorId: "person",
    editorId: "person",
  },
  partOf: "meeting",
  fixed: ["meetingId", "authorId", "createdAt"],
  managed: ["revision", "editorId", "replaced"],
  check: ({ body, removed }) =>
    removed === (body === "") ? null : "noteRequired",
});

export type NoteBlock = Stored<typeof noteBlockEntity>;
export type NoteVersion = z.output<typeof versionSchema>;
