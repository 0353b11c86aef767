import { create } from "../change/change";
import type { Editor } from "../change/editor";
import { groupBy } from "../groupBy";
import { readOwnPersonIds } from "../people/identity";
import { createParticipant } from "../people/participantWrites";
import { addMissingCopies } from "../series/standing";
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
import { personIdsOf, seenOf } from "./eventPeople";
import { importSeries } from "./importSeries";
import { type Placement, placeEvents } from "./placeEvents";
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
    ownAddress: self.email ?? self.id,
    isMe: (personId) => ownIds.includes(personId),
    personIds: new Map(),
  };

  const listed = new Map(pass.events.map((event) => [eventKey(event), event]));
  const events = [...listed]
    .filter(([, event]) => isMeeting(event))
    .map(([key, event]) => cleanEvent(importer, key, event));
  const pairings = traceMoves(pass, events, new Set(listed.keys()));
  const paired = await editor.getMany(
    "meeting",
    [...pairings.values()].map(({ meetingId }) => meetingId),
  );

  const placements = await placeEvents(importer, events, pairings);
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

async function createMissing(
  importer: Importer,
  placements: Placement[],
): Promise<CalendarMemory["series"]> {
  const { editor, memory } = importer;
  const series = { ...memory?.series };
  const groups = groupBy(placements, ({ event }) => event.seriesKey);

  for (const [key, [first, ...rest]] of groups) {
    const group = [first, ...rest];
    const fresh = group.filter(({ meeting }) => meeting === "new");
    if (!key) {
      for (const one of fresh) await createMeeting(importer, one, null);
      continue;
    }
    const idsInUse = group.flatMap(
      ({ meeting }) => (typeof meeting === "object" && meeting.seriesId) || [],
    );
    const known = await importSeries(importer, {
      occurrences: [first.event, ...rest.map(({ event }) => event)],
      idsInUse,
      known: series[key],
      isNeeded: fresh.length > 0,
    });
    if (!known) continue;
    series[key] = known;
    for (const one of fresh) await createMeeting(importer, one, known.seriesId);
    const created = await editor.getMany(
      "meeting",
      fresh.map(({ meetingId }) => meetingId),
    );
    await addMissingCopies(editor, known.seriesId, [...created.values()]);
  }
  return series;
}

async function createMeeting(
  importer: Importer,
  { event, meetingId }: Placement,
  seriesId: string | null,
): Promise<void> {
  const { editor, source } = importer;
  const { key: externalEventId, title, startAt, endAt } = event;
  const creatorId = editor.personId;
  const personIds = [creatorId, ...(await personIdsOf(importer, event.guests))];
  await editor.generate([
    create("meeting", meetingId, {
      seriesId,
      source,
      externalEventId,
      creatorId,
      title,
      startAt,
      endAt,
    }),
    ...personIds.map((personId, order) =>
      createParticipant(meetingId, personId, order),
    ),
  ]);
}
