import type { Member } from "@minutewell/domain/access/actor";
import type { CompanyState } from "@minutewell/domain/access/companyState";
import { createGate } from "@minutewell/domain/access/gate";
import { type Command, performCommand } from "@minutewell/domain/change/editor";
import { settle } from "@minutewell/domain/change/settle";
import { createWorkingSet } from "@minutewell/domain/change/workingSet";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import { groupIds } from "@minutewell/domain/record/groupIds";
import {
  createRecordReader,
  type RecordReader,
} from "@minutewell/domain/record/recordReader";
import { RuleError } from "@minutewell/domain/ruleError";

import type { BackendPorts } from "../../port/backendPorts";
import type { Repositories } from "../../port/database";
import type { FeedOwner } from "./feedRepository";
import { FEED_MOVED, formatFeedMoves } from "./feedSignal";
import { planStep, saveStep } from "./plannedStep";
import type { Reaction } from "./reaction";
import { createRecordCache } from "./recordCache";
import {
  companySource,
  openCompanyState,
  visibleSource,
} from "./recordSources";

/**
 * How every feature reads and writes synced records. A write takes the
 * company's clock until `tx` ends, so nothing slow belongs in that transaction.
 * A note's `body` is ciphertext here.
 */
export type CompanyRecords = {
  /** Sees the whole company. */
  reader(companyId: string, tx?: Repositories): RecordReader;
  /** Sees only what that user may. */
  readerFor(user: FeedOwner, tx?: Repositories): RecordReader;
  /** The server's own writes, through `records.put` and `records.erase`, unchecked. */
  edit<Result>(
    tx: Repositories,
    companyId: string,
    work: (state: CompanyState) => Promise<Result>,
  ): Promise<Result>;
  /** Runs a command as that user's device would, with their sight and rights. */
  run<Result>(
    tx: Repositories,
    user: FeedOwner & Member,
    command: Command<Result>,
  ): Promise<Result>;
  onEdits(entity: EntityName, reaction: Reaction): void;
  isFollowed(entity: EntityName): boolean;
  /** Runs the reactions that follow an edited entity. */
  react: Reaction;
};

export function createCompanyRecords({
  clock,
  database,
  ids,
}: Pick<BackendPorts, "clock" | "database" | "ids">): CompanyRecords {
  const reactions: { entity: EntityName; reaction: Reaction }[] = [];

  const react: Reaction = async (saved) => {
    for (const { entity, reaction } of reactions) {
      if (saved.records.editsOf(entity).length > 0) await reaction(saved);
    }
  };

  const edit: CompanyRecords["edit"] = async (tx, companyId, work) => {
    const tick = await tx.clocks.advance(companyId, clock.now());
    if (!tick) throw new RuleError("recordGone");
    const state = openCompanyState(tx, companyId, createRecordCache());
    const result = await work(state);
    await settle(state.records);
    await saveStep(tx, state, await planStep(state, tick));
    await react({ ...state, tx, editorOf: () => undefined });
    await tx.signals.send(
      FEED_MOVED,
      formatFeedMoves([[companyId, tick.stamp]]),
    );
    return result;
  };

  return {
    reader: (companyId, tx = database) =>
      createRecordReader(companySource(tx, companyId)),
    readerFor: (user, tx = database) =>
      createRecordReader(visibleSource(tx, user)),
    edit,
    run: (tx, user, command) =>
      edit(tx, user.companyId, async (state) => {
        const { result, changes } = await performCommand(
          createWorkingSet(visibleSource(tx, user)),
          { personId: user.personId, now: clock.now(), newId: ids.next },
          command,
        );
        for (const group of groupIds(changes.flatMap(({ writes }) => writes))) {
          await state.stored.getMany(...group);
        }
        const admit = createGate(state, user);
        for (const change of changes) await admit(change);
        return result;
      }),
    onEdits: (entity, reaction) => void reactions.push({ entity, reaction }),
    isFollowed: (edited) => reactions.some(({ entity }) => entity === edited),
    react,
  };
}
