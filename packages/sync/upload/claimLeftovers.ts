import type { Timer } from "@minutewell/domain/meeting/meetingSchema";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import type { AnyRecord } from "@minutewell/domain/record/entityRegistry";
import { relink } from "@minutewell/domain/record/relink";

import { finishStep } from "../ledger/finishStep";
import type { Ledger } from "../ledger/ledger";
import { reviseBaseRecords } from "./baseSlices";
import { claimedId } from "./claimedId";
import { isMissing, SIGNATURES } from "./ownWork";

/**
 * What a backup brought may be signed by a former teammate, or have an id that
 * is kept for someone else, and a calendar meeting's people may no longer give
 * its id. If the company lacks it after the upload, it becomes the user's own
 * and goes up once more.
 */
export async function claimLeftovers(ledger: Ledger): Promise<void> {
  const { store, personId, userId } = ledger;
  const people = await store.source.list("people", {});
  const guestIds = new Set<unknown>(
    people.flatMap(({ id, creatorId }) => (creatorId ? id : [])),
  );
  const claimedIds = new Map<unknown, string>();

  function claim(entity: EntityName, record: AnyRecord): AnyRecord {
    const own = relink(entity, record, (id) => claimedIds.get(id) ?? id);
    own.id = claimedId(userId, record, own);
    // Kept until the server's copy comes, so that a claim that was cut short can go on.
    if (own.id !== record.id) own.formerId = record.id;
    claimedIds.set(own.formerId ?? own.id, own.id);
    for (const field of SIGNATURES) {
      if (guestIds.has(record[field])) own[field] = personId;
    }
    return own;
  }

  await reviseBaseRecords(ledger, (entity, record) =>
    isMissing(record) ? claim(entity, record) : record,
  );
  if (claimedIds.size === 0) return finishStep(ledger, "claim");
  // A meeting is claimed before the topic that its timer names.
  await reviseBaseRecords(ledger, (_, record) => {
    const timer = record.timer as Timer | null | undefined;
    const topicId = claimedIds.get(timer?.topicId);
    return topicId ? { ...record, timer: { ...timer, topicId } } : record;
  });
  const later = ledger.state.getState().steps.slice(1);
  await finishStep(ledger, "claim", {
    steps: ["upload", "download", "resend", ...later],
    upload: { done: 0, total: claimedIds.size },
    // What the server had under those ids already must be read again.
    cursor: { since: 0 },
    download: { done: 0, total: 0 },
  });
}
