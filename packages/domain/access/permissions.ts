import type { ActionItem } from "../actionItem/actionItemSchema";
import { mayReassign } from "../actionItem/mayReassign";
import { parentsFirst, type Write } from "../change/change";
import { readOwnPersonIds } from "../people/identity";
import type { EntityName } from "../record/entityDefinition";
import {
  type AnyFields,
  type AnyRecord,
  definitionOf,
  recordKey,
} from "../record/entityRegistry";
import { references } from "../record/references";
import { RuleError } from "../ruleError";
import type { Actor } from "./actor";
import { roomOf } from "./audience";
import type { CompanyState } from "./companyState";
import { checkNewId, checkReferences } from "./naming";

type Attempt = {
  state: CompanyState;
  actor: Actor;
  record: AnyRecord;
  /** Whether the write would give this field another value. */
  alters(field: string): boolean;
};

// A new address makes the guest someone else, who would then receive all that names them.
async function seesAllThatNames({
  state,
  actor,
  record,
}: Attempt): Promise<boolean> {
  for (const reference of references) {
    if (reference.target !== "person") continue;
    const { entity, field } = reference;
    const unsaved = state.records
      .editsOf(entity)
      .flatMap(({ after }): AnyRecord | [] => after ?? [])
      .filter((edited) => edited[field] === record.id);
    const stored = await state.referrers(reference, [record.id]);
    for (const referrer of [...stored, ...unsaved]) {
      if (!(await actor.sees(entity, referrer))) return false;
    }
  }
  return true;
}

// What being among a record's people is not enough for.
const reservedUpdates: {
  [Entity in EntityName]?: (attempt: Attempt) => Promise<boolean>;
} = {
  async meeting({ actor, record: { creatorId, seriesId }, alters }) {
    if (await actor.is(creatorId)) return true;
    // A series' edits can delete its meetings and remove their people.
    if (alters("deleted") || alters("seriesId")) return false;
    if (!alters("slot")) return true;
    return (
      typeof seriesId === "string" &&
      actor.isIn({ entity: "series", id: seriesId })
    );
  },

  async participant({ state, actor, record, alters }) {
    if (record.removed || !alters("removed")) return true;
    const meetingId = String(record.meetingId);
    return actor.is((await state.records.get("meeting", meetingId))?.creatorId);
  },

  async actionItem({ state, actor, record, alters }) {
    if (!alters("ownerId")) return true;
    const ownIds = await readOwnPersonIds(state.records, actor.personId);
    return mayReassign(record as ActionItem, (id) => ownIds.includes(id));
  },

  async person(attempt) {
    const { actor, record, alters } = attempt;
    if (record.userId && alters("email")) return false;
    if (record.userId === actor.userId) return true;
    if (!(await actor.is(record.creatorId))) return false;
    return !alters("email") || seesAllThatNames(attempt);
  },
};

function setsServerField(
  { action, entity, fields }: Write,
  actor: Actor,
): boolean {
  const { serverOnly = [], defaults } = definitionOf(entity);
  if (serverOnly === "all") return true;
  // Creating a person with one's own user id is how a local user's self joins the account.
  const harmless: AnyFields[] =
    action === "create" ? [defaults, { userId: actor.userId }] : [];
  return serverOnly.some(
    (field) =>
      field in fields &&
      !harmless.some((values) => values[field] === fields[field]),
  );
}

async function checkUpdate(
  state: CompanyState,
  actor: Actor,
  { entity, fields }: Write,
  record: AnyRecord,
): Promise<void> {
  const room = roomOf(entity, record);
  const alters = (field: string): boolean =>
    field in fields && fields[field] !== record[field];
  const reserved = reservedUpdates[entity];
  if (
    (room && !(await actor.isIn(room))) ||
    (reserved && !(await reserved({ state, actor, record, alters })))
  ) {
    throw new RuleError("notAllowed");
  }
}

/**
 * Refuses writes that are not the actor's to make. What they cannot see is
 * answered like what does not exist, so this comes before any other rule.
 */
export async function checkPermissions(
  state: CompanyState,
  actor: Actor,
  writes: readonly Write[],
): Promise<void> {
  const { records } = state;
  const created = new Set<string>();
  for (const write of parentsFirst(writes)) {
    const { action, entity, id } = write;
    const key = recordKey(entity, id);
    if (setsServerField(write, actor)) throw new RuleError("notAllowed");
    const stored: AnyRecord | undefined = await records.get(entity, id);
    const seen =
      stored && (await actor.sees(entity, stored)) ? stored : undefined;
    if (action === "update") {
      if (seen) await checkUpdate(state, actor, write, seen);
      else if (!created.has(key)) throw new RuleError("recordGone");
      await checkReferences(records, actor, write, seen, created);
    } else if (!seen) {
      await checkNewId(records, actor, write);
      await checkReferences(records, actor, write, undefined, created);
      if (stored) throw new RuleError("recordGone");
      created.add(key);
    }
  }
}
