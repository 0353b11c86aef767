import type { RecordEdit } from "../change/workingSet";
import type { EntityName } from "../record/entityDefinition";
import type { AnyRecord, RecordOf } from "../record/entityRegistry";
import type { RecordReader } from "../record/recordReader";
import { referencesFrom } from "../record/references";
import { RuleError } from "../ruleError";
import type { Actor } from "./actor";

async function isTopicOf(
  reader: RecordReader,
  topicId: string | null,
  meetingId: string,
): Promise<boolean> {
  if (!topicId) return true;
  return (await reader.require("agendaTopic", topicId)).meetingId === meetingId;
}

async function isOfSameSeries(
  reader: RecordReader,
  entity: "kpi" | "seriesTopic",
  id: string | null,
  meetingId: string,
): Promise<boolean> {
  if (!id) return true;
  const { seriesId } = await reader.require(entity, id);
  return (await reader.require("meeting", meetingId)).seriesId === seriesId;
}

type FitRule<Checked> = (
  record: Checked,
  reader: RecordReader,
) => Promise<boolean> | boolean;

// What a record names must belong together.
const fitRules: { [E in EntityName]?: FitRule<RecordOf<E>> } = {
  agendaTopic: ({ seriesTopicId, meetingId }, reader) =>
    isOfSameSeries(reader, "seriesTopic", seriesTopicId, meetingId),
  noteBlock: ({ topicId, meetingId }, reader) =>
    isTopicOf(reader, topicId, meetingId),
  kpiValue: ({ kpiId, meetingId }, reader) =>
    isOfSameSeries(reader, "kpi", kpiId, meetingId),
  async actionItem({ topicId, originMeetingId, meetingIds, seriesId }, reader) {
    const meetings = await reader.getMany("meeting", meetingIds);
    const seriesIds = [...meetings.values()].map((meeting) => meeting.seriesId);
    return (
      (!seriesId || seriesIds.includes(seriesId)) &&
      isTopicOf(reader, topicId, originMeetingId)
    );
  },
};

async function isSignedBy(
  actor: Actor,
  reader: RecordReader,
  entity: EntityName,
  record: AnyRecord,
): Promise<boolean> {
  const signer = record.authorId ?? record.creatorId;
  if (!signer) return entity !== "person" || record.userId === actor.userId;
  if (entity === "meeting" && record.seriesId) {
    const series = await reader.require("series", String(record.seriesId));
    if (signer === series.creatorId) return true;
  }
  const { userId, creatorId } = await reader.require("person", String(signer));
  return userId === actor.userId && creatorId === null;
}

/** Refuses a record that names another author, or things that do not belong together. */
export async function checkCoherence(
  reader: RecordReader,
  actor: Actor,
  { entity, before, after }: RecordEdit,
): Promise<void> {
  if (!after) return;
  if (!before && !(await isSignedBy(actor, reader, entity, after))) {
    throw new RuleError("notAllowed");
  }
  const namesMore = referencesFrom(entity).some(
    ({ field }) => after[field] && after[field] !== before?.[field],
  );
  const fits = fitRules[entity] as FitRule<AnyRecord> | undefined;
  if (namesMore && fits && !(await fits(after, reader))) {
    throw new RuleError("invalidValue");
  }
}
