import type { Change } from "@minutewell/domain/change/change";
import { replayChanges } from "@minutewell/domain/change/replayChanges";
import {
  createWorkingSet,
  type RecordEdit,
  type WorkingSet,
} from "@minutewell/domain/change/workingSet";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import type { AnyRecord } from "@minutewell/domain/record/entityRegistry";
import type { RecordBatch } from "@minutewell/protocol/sync/syncMessages";

import type { SharedStore, StoreUpdate } from "../store/sharedStore";
import { awaitsServer, type KeptCopy, keepBefore, keptKey } from "./keptCopies";

export type ServerCopies = Pick<RecordBatch, "records" | "removals">;

type Rebase = {
  kept: KeptCopy[];
  incoming: ServerCopies;
  unanswered: Change[];
  /** Refused changes whose edits stay, without a stamp, to go up with a later upload. */
  leftOver?: Change[];
  personId: string;
  /** Hears of each record without a stamp that the server's copy replaces. */
  onUnstamped?(entity: EntityName, ours: AnyRecord, theirs: AnyRecord): void;
};

/**
 * Takes the unanswered changes off the records, lets in the server's newer
 * copies, and applies those changes again by the server's own rule.
 */
export async function rebase(
  store: SharedStore,
  plan: Rebase,
): Promise<Required<StoreUpdate>> {
  const records = createWorkingSet(store.source);
  const entities = new Set([
    ...(Object.keys(plan.incoming.records) as EntityName[]),
    ...[...plan.kept, ...plan.incoming.removals].map(({ entity }) => entity),
  ]);
  await Promise.all(
    [...entities].map((entity) => catchUp(records, entity, plan)),
  );

  if (plan.leftOver) {
    const edits = await replay(records, { ...plan, unanswered: plan.leftOver });
    records.absorb(edits.filter(({ before }) => !before?.updatedAt));
  }
  const replayed = await replay(records, plan);
  records.absorb(replayed);
  const pending = replayed.filter(awaitsServer);
  const stillKept = new Set(pending.map(keptKey));
  return {
    edits: records.edits(),
    puts: pending.map(keepBefore),
    deletes: plan.kept.map(keptKey).filter((key) => !stillKept.has(key)),
  };
}

async function catchUp(
  records: WorkingSet,
  entity: EntityName,
  { kept: allKept, incoming, onUnstamped }: Rebase,
): Promise<void> {
  const kept = allKept.filter((copy) => copy.entity === entity);
  const copies = incoming.records[entity] ?? [];
  const removals = incoming.removals.filter((gone) => gone.entity === entity);
  const ids = [...kept, ...copies, ...removals].map(({ id }) => id);
  if (ids.length === 0) return;

  const held: Map<string, AnyRecord | null> = await records.getMany(
    entity,
    ids,
  );
  for (const { id, record } of kept) held.set(id, record);
  for (const copy of copies) {
    const ours = held.get(copy.id);
    if (ours?.updatedAt === 0) onUnstamped?.(entity, ours, copy);
    if (!ours || ours.updatedAt < copy.updatedAt) held.set(copy.id, copy);
  }
  for (const { id, updatedAt } of removals) {
    if ((held.get(id)?.updatedAt ?? 0) < updatedAt) held.set(id, null);
  }
  records.absorb(
    Array.from(held, ([id, record]) => ({
      entity,
      id,
      after: record ?? undefined,
    })),
  );
}

async function replay(
  base: WorkingSet,
  { unanswered, personId }: Rebase,
): Promise<RecordEdit[]> {
  if (unanswered.length === 0) return [];
  const records = createWorkingSet(base.source);
  const echoed = await findEchoes(base, unanswered);
  const due = unanswered.filter((change) => !echoed.has(change));
  await replayChanges(records, due, personId);
  return records.edits();
}

// The stream can bring back an edit of a note before the answer to its push.
// Applied again, it would cross itself.
async function findEchoes(
  base: WorkingSet,
  unanswered: Change[],
): Promise<Set<Change>> {
  const echoes = new Set<Change>();
  const echoedNotes = new Set<string>();
  for (const change of [...unanswered].reverse()) {
    for (const { action, entity, id } of change.writes) {
      if (action !== "update" || entity !== "noteBlock") continue;
      const note = await base.get(entity, id);
      const versions = note ? [note, ...note.replaced] : [];
      if (versions.some(({ revision }) => revision === change.id)) {
        echoedNotes.add(id);
      }
      if (echoedNotes.has(id)) echoes.add(change);
    }
  }
  return echoes;
}
