import type { RecordEdit } from "../change/workingSet";
import { kpiValueId } from "../kpi/kpiSchema";
import { participantId } from "../people/participantSchema";
import { mayHaveId } from "../record/derivedId";
import type { EntityName } from "../record/entityDefinition";
import type { AnyRecord, RecordOf } from "../record/entityRegistry";
import type { RecordReader } from "../record/recordReader";
import { idsIn, referencesFrom } from "../record/references";
import { RuleError } from "../ruleError";
import { seriesInviteeId } from "../series/seriesSchema";
import type { Actor } from "./actor";

/** The records before a change, and with it. */
export type Versions = { earlier: RecordReader; later: RecordReader };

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
  seriesInvitee: ({ id, seriesId, personId }) =>
    id === seriesInviteeId(seriesId, personId),
  participant: ({ id, meetingId, personId }) =>
    id === participantId(meetingId, personId),
  agendaTopic: ({ seriesTopicId, meetingId }, reader) =>
    isOfSameSeries(reader, "seriesTopic", seriesTopicId, meetingId),
  noteBlock: ({ topicId, meetingId }, reader) =>
    isTopicOf(reader, topicId, meetingId),
  kpiValue: ({ id, kpiId, meetingId }, reader) =>
    id === kpiValueId(kpiId, meetingId) &&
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

/** Refuses a record that newly names what the actor cannot see, another author, or an id kept for others. */
export async function checkNaming(
  { earlier, later }: Versions,
  actor: Actor,
  { entity, before, after }: RecordEdit,
): Promise<void> {
  if (!after) return;
  let namesMore = false;
  for (const { field, target } of referencesFrom(entity)) {
    if (before?.[field] === after[field]) continue;
    for (const id of idsIn(after, field)) {
      namesMore = true;
      await later.require(target, id);
      // One that the same change creates is checked in its own turn.
      const named = await earlier.get(target, id);
      if (!named) continue;
      if (!(await actor.sees(target, named))) throw new RuleError("recordGone");
      const joinsSeries = target === "series" && entity !== "actionItem";
      if (joinsSeries && !(await actor.isIn({ entity: target, id }))) {
        throw new RuleError("notAllowed");
      }
    }
  }

  const parentId = String(after.meetingId ?? after.seriesId ?? after.creatorId);
  if (
    !before &&
    !(
      mayHaveId(after.id, parentId) &&
      (await isSignedBy(actor, later, entity, after))
    )
  ) {
    throw new RuleError("notAllowed");
  }
  const fits = fitRules[entity] as FitRule<AnyRecord> | undefined;
  if (namesMore && fits && !(await fits(after, later))) {
    throw new RuleError("invalidValue");
  }
}
