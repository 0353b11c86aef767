import { startsIn } from "./calendarEvent";
import type { CalendarPass, Pairing } from "./calendarPass";
import type { CleanEvent } from "./cleanEvent";

/**
 * The remembered pairings by event key. An occurrence gets a new key when its
 * whole series moves, and on Android when it moves alone. So one that appears
 * in a stretch already read takes over from the nearest one that has vanished.
 */
export function traceMoves(
  { memory, window, complete }: CalendarPass,
  events: CleanEvent[],
  listedKeys: ReadonlySet<string>,
): Map<string, Pairing> {
  const pairings = new Map(Object.entries(memory?.events ?? {}));
  if (!memory || !complete) return pairings;

  const vanished = [...pairings].filter(
    ([key, old]) =>
      old.seriesKey &&
      !old.gone &&
      !listedKeys.has(key) &&
      startsIn(window, old),
  );
  const moves = events
    .filter(
      ({ key, seriesKey, startAt }) =>
        seriesKey && !pairings.has(key) && startAt < memory.readBefore,
    )
    .filter((event) => startsIn(window, event))
    .flatMap(({ key, seriesKey, title, startAt }) =>
      vanished
        .filter(([, old]) => old.seriesKey === seriesKey || old.title === title)
        .map(([from, old]) => ({
          from,
          to: key,
          distance: Math.abs(old.startAt - startAt),
        })),
    )
    .sort((a, b) => a.distance - b.distance);

  for (const { from, to } of moves) {
    const pairing = pairings.get(from);
    if (!pairing || pairings.has(to)) continue;
    pairings.delete(from);
    pairings.set(to, pairing);
  }
  return pairings;
}
