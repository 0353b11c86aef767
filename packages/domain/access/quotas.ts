import type { RecordEdit } from "../change/workingSet";
import { limits } from "../limits";
import type { EntityName } from "../record/entityDefinition";
import { type AnyRecord, recordKey } from "../record/entityRegistry";
import type { IndexName } from "../record/recordIndexes";
import type { RecordReader } from "../record/recordReader";
import { type RuleCode, RuleError } from "../ruleError";
import { roomOf } from "./audience";

const quotas: {
  [Entity in EntityName]?: { index: IndexName; most: number; code: RuleCode };
} = {
  agendaTopic: {
    index: "topicsOfMeeting",
    most: limits.topicsPerMeeting,
    code: "tooManyTopics",
  },
  seriesTopic: {
    index: "topicsOfSeries",
    most: limits.topicsPerMeeting,
    code: "tooManyTopics",
  },
  participant: {
    index: "participantsOfMeeting",
    most: limits.participantsPerMeeting,
    code: "tooManyParticipants",
  },
  seriesInvitee: {
    index: "inviteesOfSeries",
    most: limits.participantsPerMeeting,
    code: "tooManyParticipants",
  },
  kpi: {
    index: "kpisOfSeries",
    most: limits.kpisPerSeries,
    code: "tooManyKpis",
  },
};

function takesPlace(record: AnyRecord | undefined): boolean {
  return record !== undefined && !record.removed && !record.archived;
}

/**
 * Returns a function that counts a change's edits before they reach `reader`,
 * and refuses them if a meeting or series would grow past a limit.
 */
export function createQuotaCounter(
  reader: RecordReader,
): (edits: RecordEdit[]) => Promise<void> {
  const counts = new Map<string, number>();

  return async (edits) => {
    const updated = new Map<string, number>();
    const grown = new Map<string, { most: number; code: RuleCode }>();
    for (const { entity, before, after } of edits) {
      const quota = quotas[entity];
      const room = after && roomOf(entity, after);
      const growth = Number(takesPlace(after)) - Number(takesPlace(before));
      if (!quota || !room || growth === 0) continue;

      const key = recordKey(entity, room.id);
      const count =
        updated.get(key) ??
        counts.get(key) ??
        (await reader.list(quota.index, { key: room.id })).filter(takesPlace)
          .length;
      updated.set(key, count + growth);
      if (growth > 0) grown.set(key, quota);
    }
    for (const [key, { most, code }] of grown) {
      if ((updated.get(key) ?? 0) > most) throw new RuleError(code);
    }
    for (const [key, count] of updated) counts.set(key, count);
  };
}
