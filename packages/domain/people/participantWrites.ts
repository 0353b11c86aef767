import { create, update, type Write } from "../change/change";
import { participantId } from "./participantSchema";

/** Adds someone to a meeting, unless they have been in it before. */
export function createParticipant(
  meetingId: string,
  personId: string,
  order: number,
): Write {
  const id = participantId(meetingId, personId);
  return create("participant", id, { meetingId, personId, order });
}

/** Adds someone to a meeting, or brings them back. */
export function upsertParticipant(
  meetingId: string,
  personId: string,
  order: number,
): Write[] {
  const creation = createParticipant(meetingId, personId, order);
  return [creation, update("participant", creation.id, { removed: false })];
}
