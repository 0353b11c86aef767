import type { Meeting } from "../meeting/meetingSchema";
import { startsIn } from "./calendarEvent";
import type { Importer, Pairing } from "./calendarPass";
import { yieldToTwin } from "./cancelMeeting";
import type { CleanEvent } from "./cleanEvent";
import { followEvent } from "./followEvent";
import { type Matcher, meetingIdFor } from "./matchEvent";

export type Placement = {
  event: CleanEvent;
  meetingId: string;
  /** Hidden: the user has been taken off it. */
  meeting: Meeting | "new" | "hidden";
};

/** Finds each event's meeting, and brings those that exist up to date. */
export async function placeEvents(
  importer: Importer,
  events: CleanEvent[],
  pairings: ReadonlyMap<string, Pairing>,
  findMatch: Matcher,
): Promise<Placement[]> {
  const { editor, company, window } = importer;
  const pairedIds = new Set(
    events.flatMap(({ key }) => pairings.get(key)?.meetingId ?? []),
  );

  // Two imports that disagreed about the invitees have each made a meeting.
  async function keptOfTwins(
    meeting: Meeting,
    event: CleanEvent,
  ): Promise<Meeting> {
    const twin = await findMatch(event, meeting);
    const isRival =
      twin?.certain && !twin.meeting.cancelled && !twin.meeting.deviceOnly;
    return isRival && (await yieldToTwin(importer, meeting))
      ? twin.meeting
      : meeting;
  }

  async function place(event: CleanEvent): Promise<Placement | null> {
    const pairing = pairings.get(event.key);
    const paired = pairing && (await editor.get("meeting", pairing.meetingId));
    if (paired && (!paired.deviceOnly || paired.deleted)) {
      const meeting = await keptOfTwins(paired, event);
      await followEvent(importer, meeting, pairing, event);
      return { event, meetingId: meeting.id, meeting };
    }
    if (!startsIn(window, event)) return null;

    const match = await findMatch(event);
    if (match && !match.certain) return null;
    if (!match && pairing?.shared) {
      return { event, meetingId: pairing.meetingId, meeting: "hidden" };
    }
    const meetingId =
      match?.meeting.id ?? (await meetingIdFor(importer, event, pairedIds));
    const meeting = await editor.get("meeting", meetingId);
    if (!meeting) {
      const exists = await company?.get("meeting", meetingId);
      return { event, meetingId, meeting: exists ? "hidden" : "new" };
    }
    // With nothing remembered, only times that nobody has edited are known to be the calendar's.
    const isAsImported =
      meeting.externalEventId === event.key && !meeting.editTimes.startAt;
    const { startAt, endAt } = isAsImported ? meeting : event;
    await followEvent(importer, meeting, { ...event, startAt, endAt }, event);
    return { event, meetingId, meeting };
  }

  const placements: Placement[] = [];
  for (const event of events) {
    const placement = await place(event);
    if (placement) placements.push(placement);
  }
  return placements;
}
