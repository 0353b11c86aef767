import type { CompanyState } from "../access/companyState";
import { type EntityName, entityNames } from "../record/entityDefinition";
import { type AnyRecord, definitionOf } from "../record/entityRegistry";
import { referencesFrom } from "../record/references";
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

/** Returns what it erased. */
export async function eraseWholeCompany(
  state: CompanyState,
): Promise<WholeCompany> {
  const whole = await readWholeCompany(state);
  await state.records.erase("company", state.companyId);
  for (const [entity, found] of whole) {
    for (const { id } of found) await state.records.erase(entity, id);
  }
  return whole;
}
