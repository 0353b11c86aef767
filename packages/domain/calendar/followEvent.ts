import { update } from "../change/change";
import { changedFields } from "../change/changedFields";
import { limits } from "../limits";
import { editMeeting } from "../meeting/meetingCommands";
import type { Meeting } from "../meeting/meetingSchema";
import { upsertParticipant } from "../people/participantWrites";
import type { Importer, Seen } from "./calendarPass";
import { addressOf, type CleanEvent } from "./cleanEvent";
import { guestChanges, personIdsOf, withAddresses } from "./eventPeople";

/** Writes what the calendar has changed since `seen` to a meeting that has not begun. */
export async function followEvent(
  importer: Importer,
  meeting: Meeting,
  seen: Seen & Pick<Meeting, "startAt" | "endAt">,
  event: CleanEvent,
): Promise<void> {
  const { editor, isMe } = importer;
  const { id, status, deleted, deviceOnly } = meeting;
  if (status !== "scheduled" || deleted || deviceOnly) return;
  if (meeting.cancelled && meeting.externalEventId) {
    await editor.generate([update("meeting", id, { cancelled: false })]);
  }

  // What other invitees do to their own copy of an event stays theirs.
  const leads =
    meeting.externalEventId !== null &&
    (event.isOrganizer || isMe(meeting.creatorId));
  const times = { startAt: event.startAt, endAt: event.endAt };
  const edit = {
    title: leads && event.title !== seen.title ? event.title : undefined,
    times: changedFields(seen, times) ? times : undefined,
  };
  if (edit.title || edit.times) await editMeeting(editor, id, edit);
  if (leads) await followGuests(importer, meeting, seen, event);
}

async function followGuests(
  importer: Importer,
  { id: meetingId, creatorId }: Meeting,
  seen: Seen,
  event: CleanEvent,
): Promise<void> {
  const changes = guestChanges(seen, event);
  if (!changes) return;
  const { editor, isMe } = importer;
  const all = await editor.list("participantsOfMeeting", { key: meetingId });
  const present = await withAddresses(importer, all);
  const leaving = present.filter(
    ({ address }) => isMe(creatorId) && changes.dropped.includes(address),
  );
  const taken = all.filter(({ removed }) => !removed).length - leaving.length;
  const joining = changes.added
    .filter((guest) => !present.some((one) => one.address === addressOf(guest)))
    .slice(0, Math.max(0, limits.participantsPerMeeting - taken));

  await editor.generate([
    ...leaving.map(({ id }) => update("participant", id, { removed: true })),
    ...(await personIdsOf(importer, joining)).flatMap((personId, place) =>
      upsertParticipant(meetingId, personId, all.length + place),
    ),
  ]);
}
