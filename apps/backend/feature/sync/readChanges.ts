import type { Write } from "@minutewell/domain/change/change";
import { parseWrite } from "@minutewell/domain/change/writeSchemas";
import { limits } from "@minutewell/domain/limits";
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

function readWrite(sent: unknown): Write {
  const write = compiledWriteSchema.safeParse(sent).data;
  if (!write) throw new RuleError("invalidValue");
  return write.entity === "noteBlock"
    ? readNoteWrite(write)
    : parseWrite(write);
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
