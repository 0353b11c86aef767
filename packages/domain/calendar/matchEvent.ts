import { groupBy } from "../groupBy";
import { readStartingIn } from "../meeting/meetingLists";
import { isCalledOff, type Meeting } from "../meeting/meetingSchema";
import { foldText } from "../text/foldText";
import type { Importer } from "./calendarPass";
import type { CleanEvent } from "./cleanEvent";
import { eventMeetingId } from "./eventIds";
import { withAddresses } from "./eventPeople";

/**
 * A meeting that stands for an event. Where only one of the two names other
 * people, it is not `certain`: it saves a second row, but never follows the event.
 */
export type Match = { meeting: Meeting; certain: boolean };

export type Matcher = (
  event: CleanEvent,
  otherThan?: Meeting,
) => Promise<Match | undefined>;

async function comparePeople(
  importer: Importer,
  meeting: Meeting,
  { addresses }: CleanEvent,
): Promise<Match | undefined> {
  const { editor, isMe } = importer;
  if (!isMe(meeting.creatorId)) {
    const creator = await editor.get("person", meeting.creatorId);
    const isInvited = addresses.includes(creator?.email ?? "");
    return isInvited ? { meeting, certain: true } : undefined;
  }
  const others = await withAddresses(
    importer,
    await editor.list("participantsOfMeeting", { key: meeting.id }),
  );
  if (others.length === 0 || addresses.length === 0) {
    return { meeting, certain: others.length === addresses.length };
  }
  const overlap = others.some(({ address }) => addresses.includes(address));
  return overlap ? { meeting, certain: true } : undefined;
}

/** Finds events among the meetings that the user can see, wherever those came from. */
export async function createMatcher(importer: Importer): Promise<Matcher> {
  const { editor, window, source } = importer;
  // An event brings back only what a calendar has cancelled.
  const meetings = (await readStartingIn(editor, window)).filter(
    (meeting) => meeting.externalEventId || !isCalledOff(meeting),
  );
  meetings.sort((a, b) => Number(a.cancelled) - Number(b.cancelled));
  const byStart = groupBy(meetings, ({ startAt }) => startAt);
  const byKey = groupBy(meetings, ({ externalEventId }) => externalEventId);

  return async (event, otherThan) => {
    const hasTitle = ({ title }: Meeting): boolean =>
      foldText(title) === foldText(event.title);
    const candidates = new Set([
      // Two phones give the same ids to different events.
      ...(byKey.get(event.key) ?? []).filter(
        (meeting) => source !== "device" || hasTitle(meeting),
      ),
      ...(byStart.get(event.startAt) ?? []).filter(hasTitle),
    ]);
    let found: Match | undefined;
    for (const meeting of candidates) {
      if (meeting.id === otherThan?.id) continue;
      const match = await comparePeople(importer, meeting, event);
      if (match?.certain) return match;
      if (!meeting.cancelled) found ??= match;
    }
    return found;
  };
}

/**
 * The id that every invitee's import arrives at. A meeting that already has it
 * is this event, renamed, moved or deleted since.
 */
export async function meetingIdFor(
  importer: Importer,
  event: CleanEvent,
  ofOtherEvents: ReadonlySet<string>,
): Promise<string> {
  const { editor } = importer;
  for (let attempt = 0; ; attempt++) {
    const id = eventMeetingId(importer, event, attempt);
    const meeting = await editor.get("meeting", id);
    if (!meeting) return id;
    const isFree = !ofOtherEvents.has(id);
    if (isFree && (await comparePeople(importer, meeting, event))) return id;
  }
}
