import type { Change } from "../change/change";
import { createdIn } from "../change/createdIn";
import type { WorkingSet } from "../change/workingSet";
import type { Meeting } from "../meeting/meetingSchema";
import { participantId } from "../people/participantSchema";
import { alignSchedule, restartGeneration } from "./alignSchedule";
import { inherit } from "./inherit";
import { isWaiting, readWaiting } from "./occurrence";
import type { Series, SeriesInvitee, SeriesTopic } from "./seriesSchema";

// Nothing here creates a record, so an upload may arrive in any slices.

const TOPIC_FIELDS = ["title", "plannedMinutes", "order", "removed"] as const;

type Sources = {
  series?: Series;
  invitees: SeriesInvitee[];
  topics: SeriesTopic[];
};

/** Passes a change to a series on to the later occurrences that have not begun. */
export async function alignFollowing(
  records: WorkingSet,
  { editedAt, writes }: Change,
): Promise<void> {
  if (editedAt === 0) return;
  const edited = new Map<string, Sources>();
  function sourcesOf(seriesId: string): Sources {
    const sources = edited.get(seriesId) ?? { invitees: [], topics: [] };
    edited.set(seriesId, sources);
    return sources;
  }

  for (const { action, entity, id, fields } of writes) {
    if (action === "create") continue;
    if (entity === "series") {
      const series = await records.require(entity, id);
      if ("title" in fields) sourcesOf(id).series = series;
      if ("scheduleFrom" in fields) {
        await alignSchedule(records, series);
        await restartGeneration(records, series);
      }
    } else if (entity === "seriesInvitee") {
      const invitee = await records.require(entity, id);
      sourcesOf(invitee.seriesId).invitees.push(invitee);
    } else if (entity === "seriesTopic") {
      const topic = await records.require(entity, id);
      sourcesOf(topic.seriesId).topics.push(topic);
    }
  }

  for (const [seriesId, sources] of edited) {
    const from = Math.min(
      sources.series?.titleFrom ?? Infinity,
      ...[...sources.invitees, ...sources.topics].map((one) => one.appliesFrom),
    );
    await passOn(records, sources, await readWaiting(records, seriesId, from));
  }
}

/** Corrects what a device generated before it knew of a change to the series. */
export async function alignGenerated(records: WorkingSet): Promise<void> {
  const created = createdIn(records, "meeting");
  const copies = [
    ...createdIn(records, "participant"),
    ...createdIn(records, "agendaTopic").filter((topic) => topic.seriesTopicId),
  ];
  const withCopies = new Set(copies.map(({ meetingId }) => meetingId));
  // An upload brings its meetings bare, ahead of the work that would keep them.
  const generated = created.filter(({ id }) => withCopies.has(id));
  const touched = await records.getMany("meeting", [
    ...created.map(({ id }) => id),
    ...withCopies,
  ]);
  const meetings = [...touched.values()];
  const seriesIds = meetings.flatMap(({ seriesId }) => seriesId ?? []);

  for (const [key, series] of await records.getMany("series", seriesIds)) {
    const inSeries = ({ seriesId }: Meeting): boolean => seriesId === key;
    const sources = {
      series,
      invitees: await records.list("inviteesOfSeries", { key }),
      topics: await records.list("topicsOfSeries", { key }),
    };
    await passOn(records, sources, meetings.filter(inSeries).filter(isWaiting));
    const slots = generated.filter(inSeries).flatMap(({ slot }) => slot ?? []);
    if (slots.length > 0) await alignSchedule(records, series, slots.sort()[0]);
  }
}

async function passOn(
  records: WorkingSet,
  { series, invitees, topics }: Sources,
  meetings: Meeting[],
): Promise<void> {
  for (const { id, startAt } of meetings) {
    if (series && series.titleFrom <= startAt) {
      const { title, editTimes } = series;
      await inherit(records, "meeting", id, { title }, editTimes.title);
    }
    const applies = (source: SeriesInvitee | SeriesTopic): boolean =>
      "appliesFrom" in source.editTimes && source.appliesFrom <= startAt;

    for (const { personId, removed, editTimes } of invitees.filter(applies)) {
      const copyId = participantId(id, personId);
      await inherit(
        records,
        "participant",
        copyId,
        { removed },
        editTimes.removed,
      );
    }

    if (!topics.some(applies)) continue;
    for (const copy of await records.list("topicsOfMeeting", { key: id })) {
      const topic = topics.find((one) => one.id === copy.seriesTopicId);
      if (!topic || !applies(topic)) continue;
      for (const field of TOPIC_FIELDS) {
        const fields = { [field]: topic[field] };
        await inherit(
          records,
          "agendaTopic",
          copy.id,
          fields,
          topic.editTimes[field],
        );
      }
    }
  }
}
