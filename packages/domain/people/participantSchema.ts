import { z } from "zod";

import { derivedId } from "../record/derivedId";
import { defineEntity, type Stored } from "../record/entityDefinition";
import { countSchema, idSchema } from "../record/fieldSchemas";

export const participantEntity = defineEntity({
  fields: z.object({
    meetingId: idSchema,
    personId: idSchema,
    /** The order in which people were invited. */
    order: countSchema,
    attended: z.boolean(),
    removed: z.boolean(),
  }),
  defaults: { attended: false, removed: false },
  references: { meetingId: "meeting", personId: "person" },
  partOf: "meeting",
  fixed: ["meetingId", "personId"],
});

export type Participant = Stored<typeof participantEntity>;

export function participantId(meetingId: string, personId: string): string {
  return derivedId("participant", meetingId, personId);
}
