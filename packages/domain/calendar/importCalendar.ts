import type { Editor } from "../change/editor";
import { readOwnPersonIds } from "../people/identity";
import { DAY } from "../time/duration";
import { startsIn } from "./calendarEvent";
import type {
  CalendarMemory,
  CalendarPass,
  Importer,
  Pairing,
} from "./calendarPass";
import { cancelMeeting, withdrawMeeting } from "./cancelMeeting";
import { cleanEvent, eventKey, isMeeting } from "./cleanEvent";
import { createMissing } from "./createMissing";
import { seenOf } from "./eventPeople";
import { createMatcher } from "./matchEvent";
import { type Placement, placeEvents } from "./placeEvents";
import { readAhead } from "./readAhead";
import { traceMoves } from "./traceMoves";

// An event that is postponed past the window still finds its agenda on its return.
const LONGEST_POSTPONEMENT = 90 * DAY;

/**
 * Makes a calendar's events the user's meetings, on a device or in a server
 * job. Returns what to hand to the next import of the same calendar.
 */
export async function importCalendar(
  editor: Editor,
  pass: CalendarPass,
): Promise<CalendarMemory> {
  const self = await editor.require("person", editor.personId);
  const ownIds = await readOwnPersonIds(editor, self.id);
  const importer: Importer = {
    ...pass,
    editor,
    ownAddress: self.email,
    ownIds,
    isMe: (personId) => ownIds.includes(personId),
    personIds: new Map(),
    newSeries: new Map(),
  };

  const listed = new Map(pass.events.map((event) => [eventKey(event), event]));
  const events = [...listed]
    .filter(([, event]) => isMeeting(event))
    .map(([key, event]) => cleanEvent(importer, key, event));
  const pairings = traceMoves(pass, events, new Set(listed.keys()));
  const findMatch = await createMatcher(importer);
  const paired = await readAhead(importer, events, pairings);

  const placements = await placeEvents(importer, events, pairings, findMatch);
  const memory: CalendarMemory = {
    readBefore: pass.complete
      ? pass.window.before
      : (pass.memory?.readBefore ?? 0),
    events: {},
    series: await createMissing(importer, placements),
  };
  for (const placement of placements) {
    const { key } = placement.event;
    memory.events[key] = pairingOf(placement, pairings.get(key));
  }

  const placedIds = new Set(placements.map(({ meetingId }) => meetingId));
  for (const [key, pairing] of pairings) {
    const meeting = paired.get(pairing.meetingId);
    if (key in memory.events || !meeting || placedIds.has(meeting.id)) continue;
    const event = listed.get(key);
    const gone = !!event || (pass.complete && startsIn(pass.window, pairing));
    if (gone && !pairing.gone) {
      // One that the user has declined still takes place for the others.
      const takesPlace = event && event.status !== "cancelled";
      await (takesPlace ? withdrawMeeting : cancelMeeting)(importer, meeting);
    }
    const mayReturn = pairing.startAt > editor.now - LONGEST_POSTPONEMENT;
    if (mayReturn && meeting.status === "scheduled") {
      memory.events[key] = { ...pairing, gone: gone || pairing.gone };
    }
  }
  return memory;
}

function pairingOf(
  { event, meetingId, meeting }: Placement,
  earlier: Pairing | undefined,
): Pairing {
  const { seriesKey, startAt, endAt } = event;
  const shared =
    meeting === "hidden" || (meeting !== "new" && !meeting.deviceOnly);
  const seen = seenOf(event, earlier);
  return { ...seen, meetingId, seriesKey, startAt, endAt, shared, gone: false };
}
