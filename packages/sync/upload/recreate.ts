import { noteGuestAddresses } from "@minutewell/domain/access/guestAsSeen";
import { calendarSources } from "@minutewell/domain/calendar/calendarEvent";
import { readEventAddresses } from "@minutewell/domain/calendar/eventIds";
import { participantId } from "@minutewell/domain/people/participantSchema";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import type { AnyRecord } from "@minutewell/domain/record/entityRegistry";
import type { RecordReader } from "@minutewell/domain/record/recordReader";

import { creationOf } from "../replica/sendableFields";
import type { OwnIds } from "./ownWork";
import type { Work } from "./sendWrites";

/** The creation of each record, with what the server needs in order to take it from this user. */
export async function recreate(
  reader: RecordReader,
  entity: EntityName,
  records: AnyRecord[],
  ownIds: OwnIds,
): Promise<Work[]> {
  const work: Work[] = records.map((record) => creationOf(entity, record));
  await noteGuestAddresses(
    reader,
    work.map(({ write }) => write),
  );
  // A correction is sent after the upload, so the server has not refused it.
  for (const { write } of work) write.guestAddressAt = undefined;
  if (entity !== "meeting" && entity !== "series") return work;

  for (const piece of work) {
    const { id, fields } = piece.write;
    if (calendarSources.some((source) => source === fields.source)) {
      piece.write.eventAddresses = await readEventAddresses(reader, {
        entity,
        id,
      });
    }
    if (ownIds.has(fields.creatorId)) continue;
    // Without their invitation the user could add nothing to a teammate's meeting.
    const invitations = await reader.getMany(
      "participant",
      [...ownIds].map((personId) => participantId(id, String(personId))),
    );
    piece.alongWith = [...invitations.values()].map(
      (invitation) => creationOf("participant", invitation).write,
    );
  }
  return work;
}
