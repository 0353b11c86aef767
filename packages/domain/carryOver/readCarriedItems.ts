import type { ActionItem } from "../actionItem/actionItemSchema";
import type { Meeting } from "../meeting/meetingSchema";
import type { RecordReader } from "../record/recordReader";
import { isLater, isWaiting } from "../series/occurrence";
import { isNextToCome, isOver } from "./nextToCome";

/** `origin` is missing where this user may not see the meeting that the item began in. */
export type CarriedItem = { item: ActionItem; origin: Meeting | undefined };

/** The items that came to a meeting from earlier ones, or will come when it starts. */
export async function readCarriedItems(
  reader: RecordReader,
  meeting: Meeting,
  now: number,
): Promise<CarriedItem[]> {
  const { id, seriesId, status } = meeting;
  if (!seriesId) return [];
  const items = (await reader.list("itemsOfMeeting", { key: id })).filter(
    (item) =>
      !item.removed &&
      item.originMeetingId !== id &&
      (status === "ended" || item.meetingId === id),
  );
  if (status === "scheduled" && (await isNextToCome(reader, meeting, now))) {
    const open = await reader.list("openItemsOfSeries", { key: seriesId });
    const places = await reader.getMany(
      "meeting",
      open.map(({ meetingId }) => meetingId),
    );
    for (const item of open) {
      const place = places.get(item.meetingId);
      if (!place) continue;
      // Carry-over passes by a meeting that only this device has, and comes back once it is shared.
      const willCome = isLater(meeting, place)
        ? isOver(place, now)
        : meeting.deviceOnly &&
          isWaiting(place) &&
          item.originMeetingId !== place.id;
      if (willCome) items.push(item);
    }
  }

  const origins = await reader.getMany(
    "meeting",
    items.map(({ originMeetingId }) => originMeetingId),
  );
  return items
    .sort((a, b) => a.createdAt - b.createdAt)
    .map((item) => ({ item, origin: origins.get(item.originMeetingId) }));
}
