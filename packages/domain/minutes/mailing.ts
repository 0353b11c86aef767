import type { Delivery, Mailing } from "../meeting/mailingSchema";
import type { Meeting } from "../meeting/meetingSchema";
import { MINUTE } from "../time/duration";
import { fingerprintOf } from "./fingerprint";
import type { Minutes } from "./readMinutes";

// A server that dies while sending must not block "Resend minutes" for good.
const LONGEST_SENDING = 15 * MINUTE;

export type RecipientState = Minutes["recipients"][number] & {
  status: Delivery["status"] | "unsent";
};

/** Everyone who should have the minutes now, and whether they do. */
export function recipientStates(
  recipients: Minutes["recipients"],
  deliveries: readonly Delivery[],
  now: number,
): RecipientState[] {
  const statuses = new Map(
    deliveries.map(({ email, status, at }) => [
      email,
      status === "sending" && now - at > LONGEST_SENDING ? "failed" : status,
    ]),
  );
  return recipients.map((recipient) => ({
    ...recipient,
    status: statuses.get(recipient.email) ?? "unsent",
  }));
}

export function lacksMinutes({
  status,
}: Pick<RecipientState, "status">): boolean {
  return status !== "sent" && status !== "sending";
}

/** Someone holds minutes that have been corrected since. */
export function needsCorrection(minutes: Minutes): boolean {
  const { mailing } = minutes.meeting;
  if (!mailing?.deliveries.some(({ status }) => status === "sent"))
    return false;
  return mailing.fingerprint !== fingerprintOf(minutes);
}

/**
 * Claims the addresses that lack the minutes: all of them if `corrects` names the
 * latest edition. The same request made again therefore claims nothing twice.
 */
export function claimRecipients(
  minutes: Minutes,
  request: { requestId: string; at: number; corrects?: number },
): { mailing: Mailing; claimed: number } {
  const { requestId, at, corrects } = request;
  const { mailing: latest } = minutes.meeting;
  const current = latest?.edition === corrects ? null : latest;
  const deliveries = current?.deliveries ?? [];
  const lacking = recipientStates(minutes.recipients, deliveries, at)
    .filter(lacksMinutes)
    .map(({ email }) => email);
  const served = deliveries.filter(
    (delivery) => !lacksMinutes(delivery) && !lacking.includes(delivery.email),
  );
  return {
    claimed: lacking.length,
    mailing: {
      edition: current?.edition ?? (latest?.edition ?? 0) + 1,
      fingerprint:
        current && served.length > 0
          ? current.fingerprint
          : fingerprintOf(minutes),
      deliveries: served.concat(
        lacking.map((email) => ({ email, status: "sending", at, requestId })),
      ),
    },
  };
}

export function isClaimedBy(delivery: Delivery, requestId: string): boolean {
  return delivery.status === "sending" && delivery.requestId === requestId;
}

/** Keeps `minutesSentAt` true: set only while every address has been accepted. */
export function withMailing(meeting: Meeting, mailing: Mailing): Meeting {
  const complete = mailing.deliveries.every(({ status }) => status === "sent");
  const minutesSentAt = complete ? lastActivityOf(mailing) : null;
  return { ...meeting, mailing, minutesSentAt };
}

export function lastActivityOf({ deliveries }: Mailing): number {
  return Math.max(...deliveries.map(({ at }) => at));
}
