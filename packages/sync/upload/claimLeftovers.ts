import type { Timer } from "@minutewell/domain/meeting/meetingSchema";
import { derivedId } from "@minutewell/domain/record/derivedId";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import type { AnyRecord } from "@minutewell/domain/record/entityRegistry";
import { relink } from "@minutewell/domain/record/relink";
import {
  isReserved,
  isReservedFor,
} from "@minutewell/domain/record/reservedId";

import { finishStep } from "../ledger/finishStep";
import type { Ledger } from "../ledger/ledger";
import { reviseBaseRecords } from "./baseSlices";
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
  const claimedIds = new Set<string>();
  // Derived, so that a second pass makes no twins, here or on another device.
  const freeId = (id: string): string =>
    isReserved(id) ? derivedId("claimed", userId, id) : id;
  // One that is kept for its meeting or series stays, as a teammate may send the same record.
  const idIn = (roomId: unknown, id: string): string =>
    isReservedFor({ roomId: String(roomId) }, id) ? id : freeId(id);

  function claim(entity: EntityName, record: AnyRecord): AnyRecord {
    const own = relink(entity, record, (id) =>
      claimedIds.has(freeId(id)) ? freeId(id) : id,
    );
    own.id = idIn(own.meetingId ?? own.seriesId, own.id);
    for (const field of SIGNATURES) {
      if (guestIds.has(record[field])) own[field] = personId;
    }
    const timer = record.timer as Timer | null | undefined;
    if (timer?.topicId)
      own.timer = { ...timer, topicId: idIn(own.id, timer.topicId) };
    claimedIds.add(own.id);
    return own;
  }

  await reviseBaseRecords(ledger, (entity, record) =>
    isMissing(record) ? claim(entity, record) : record,
  );
  if (claimedIds.size === 0) return finishStep(ledger, "claim");
  const later = ledger.state.getState().steps.slice(1);
  await finishStep(ledger, "claim", {
    steps: ["upload", "download", "resend", ...later],
    upload: { done: 0, total: claimedIds.size },
    // What the server had under those ids already must be read again.
    cursor: { since: 0 },
    download: { done: 0, total: 0 },
  });
}
