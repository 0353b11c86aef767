import type { ActionItem } from "../actionItem/actionItemSchema";
import type { Meeting } from "../meeting/meetingSchema";
import { isLater, type Timeline } from "./timeline";

type Stop = { meeting: Meeting; at: number };

/** The meetings that an item goes on to, in order, from the one it is in. */
export async function routeOf(
  item: ActionItem,
  history: Meeting[],

  timeline: Timeline,
): Promise<string[]> {
  // An owner who was not invited has the item without its meeting.
  const meeting = history.find(({ id }) => id === item.meetingId);
  if (!meeting) return [];

  const { status = 0, removed = 0 } = item.editTimes;
  const isOpen = item.status === "open";
  const openSince = Math.max(item.createdAt, removed, isOpen ? status : 0);
  const openUntil = isOpen ? Infinity : status;

  const route: Meeting[] = [];
  let stop = await nextStop({ meeting, at: openSince }, history, timeline);
  while (stop && stop.at < openUntil) {
    route.push(stop.meeting);
    stop = await nextStop(stop, [...history, ...route], timeline);
  }
  return route.map(({ id }) => id);
}

async function nextStop(
  { meeting, at }: Stop,
  history: Meeting[],
  timeline: Timeline,
): Promise<Stop | undefined> {
  const begunAt = timeline.begunAt(meeting);
  if (begunAt > at) {
    // A move or a new occurrence can put another meeting first after the one that the item left.
    const [left] = history
      .filter((other) => timeline.closedAt(other) <= at)
      .sort((a, b) => (isLater(a, b) ? -1 : 1));
    const first = left && (await timeline.nextOpen(left, at));
    if (first && isLater(meeting, first)) return { meeting: first, at };

    const collector = timeline.nextStarted(meeting, at);
    if (collector && timeline.begunAt(collector) < begunAt) {
      return { meeting: collector, at: timeline.begunAt(collector) };
    }
  }

  const leftAt = Math.max(at, timeline.closedAt(meeting));
  if (leftAt === Infinity) return undefined;
  const next = await timeline.nextOpen(meeting, leftAt);
  return next && { meeting: next, at: leftAt };
}
