import type { Change } from "../change/change";
import { createdIn } from "../change/createdIn";
import type { WorkingSet } from "../change/workingSet";
import { groupBy } from "../groupBy";
import type { Meeting } from "../meeting/meetingSchema";
import { participantId } from "../people/participantSchema";
import { alignSchedule, restartGeneration } from "./alignSchedule";
import { inherit } from "./inherit";
import { isUnbegun, readUnbegun } from "./occurrence";
import {
  type Series,
  type SeriesInvitee,
  type SeriesTopic,
  seriesInviteeId,
} from "./seriesSchema";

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
    await passOn(records, sources, await readUnbegun(records, seriesId, from));
  }
}

/** Corrects what a device generated before it knew of a change to the series. */
export async function alignGenerated(records: WorkingSet): Promise<void> {
  const created = createdIn(records, "meeting");
  const people = groupBy(createdIn(records, "participant"), meetingIdOf);
  const copies = groupBy(
    createdIn(records, "agendaTopic").filter((topic) => topic.seriesTopicId),
    meetingIdOf,
  );
  const ids = [
    ...created.map(({ id }) => id),
    ...people.keys(),
    ...copies.keys(),
  ];

  for (const [id, meeting] of await records.getMany("meeting", ids)) {
    const { seriesId } = meeting;
    const series =
      seriesId && isUnbegun(meeting) && (await records.get("series", seriesId));
    if (!series) continue;
    const invitees = await records.getMany(
      "seriesInvitee",
      people.get(id)?.map((one) => seriesInviteeId(seriesId, one.personId)) ??
        [],
    );
    const topics = await records.getMany(
      "seriesTopic",
      copies.get(id)?.flatMap((one) => one.seriesTopicId ?? []) ?? [],
    );
    await passOn(
      records,
      {
        series,
        invitees: [...invitees.values()],
        topics: [...topics.values()],
      },
      [meeting],
    );
  }

  const bySeries = groupBy(created.filter(isUnbegun), (one) => one.seriesId);
  for (const [seriesId, meetings] of bySeries) {
    const series = seriesId && (await records.get("series", seriesId));
    const slots = meetings.flatMap(({ slot }) => slot ?? []).sort();
    if (series && slots.length > 0) {
      await alignSchedule(records, series, slots[0], slots.at(-1));
    }
  }
}

function meetingIdOf({ meetingId }: { meetingId: string }): string {
  return meetingId;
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
