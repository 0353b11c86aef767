import type { ActionItem } from "../actionItem/actionItemSchema";
import { isCalledOff, type Meeting } from "../meeting/meetingSchema";
import type { RecordReader } from "../record/recordReader";
import { isLater } from "../series/occurrence";

/** Whether it takes no more items. */
export function isClosed(meeting: Meeting): boolean {
  return meeting.status === "ended" || meeting.deleted || isCalledOff(meeting);
}

/**
 * Gives a function that moves an open item of this series to where it belongs.
 * Meetings that have just been `started` collect from earlier ones that never were.
 */
export function createItemRouter(
  reader: RecordReader,
  seriesId: string,
  started: Meeting[],
): (item: ActionItem) => Promise<ActionItem> {
  const openAfter = new Map<string, Meeting | undefined>();

  async function nextOpen(after: Meeting): Promise<Meeting | undefined> {
    if (!openAfter.has(after.id)) {
      const query = { key: seriesId, after, limit: 1 };
      const [next] = await reader.list("unendedMeetingsOfSeries", query);
      // The server could not follow an item into a meeting that only this device has.
      openAfter.set(after.id, next?.deviceOnly ? await nextOpen(next) : next);
    }
    return openAfter.get(after.id);
  }

  async function nextStop(
    place: Meeting,
    history: Meeting[],
    originId: string,
  ): Promise<Meeting | undefined> {
    // A cancelled day that an item was only carried to counts as if it had never been.
    const passesOn = (meeting: Meeting): boolean =>
      isClosed(meeting) && (!isCalledOff(meeting) || meeting.id === originId);
    if (passesOn(place)) return nextOpen(place);
    if (place.status === "live") return undefined;
    // A move or a new occurrence can put another meeting first after the one that the item left.
    const [left] = history
      .filter(passesOn)
      .sort((a, b) => (isLater(a, b) ? -1 : 1));
    const first = left && (await nextOpen(left));
    if (first && isLater(place, first)) return first;
    if (isCalledOff(place)) return nextOpen(place);
    return started.find((meeting) => isLater(meeting, place));
  }

  return async function route(item) {
    const history = await reader.getMany("meeting", item.meetingIds);
    // An owner who was not invited has the item without its meeting.
    const place = history.get(item.meetingId);
    const next =
      place &&
      (await nextStop(place, [...history.values()], item.originMeetingId));
    if (!next) return item;
    // Sent ahead too far, it has no business in that meeting's minutes.
    const overshot = isLater(place, next) && place.id !== item.originMeetingId;
    const passed = item.meetingIds.filter((id) => !overshot || id !== place.id);
    const meetingIds = [...new Set([...passed, next.id])];
    return route({ ...item, meetingId: next.id, meetingIds });
  };
}
