import type { Meeting } from "../meeting/meetingSchema";
import { seriesInviteeId } from "../series/seriesSchema";
import type { Importer, Pairing } from "./calendarPass";
import type { CleanEvent } from "./cleanEvent";
import { eventMeetingId, eventSeriesId } from "./eventIds";

/**
 * Reads in sets what the import goes on to ask for event by event; its readers
 * remember. Gives the meetings that are paired with an event.
 */
export async function readAhead(
  importer: Importer,
  events: CleanEvent[],
  pairings: ReadonlyMap<string, Pairing>,
): Promise<Map<string, Meeting>> {
  const { editor, company, memory, ownIds } = importer;
  const paired = await editor.getMany(
    "meeting",
    [...pairings.values()].map(({ meetingId }) => meetingId),
  );
  const unpaired = events.filter(
    ({ key }) => !paired.has(pairings.get(key)?.meetingId ?? ""),
  );
  const meetingIds = unpaired.map((event) => eventMeetingId(importer, event));
  const seriesIds = new Set(
    unpaired.flatMap((event) =>
      event.seriesKey ? eventSeriesId(importer, event) : [],
    ),
  );
  const knownIds = [
    ...new Set(events.map(({ seriesKey }) => seriesKey)),
  ].flatMap((key) => (key && memory?.series[key]?.seriesId) || []);

  await Promise.all([
    editor.getMany("meeting", meetingIds),
    company?.getMany("meeting", meetingIds),
    editor.getMany("series", [...seriesIds, ...knownIds]),
    company?.getMany("series", [...seriesIds]),
    editor.getMany(
      "seriesInvitee",
      knownIds.flatMap((id) => ownIds.map((own) => seriesInviteeId(id, own))),
    ),
  ]);
  return paired;
}
