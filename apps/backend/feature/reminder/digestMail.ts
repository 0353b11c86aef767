import { readDueItems } from "@minutewell/domain/actionItem/readDueItems";
import { digestOn } from "@minutewell/domain/reminder/digest";
import { digestReminder } from "@minutewell/domain/reminder/reminder";
import { dateAt } from "@minutewell/domain/time/wallClock";
import { describeReminder } from "@minutewell/i18n/describeReminder";
import { z } from "zod";

import type { BackendPorts } from "../../port/backendPorts";
import { handleJob, type JobHandler } from "../../port/jobs";
import { composeMail } from "../mail/composeMail";
import { sendUnlessRefused } from "../mail/sendUnlessRefused";
import type { CompanyRecords } from "../record/companyRecords";
import { listItems, memberEnding, reminderText } from "./itemsMail";

export const queueDigestMailsJob = {
  name: "queueDigestMails",
  payload: z.object({ date: z.string(), userIds: z.array(z.string()) }),
  isBulk: true,
};

const digestMailJob = {
  name: "mailDigest",
  payload: z.object({ date: z.string(), userId: z.string() }),
  maxAttempts: 12,
  isBulk: true,
};

export function handleDigestMails(
  ports: BackendPorts,
  records: CompanyRecords,
  appUrl: string,
): JobHandler[] {
  const { clock, database } = ports;
  return [
    handleJob(queueDigestMailsJob, ({ date, userIds }) =>
      database.transaction(async ({ jobs }) => {
        await Promise.all(
          userIds.map((userId) =>
            jobs.enqueue(digestMailJob, { date, userId }),
          ),
        );
      }),
    ),

    handleJob(digestMailJob, async ({ date, userId }) => {
      const user = await database.users.find(userId);
      if (!user || dateAt(clock.now(), user.timeZone) > date) return;
      const reader = records.reader(user.companyId);
      const items = await readDueItems(reader, user.personId, date);
      if (items.length === 0) return;

      const reminder = digestReminder(digestOn(date, items));
      await sendUnlessRefused(ports, {
        ...composeMail({
          to: user.email,
          subject: describeReminder(reminderText, reminder),
          body: reminderText("mail.digest", { count: items.length }),
          list: listItems(items),
          ...memberEnding(appUrl),
        }),
        id: `${reminder.key}.${userId}`,
      });
    }),
  ];
}
