import { readInvitees } from "../meeting/invitees";
import type { Meeting } from "../meeting/meetingSchema";
import { readOwnPersonIds } from "../people/identity";
import type { RecordReader } from "../record/recordReader";
import { DAY } from "../time/duration";
import { recipientStates } from "./mailing";
import { recipientsOf } from "./readMinutes";

const STILL_NEWS = 7 * DAY;

/** Whether the mail to someone who should have the minutes failed or was refused. */
export async function isUndelivered(
  reader: RecordReader,
  { id, mailing, minutesSentAt }: Meeting,
  now: number,
): Promise<boolean> {
  if (!mailing || minutesSentAt !== null) return false;
  const recipients = recipientsOf(await readInvitees(reader, id));
  return recipientStates(recipients, mailing.deliveries, now).some(
    ({ status }) => status === "failed" || status === "refused",
  );
}

/** The latest meeting of the past week that this person organised and whose minutes missed someone. */
export async function readLatestUndelivered(
  reader: RecordReader,
  personId: string,
  now: number,
): Promise<Meeting | null> {
  const ownIds = await readOwnPersonIds(reader, personId);
  const ended = await reader.list("meetingsWithStatus", {
    key: "ended",
    from: now - STILL_NEWS,
    descending: true,
  });
  for (const meeting of ended) {
    if (
      ownIds.includes(meeting.creatorId) &&
      (await isUndelivered(reader, meeting, now))
    ) {
      return meeting;
    }
  }
  return null;
}
