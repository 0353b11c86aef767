import type { Write } from "@minutewell/domain/change/change";
import { parseWrite } from "@minutewell/domain/change/writeSchemas";
import { limits } from "@minutewell/domain/limits";
import { definitionOf } from "@minutewell/domain/record/entityRegistry";
import { type RuleCode, RuleError } from "@minutewell/domain/ruleError";
import type { EndpointRequest } from "@minutewell/protocol/endpoint";
import { parseSealedNote } from "@minutewell/protocol/sync/sealedNote";
import {
  type pushEndpoint,
  writeSchema,
} from "@minutewell/protocol/sync/syncEndpoints";
import { z } from "zod";

const NONCE_AND_TAG_BYTES = 28;
const LONGEST_SEALED_NOTE =
  4 * Math.ceil((4 * limits.noteLength + NONCE_AND_TAG_BYTES) / 3);

const compiledWriteSchema = z.compile(writeSchema);
const compiledFieldSchemas = new Map<z.ZodType, z.ZodType>();

export type SentChanges = EndpointRequest<
  typeof pushEndpoint
>["body"]["changes"];

/** With a `fault`, it has no writes and is refused. */
export type IncomingChange = {
  id: string;
  editedAt: number;
  writes: Write[];
  fault?: RuleCode;
};

function readNoteWrite(write: Write): Write {
  const { bodyCiphertext: body, ...fields } = write.fields;
  if ("body" in fields) throw new RuleError("invalidValue");
  if (body === undefined) return parseWrite(write);

  if (body !== "") {
    const sealed = typeof body === "string" && parseSealedNote(body);
    if (!sealed) throw new RuleError("invalidValue");
    if (sealed.base64.length > LONGEST_SEALED_NOTE) {
      throw new RuleError("noteTooLong");
    }
  }
  // The body's own schema is for plain text.
  fields.body = "";
  const parsed = parseWrite({ ...write, fields });
  parsed.fields.body = body;
  return parsed;
}

/**
 * `parseWrite` would make an error of each bad entry in a list, and a push has
 * room for millions. A compiled check stops at the first.
 */
function checkNestedFields({ entity, fields }: Write): void {
  const { shape } = definitionOf(entity).fields;
  for (const [field, schema] of Object.entries<z.ZodType>(shape)) {
    const value = fields[field];
    if (!value || typeof value !== "object") continue;
    const compiled = compiledFieldSchemas.get(schema) ?? z.compile(schema);
    compiledFieldSchemas.set(schema, compiled);
    if (!z.validate(compiled, value)) throw new RuleError("invalidValue");
  }
}

function readWrite(sent: unknown): Write {
  const write = compiledWriteSchema.safeParse(sent).data;
  if (!write) throw new RuleError("invalidValue");
  if (write.entity === "noteBlock") return readNoteWrite(write);
  checkNestedFields(write);
  return parseWrite(write);
}

export function readChanges(sent: SentChanges): IncomingChange[] {
  return sent.map(({ id, writes, editedAt: claimed }) => {
    const editedAt = Math.max(0, Math.round(claimed));
    try {
      return { id, editedAt, writes: writes.map(readWrite) };
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      return { id, editedAt, writes: [], fault: error.code };
    }
  });
}
