import { kpiValueId } from "../kpi/kpiSchema";
import { participantId } from "../people/participantSchema";
import { seriesInviteeId } from "../series/seriesSchema";
import type { EntityName } from "./entityDefinition";
import type { AnyFields, FieldsOf } from "./entityRegistry";

const pairIds: { [E in EntityName]?: (fields: FieldsOf<E>) => string } = {
  seriesInvitee: ({ seriesId, personId }) =>
    seriesInviteeId(seriesId, personId),
  participant: ({ meetingId, personId }) => participantId(meetingId, personId),
  kpiValue: ({ kpiId, meetingId }) => kpiValueId(kpiId, meetingId),
};

/** The id that a record must have if its entity joins two others. */
export function pairIdOf(
  entity: EntityName,
  fields: AnyFields,
): string | undefined {
  return pairIds[entity]?.(fields as never);
}
