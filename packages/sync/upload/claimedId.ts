import { derivedId } from "@minutewell/domain/record/derivedId";
import type { AnyRecord } from "@minutewell/domain/record/entityRegistry";
import {
  isReserved,
  isReservedFor,
} from "@minutewell/domain/record/reservedId";
import { occurrenceId } from "@minutewell/domain/series/occurrence";
import { topicCopyId } from "@minutewell/domain/series/standing";
import { addDays } from "@minutewell/domain/time/calendarDate";

const FARTHEST_SHIFT = 31;

/** The date that a day's id is derived from. A change of schedule may have shifted its slot since. */
function firstSlotOf({ id, seriesId, slot }: AnyRecord): string | undefined {
  if (typeof seriesId !== "string" || typeof slot !== "string") return;
  if (!isReservedFor({ roomId: seriesId }, id)) return;
  for (let days = 0; days <= FARTHEST_SHIFT; days++) {
    const found = [addDays(slot, -days), addDays(slot, days)].find(
      (date) => occurrenceId(seriesId, date) === id,
    );
    if (found) return found;
  }
}

/**
 * The id under which a user claims a record, given its copy that names the claimed
 * ones. It is derived, so that a second pass makes no twins, here or on another device.
 */
export function claimedId(
  userId: string,
  record: AnyRecord,
  { id, meetingId, seriesId, seriesTopicId }: AnyRecord,
): string {
  const roomId = String(meetingId ?? seriesId);
  // One that is kept for its meeting or series stays, as a teammate may send the same record.
  if (!isReserved(id) || isReservedFor({ roomId }, id)) return id;

  // The account's devices may generate the same day of the claimed series.
  const slot = firstSlotOf(record);
  if (slot) return occurrenceId(roomId, slot);
  const isTopicCopy =
    id === topicCopyId(String(record.meetingId), String(record.seriesTopicId));
  return isTopicCopy
    ? topicCopyId(roomId, String(seriesTopicId))
    : derivedId("claimed", userId, id);
}
