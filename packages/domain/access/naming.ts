import type { Write } from "../change/change";
import { type AnyRecord, recordKey } from "../record/entityRegistry";
import { pairIdOf } from "../record/pairId";
import type { RecordReader } from "../record/recordReader";
import { idsIn, referencesFrom } from "../record/references";
import { isReserved, isReservedFor } from "../record/reservedId";
import { RuleError } from "../ruleError";
import type { Actor } from "./actor";

async function holdsReservation(
  reader: RecordReader,
  actor: Actor,
  { id, fields, eventAddresses: addresses }: Write,
): Promise<boolean> {
  // `checkReferences` sees to it that the actor is in that room.
  const roomId = String(fields.meetingId ?? fields.seriesId);
  if (isReservedFor({ roomId }, id)) return true;
  const personId = String(fields.creatorId);
  if (isReservedFor({ personId }, id)) return actor.is(personId);
  if (!addresses || !isReservedFor({ addresses }, id)) return false;
  const { email } = await reader.require("person", actor.personId);
  return email !== null && addresses.includes(email);
}

/** Refuses a new record under an id that is meant for another, or kept for others. */
export async function checkNewId(
  reader: RecordReader,
  actor: Actor,
  write: Write,
): Promise<void> {
  const { entity, id, fields } = write;
  if (id !== (pairIdOf(entity, fields) ?? id)) {
    throw new RuleError("invalidValue");
  }
  if (isReserved(id) && !(await holdsReservation(reader, actor, write))) {
    throw new RuleError("notAllowed");
  }
}

/**
 * Refuses a write that newly names what the actor cannot see. `created` holds
 * the keys of what its change has created before it.
 */
export async function checkReferences(
  reader: RecordReader,
  actor: Actor,
  { entity, fields }: Write,
  current: AnyRecord | undefined,
  created: ReadonlySet<string>,
): Promise<void> {
  for (const { field, target } of referencesFrom(entity)) {
    if (current?.[field] === fields[field]) continue;
    for (const id of idsIn(fields, field)) {
      const named = await reader.get(target, id);
      if (!named) {
        // A missing topic is amended.
        if (target === "agendaTopic" || created.has(recordKey(target, id)))
          continue;
        throw new RuleError("recordGone");
      }
      if (!(await actor.sees(target, named))) throw new RuleError("recordGone");
      const joinsSeries = target === "series" && entity !== "actionItem";
      if (joinsSeries && !(await actor.isIn({ entity: target, id }))) {
        throw new RuleError("notAllowed");
      }
    }
  }
}
