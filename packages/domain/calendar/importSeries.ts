import { create, update, type Write } from "../change/change";
import { groupBy } from "../groupBy";
import { limits } from "../limits";
import { type SeriesInvitee, seriesInviteeId } from "../series/seriesSchema";
import { hasStandingInvitee } from "../series/standing";
import { MINUTE } from "../time/duration";
import type { CalendarMemory, Importer, Seen } from "./calendarPass";
import type { CleanEvent } from "./cleanEvent";
import { eventSeriesId, withEventAddresses } from "./eventIds";
import {
  guestChanges,
  personIdsOf,
  seenOf,
  withAddresses,
} from "./eventPeople";

// The calendar says who is invited to each occurrence, so none inherits these invitees.
const NO_OCCURRENCE = Date.UTC(9999, 0);

type KnownSeries = CalendarMemory["series"][string];

/** One value for each key, the most frequent first. */
function byFrequency<Value>(
  values: Value[],
  keyOf: (value: Value) => string,
): Value[] {
  return [...groupBy(values, keyOf).values()]
    .sort((a, b) => b.length - a.length)
    .map(([first]) => first);
}

function invitations(seriesId: string, personIds: string[], from = 0): Write[] {
  return personIds.map((personId, place) =>
    create("seriesInvitee", seriesInviteeId(seriesId, personId), {
      seriesId,
      personId,
      order: from + place,
      appliesFrom: NO_OCCURRENCE,
    }),
  );
}

function fromCalendar({ appliesFrom }: SeriesInvitee): boolean {
  return appliesFrom === NO_OCCURRENCE;
}

async function canJoin(
  { editor, ownIds }: Importer,
  id: string,
): Promise<boolean> {
  return (
    (await editor.get("series", id))?.recurrenceRule === null &&
    hasStandingInvitee(editor, id, ownIds)
  );
}

// A guest of one week may have imported it first, into a series that includes them.
async function hasOutsiders(
  importer: Importer,
  key: string,
  { addresses }: CleanEvent,
): Promise<boolean> {
  const all = await importer.editor.list("inviteesOfSeries", { key });
  const others = await withAddresses(importer, all.filter(fromCalendar));
  return others.some(({ address }) => !addresses.includes(address));
}

async function createSeries(
  importer: Importer,
  usual: CleanEvent,
): Promise<string> {
  const { editor, company = editor, newSeries, source, timeZone } = importer;
  let attempt = 0;
  let id = eventSeriesId(importer, usual);
  while (newSeries.has(id) || (await company.get("series", id))) {
    await editor.generate(newSeries.get(id) ?? []);
    const isOurs =
      (await canJoin(importer, id)) &&
      !(await hasOutsiders(importer, id, usual));
    if (isOurs) return id;
    id = eventSeriesId(importer, usual, ++attempt);
  }
  const guestIds = await personIdsOf(importer, usual.guests);
  const creation = create("series", id, {
    title: usual.title,
    creatorId: editor.personId,
    source,
    timeZone,
    lengthMinutes: Math.ceil((usual.endAt - usual.startAt) / MINUTE),
  });
  newSeries.set(id, [
    withEventAddresses(importer, usual, creation),
    ...invitations(id, [editor.personId, ...guestIds]),
  ]);
  return id;
}

async function followSeries(
  importer: Importer,
  key: string,
  seen: Seen,
  usual: CleanEvent,
): Promise<void> {
  const { editor, isMe } = importer;
  const { creatorId } = await editor.require("series", key);
  if (!usual.isOrganizer && !isMe(creatorId)) return;
  if (usual.title !== seen.title) {
    await editor.generate([update("series", key, { title: usual.title })]);
  }

  const changes = guestChanges(seen, usual);
  if (!changes) return;
  const all = await editor.list("inviteesOfSeries", { key });
  const room = Math.max(0, limits.participantsPerMeeting - all.length);
  const joiningIds = await personIdsOf(importer, changes.added.slice(0, room));
  await editor.generate([
    ...(await withAddresses(importer, all.filter(fromCalendar)))
      .filter(({ address }) => changes.dropped.includes(address))
      .map(({ id }) => update("seriesInvitee", id, { removed: true })),
    ...invitations(key, joiningIds, all.length).flatMap((write) => [
      write,
      update("seriesInvitee", write.id, { removed: false }),
    ]),
  ]);
}

type RecurringEvent = {
  occurrences: [CleanEvent, ...CleanEvent[]];
  /** The series of each occurrence that is a meeting already. */
  idsInUse: string[];
  known: KnownSeries | undefined;
  /** Whether an occurrence is about to become a meeting. */
  isNeeded: boolean;
};

/** The series of a recurring event: the one that its meetings are in, or else a new one. */
export async function importSeries(
  importer: Importer,
  { occurrences, idsInUse, known, isNeeded }: RecurringEvent,
): Promise<KnownSeries | undefined> {
  const [usual = occurrences[0]] = byFrequency(
    [...occurrences].sort((a, b) => a.guests.length - b.guests.length),
    ({ title, addresses }) => [title, ...[...addresses].sort()].join("\n"),
  );
  const seen = seenOf(usual, known);

  const candidates = [...idsInUse, ...(known ? [known.seriesId] : [])];
  for (const seriesId of byFrequency(candidates, String)) {
    if (!(await canJoin(importer, seriesId))) continue;
    if (seriesId === known?.seriesId) {
      await followSeries(importer, seriesId, known, usual);
    } else if (await hasOutsiders(importer, seriesId, usual)) {
      continue;
    }
    return { ...seen, seriesId };
  }
  if (!isNeeded) return undefined;
  return { ...seen, seriesId: await createSeries(importer, usual) };
}
