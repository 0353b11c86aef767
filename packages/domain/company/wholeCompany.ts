import type { CompanyState } from "../access/companyState";
import type { WorkingSet } from "../change/workingSet";
import { type EntityName, entityNames } from "../record/entityDefinition";
import {
  type AnyRecord,
  definitionOf,
  recordKey,
} from "../record/entityRegistry";
import { idsIn, referencesFrom } from "../record/references";
import { taskLinkId, taskProviders } from "../taskList/taskLinkSchema";

/** Parents first. */
export type WholeCompany = Map<EntityName, AnyRecord[]>;

/** A company's people, and all that hangs from them. */
export async function readWholeCompany({
  stored,
  referrers,
}: CompanyState): Promise<WholeCompany> {
  const people = await stored.list("people");
  const whole: WholeCompany = new Map();
  whole.set("person", [
    ...people.filter(({ creatorId }) => !creatorId),
    ...people.filter(({ creatorId }) => creatorId),
  ]);
  for (const entity of entityNames) {
    const { defaults } = definitionOf(entity);
    const parent = referencesFrom(entity).find(
      ({ field }) => !(field in defaults),
    );
    if (!parent) continue;
    const parentIds = whole.get(parent.target)?.map(({ id }) => id) ?? [];
    whole.set(entity, await referrers(parent, parentIds));
  }
  const linkIds = people.flatMap(({ userId }) =>
    userId ? taskProviders.map((name) => taskLinkId(userId, name)) : [],
  );
  const links = await stored.getMany("taskLink", linkIds);
  return whole.set("taskLink", [...links.values()]);
}

/**
 * Copies a lone user's records into the company they join, with what no upload
 * may carry: stored files, sent minutes, former colleagues' authorship. Their
 * device uploads the rest: notes, which need the new key, and whatever meets an
 * id that is taken, where the access rules must decide.
 */
export async function copyIntoCompany(
  whole: WholeCompany,
  records: WorkingSet,
): Promise<void> {
  const copied = new Set<string>();
  for (const [entity, found] of whole) {
    if (entity === "noteBlock") continue;
    const taken = await records.getMany(
      entity,
      found.map(({ id }) => id),
    );
    for (const record of found) {
      const hasParents = referencesFrom(entity).every(({ field, target }) =>
        idsIn(record, field).every((id) => copied.has(recordKey(target, id))),
      );
      if (taken.has(record.id) || !hasParents) continue;
      copied.add(recordKey(entity, record.id));
      await records.putAny(entity, record);
    }
  }
}

export async function eraseWholeCompany(state: CompanyState): Promise<void> {
  await state.records.erase("company", state.companyId);
  for (const [entity, found] of await readWholeCompany(state)) {
    for (const { id } of found) await state.records.erase(entity, id);
  }
}
