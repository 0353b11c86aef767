import {
  claimRecipients,
  withMailing,
} from "@minutewell/domain/minutes/mailing";
import { readMinutes } from "@minutewell/domain/minutes/readMinutes";
import { ApiError } from "@minutewell/protocol/apiError";
import type { MinutesRequest } from "@minutewell/protocol/minutes/minutesEndpoints";

import type { BackendPorts } from "../../port/backendPorts";
import { requireWritable } from "../company/requireWritable";
import { createRateLimiter } from "../rateLimit/rateLimiter";
import type { CompanyRecords } from "../record/companyRecords";
import type { Caller } from "../session/caller";
import { deliverMinutesJob } from "./deliverMinutes";

export type MinutesUsecase = {
  /** Returns before any mail leaves. Devices follow the meeting's `mailing`. */
  send(
    caller: Caller,
    meetingId: string,
    request: MinutesRequest,
  ): Promise<void>;
};

export function createMinutesUsecase(
  { clock, database, ids }: BackendPorts,
  { edit, readerFor }: CompanyRecords,
): MinutesUsecase {
  return {
    send: (caller, meetingId, { corrects, ...style }) =>
      database.transaction((tx) =>
        edit(tx, caller.companyId, async ({ companyId, records }) => {
          const at = clock.now();
          const company = await tx.companies.find(companyId);
          requireWritable(company, at);
          const minutes = await readMinutes(
            readerFor(caller, tx),
            meetingId,
            at,
          );
          if (!minutes) throw new ApiError("notFound");
          const { meeting, recipients } = minutes;
          if (meeting.status !== "ended") throw new ApiError("meetingNotEnded");
          if (recipients.length === 0) throw new ApiError("noRecipients");

          const requestId = ids.next();
          const { mailing, claimed } = claimRecipients(minutes, {
            requestId,
            at,
            corrects,
          });
          if (claimed === 0) return;
          const limiter = createRateLimiter(tx, clock);
          await limiter.spend("minutesMailsPerCompany", companyId, claimed);
          await records.put("meeting", withMailing(meeting, mailing));
          await tx.jobs.enqueue(deliverMinutesJob, {
            companyId,
            meetingId,
            requestId,
            senderId: caller.userId,
            style,
          });
        }),
      ),
  };
}
