import { create, type Write } from "../change/change";
import { groupBy } from "../groupBy";
import { createParticipant } from "../people/participantWrites";
import { addMissingCopies } from "../series/standing";
import type { CalendarMemory, Importer } from "./calendarPass";
import { withEventAddresses } from "./eventIds";
import { personIdsOf } from "./eventPeople";
import { importSeries } from "./importSeries";
import type { Placement } from "./placeEvents";

const isNew = ({ meeting }: Placement): boolean => meeting === "new";

/** Creates the people, series and meetings that the events lack. Gives the series to remember. */
export async function createMissing(
  importer: Importer,
  placements: Placement[],
): Promise<CalendarMemory["series"]> {
  const { editor, newSeries } = importer;
  const fresh = placements.filter(isNew);
  // All guests in one change, and all else in another, since each change reads the store.
  await personIdsOf(
    importer,
    fresh.flatMap(({ event }) => event.guests),
  );
  const series = await importAllSeries(importer, placements);
  const writes = [...newSeries.values()].flat();
  for (const placement of fresh) {
    const seriesId = series[placement.event.seriesKey ?? ""]?.seriesId ?? null;
    writes.push(...(await meetingWrites(importer, placement, seriesId)));
  }
  await editor.generate(writes);

  const created = await editor.getMany(
    "meeting",
    fresh.map(({ meetingId }) => meetingId),
  );
  const bySeries = groupBy([...created.values()], ({ seriesId }) => seriesId);
  for (const [id, meetings] of bySeries) {
    if (id && !newSeries.has(id)) {
      await addMissingCopies(editor, id, meetings);
    }
  }
  return series;
}

async function importAllSeries(
  importer: Importer,
  placements: Placement[],
): Promise<CalendarMemory["series"]> {
  const series = { ...importer.memory?.series };
  const groups = groupBy(placements, ({ event }) => event.seriesKey);
  for (const [key, group] of groups) {
    if (!key) continue;
    const [first, ...rest] = group;
    const known = await importSeries(importer, {
      occurrences: [first.event, ...rest.map(({ event }) => event)],
      idsInUse: group.flatMap(
        ({ meeting }) =>
          (typeof meeting === "object" && meeting.seriesId) || [],
      ),
      known: series[key],
      isNeeded: group.some(isNew),
    });
    if (known) series[key] = known;
  }
  return series;
}

async function meetingWrites(
  importer: Importer,
  { event, meetingId }: Placement,
  seriesId: string | null,
): Promise<Write[]> {
  const { editor, source } = importer;
  const { key: externalEventId, title, startAt, endAt } = event;
  const creatorId = editor.personId;
  const personIds = [creatorId, ...(await personIdsOf(importer, event.guests))];
  const creation = create("meeting", meetingId, {
    seriesId,
    source,
    externalEventId,
    creatorId,
    title,
    startAt,
    endAt,
  });
  return [
    withEventAddresses(importer, event, creation),
    ...personIds.map((personId, order) =>
      createParticipant(meetingId, personId, order),
    ),
  ];
}
