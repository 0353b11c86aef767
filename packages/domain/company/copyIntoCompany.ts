import { createActor, type Member } from "../access/actor";
import { roomOf } from "../access/audience";
import type { CompanyState } from "../access/companyState";
import { mergeFields } from "../change/mergeFields";
import type { EntityName } from "../record/entityDefinition";
import { type AnyRecord, recordKey } from "../record/entityRegistry";
import { relink } from "../record/relink";
import type { WholeCompany } from "./wholeCompany";

/**
 * Copies a lone user's records into the company that they have joined. An id
 * may be taken, as a calendar event has the same one everywhere: the two become
 * one if the user is invited to both, and otherwise theirs gets a new id.
 */
export async function copyIntoCompany(
  state: CompanyState,
  mover: Member,
  whole: WholeCompany,
  newId: () => string,
): Promise<void> {
  const { records } = state;
  const actor = createActor(state, mover);
  const newIds = new Map<string, string>();

  function copyOf(entity: EntityName, record: AnyRecord): AnyRecord {
    const copy = relink(
      entity,
      record,
      (id, target) => newIds.get(recordKey(target, id)) ?? id,
    );
    // Former colleagues become the mover's guests, whom other members do not see.
    if (entity === "person" && !copy.userId) copy.creatorId ??= mover.personId;
    return copy;
  }

  async function isTheirs(
    entity: EntityName,
    held: AnyRecord,
  ): Promise<boolean> {
    const room = roomOf(entity, held);
    return room
      ? !held.deleted && actor.isIn(room)
      : held.userId === mover.userId;
  }

  for (const [entity, found] of whole) {
    // One query, instead of one for each record below.
    await records.getMany(
      entity,
      found.map(({ id }) => id),
    );
    for (const record of found) {
      const copy = copyOf(entity, record);
      const held: AnyRecord | undefined = await records.get(entity, copy.id);
      if (!held) {
        await records.putAny(entity, copy);
      } else if (!(await isTheirs(entity, held))) {
        const id = newId();
        newIds.set(recordKey(entity, copy.id), id);
        await records.putAny(entity, { ...copy, id });
      } else if (entity === "meeting") {
        const { status, startedAt, endedAt } = copy;
        const progress = { status, startedAt, endedAt };
        await records.putAny(entity, mergeFields(entity, held, progress, 0));
      }
    }
  }
}
