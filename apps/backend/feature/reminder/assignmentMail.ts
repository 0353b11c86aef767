import type { Person } from "@minutewell/domain/people/personSchema";
import { ApiError } from "@minutewell/protocol/apiError";
import { z } from "zod";

import type { BackendPorts } from "../../port/backendPorts";
import { handleJob, type JobHandler } from "../../port/jobs";
import type { Mail } from "../../port/mailer";
import { composeMail } from "../mail/composeMail";
import { sendUnlessRefused } from "../mail/sendUnlessRefused";
import type { MessageId } from "../push/pushRepository";
import { createRateLimiter } from "../rateLimit/rateLimiter";
import type { CompanyRecords } from "../record/companyRecords";
import { listItems, memberEnding, reminderText } from "./itemsMail";
import { acceptsMail } from "./mailChoice";

export const assignmentMailJob = {
  name: "mailAssignment",
  payload: z.object({
    key: z.string(),
    companyId: z.string(),
    ownerId: z.string(),
    byUserId: z.string(),
    itemIds: z.array(z.string()),
  }),
  maxAttempts: 12,
};

type Notice = z.output<typeof assignmentMailJob.payload>;

/** Mails a notice that no device has taken. Either way, devices are offered it no longer. */
export function handleAssignmentMail(
  ports: BackendPorts,
  records: CompanyRecords,
  appUrl: string,
): JobHandler {
  const { clock, database } = ports;
  const limiter = createRateLimiter(database, clock);

  async function needsMail({ userId, key }: MessageId): Promise<boolean> {
    const held = await database.push.heldFor([userId], clock.now());
    if (held.some((each) => each.key === key && each.takenBy.length > 0)) {
      return false;
    }
    return acceptsMail(await database.push.devicesOf([userId], clock.now()));
  }

  async function write(notice: Notice, owner: Person): Promise<Mail | null> {
    const sender = await database.users.find(notice.byUserId);
    const named = await records
      .reader(notice.companyId)
      .getMany("actionItem", notice.itemIds);
    const items = [...named.values()].filter(
      ({ ownerId, status, removed }) =>
        ownerId === owner.id && status === "open" && !removed,
    );
    if (!sender || !owner.email || items.length === 0) return null;

    const { name, email } = sender;
    const values = { name, email, count: items.length };
    return {
      ...composeMail({
        to: owner.email,
        subject: reminderText("mail.assignedSubject", values),
        body: reminderText("mail.assigned", values),
        list: listItems(items),
        ...(owner.userId
          ? memberEnding(appUrl)
          : { footnote: reminderText("mail.guestFootnote", { name }) }),
      }),
      replyTo: { name, address: email },
      id: notice.key,
    };
  }

  return handleJob(assignmentMailJob, async (notice) => {
    const { key, companyId, ownerId } = notice;
    const owner = await records.reader(companyId).get("person", ownerId);
    if (!owner) return;
    const message = owner.userId ? { userId: owner.userId, key } : null;
    const wanted = !message || (await needsMail(message));
    const mail = wanted && (await write(notice, owner));
    if (mail) {
      try {
        await limiter.spend("noticeMailsPerCompany", companyId);
      } catch (error) {
        // Past the limit, the notice goes on waiting for a device.
        if (error instanceof ApiError) return;
        throw error;
      }
      await sendUnlessRefused(ports, mail);
    }
    if (message) await database.push.delete(message);
  });
}
