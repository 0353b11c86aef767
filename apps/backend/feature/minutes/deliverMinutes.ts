import type { Delivery } from "@minutewell/domain/meeting/mailingSchema";
import { isClaimedBy, withMailing } from "@minutewell/domain/minutes/mailing";
import { readMinutes } from "@minutewell/domain/minutes/readMinutes";
import { sendMinutesEndpoint } from "@minutewell/protocol/minutes/minutesEndpoints";
import { z } from "zod";

import { inLanes } from "../../lib/inLanes";
import type { BackendPorts } from "../../port/backendPorts";
import { handleJob, type JobHandler } from "../../port/jobs";
import { isRefusedForGood, type Mail } from "../../port/mailer";
import type { CompanyRecords } from "../record/companyRecords";
import { writeMinutesMail } from "./minutesMail";
import { withPlainNotes } from "./withPlainNotes";

// Mail servers allow a sender few connections, and each stored round goes to every device.
const CONNECTIONS = 3;
const MAILS_PER_ROUND = 30;

export const deliverMinutesJob = {
  name: "deliverMinutes",
  payload: z.object({
    companyId: z.string(),
    meetingId: z.string(),
    requestId: z.string(),
    senderId: z.string(),
    style: sendMinutesEndpoint.body.omit({ corrects: true }),
  }),
  maxAttempts: 5,
};

type Order = z.output<typeof deliverMinutesJob.payload>;
type Outcomes = Map<string, Delivery["status"]>;

/** Tries each address once. A mail that timed out may have arrived, so only a person sends it again. */
export function handleDeliverMinutes(
  { clock, database, logger, mailer, vault }: BackendPorts,
  { edit, reader }: CompanyRecords,
  appUrl: string,
): JobHandler {
  async function deliver(mail: Mail): Promise<Delivery["status"]> {
    try {
      await mailer.send(mail);
      return "sent";
    } catch (err) {
      logger.warn({ err, mailId: mail.id }, "minutes not delivered");
      return isRefusedForGood(err) ? "refused" : "failed";
    }
  }

  async function readClaimed(order: Order): Promise<string[]> {
    const meeting = await reader(order.companyId).get(
      "meeting",
      order.meetingId,
    );
    return (meeting?.mailing?.deliveries ?? [])
      .filter((delivery) => isClaimedBy(delivery, order.requestId))
      .slice(0, MAILS_PER_ROUND)
      .map(({ email }) => email);
  }

  async function sendRound(order: Order, emails: string[]): Promise<Outcomes> {
    const outcomes: Outcomes = new Map(
      emails.map((email) => [email, "failed"]),
    );
    const company = await database.companies.find(order.companyId);
    const sender = await database.users.find(order.senderId);
    if (!company || !sender) return outcomes;
    const opened = withPlainNotes(reader(company.id), company, vault);
    const minutes = await readMinutes(opened, order.meetingId, clock.now());
    if (!minutes) return outcomes;

    const mailTo = writeMinutesMail(
      minutes,
      { ...sender, ...order.style },
      appUrl,
    );
    // This leaves out whoever was unmarked meanwhile.
    const due = minutes.recipients.filter(({ email }) => outcomes.has(email));
    await inLanes(CONNECTIONS, due, async ({ email }) =>
      outcomes.set(email, await deliver(mailTo(email))),
    );
    return outcomes;
  }

  function store(order: Order, outcomes: Outcomes): Promise<void> {
    return database.transaction((tx) =>
      edit(tx, order.companyId, async ({ records }) => {
        const meeting = await records.get("meeting", order.meetingId);
        if (!meeting?.mailing) return;
        const deliveries = meeting.mailing.deliveries.map((delivery) => {
          const status = outcomes.get(delivery.email);
          return status && isClaimedBy(delivery, order.requestId)
            ? { ...delivery, status, at: clock.now() }
            : delivery;
        });
        const mailing = { ...meeting.mailing, deliveries };
        await records.put("meeting", withMailing(meeting, mailing));
      }),
    );
  }

  /** A sender who joins another company takes the meeting along. */
  async function followSender(order: Order): Promise<Order> {
    const { companyId } = (await database.users.find(order.senderId)) ?? order;
    return { ...order, companyId };
  }

  return handleJob(deliverMinutesJob, async (queued) => {
    for (;;) {
      const order = await followSender(queued);
      const emails = await readClaimed(order);
      if (emails.length === 0) return;
      const outcomes = await sendRound(order, emails);
      await store(await followSender(order), outcomes);
    }
  });
}
