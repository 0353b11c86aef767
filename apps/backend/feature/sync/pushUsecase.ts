import { setImmediate } from "node:timers/promises";

import { ApiError } from "@minutewell/protocol/apiError";
import { LRUCache } from "lru-cache";

import { createBatcher } from "../../lib/batcher";
import type { BackendPorts } from "../../port/backendPorts";
import type { CompanyRecords } from "../record/companyRecords";
import type { Caller } from "../session/caller";
import type { Push } from "./applyPush";
import type { FeedRelay } from "./feedRelay";
import { createLockedRound } from "./lockedRound";
import { type Answer, replyJson } from "./pushReply";
import { createQuickRound, isLikelyQuick } from "./quickRound";
import { readChanges, type SentChanges } from "./readChanges";
import type { Known, StoredRound } from "./round";

const MOST_CACHED_RECORDS = 50_000;
// A long queue goes in parts, so that its readers start early and colleagues' notes get in between.
const CHANGES_PER_ROUND = 250;

/** Answers with a `PushReply` as JSON. */
export type PushUsecase = (
  caller: Caller,
  sent: SentChanges,
) => Promise<string>;

function inParts(caller: Caller, waiting: SentChanges): Push {
  const changes = readChanges(waiting.slice(0, CHANGES_PER_ROUND));
  if (changes.length === waiting.length) return { caller, changes };
  let following: Push | undefined;
  function next(): Push {
    following ??= inParts(caller, waiting.slice(changes.length));
    return following;
  }
  return { caller, changes, next };
}

export function createPushUsecase(
  ports: BackendPorts,
  records: CompanyRecords,
  relay: FeedRelay,
): PushUsecase {
  const companies = new LRUCache<string, Known>({
    maxSize: MOST_CACHED_RECORDS,
    sizeCalculation: ({ cache }) => cache.size() + 1,
  });
  const quickRound = createQuickRound(ports, records);
  const lockedRound = createLockedRound(ports, records);

  async function store(
    companyId: string,
    pushes: Push[],
  ): Promise<StoredRound> {
    const known = companies.get(companyId);
    companies.delete(companyId);
    if (!known || !pushes.every(isLikelyQuick)) {
      return lockedRound(companyId, pushes, known);
    }
    let round: StoredRound | undefined;
    try {
      round = await quickRound(companyId, pushes, known);
    } catch (err) {
      ports.logger.debug({ err }, "quick round given up");
      return lockedRound(companyId, pushes);
    }
    if (round) return round;
    known.cache.forgetNotes();
    return lockedRound(companyId, pushes, known);
  }

  const submit = createBatcher<Push, Answer | ApiError>({
    sizeOf: ({ changes }) => changes.length + 1,
    fullSize: CHANGES_PER_ROUND,
    async run(companyId, pushes) {
      const { step, cache, ahead, parcels, answers } = await store(
        companyId,
        pushes,
      );
      relay.publish(companyId, step.tick, parcels);
      cache.absorb(step.edits);
      companies.set(companyId, { tick: step.tick, cache, ahead });
      return answers;
    },
  });

  return async (caller, sent) => {
    const waiting = sent.toSorted((a, b) => a.sequence - b.sequence);
    const answers: Answer[] = [];
    let part: Push | undefined = inParts(caller, waiting);
    for (; part; part = part.next?.()) {
      const answer = await submit(caller.companyId, part);
      if (answer instanceof ApiError) throw answer;
      answers.push(answer);
    }
    // The streams go first: unlike their readers, the writer has these records already.
    await setImmediate();
    return replyJson(answers, ports.clock.now());
  };
}
