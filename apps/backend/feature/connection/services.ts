import type { ServiceName } from "@minutewell/domain/connection/serviceNames";
import {
  isTaskProvider,
  taskLinkId,
} from "@minutewell/domain/taskList/taskLinkSchema";
import type { ProviderName } from "@minutewell/protocol/account/credentials";

import type { Repositories } from "../../port/database";
import type { CompanyRecords } from "../record/companyRecords";
import type { FeedOwner } from "../record/feedRepository";

export const providerOf: Record<ServiceName, ProviderName> = {
  google: "google",
  googleTasks: "google",
  m365: "microsoft",
  msTodo: "microsoft",
};

/**
 * Tells the user's devices whether a task list is connected. Call it before
 * writing the connection: every transaction locks the company first.
 */
export async function publishTaskLink(
  tx: Repositories,
  { edit }: CompanyRecords,
  { companyId, userId }: FeedOwner,
  { service, connected }: { service: ServiceName; connected: boolean },
): Promise<void> {
  if (!isTaskProvider(service)) return;
  await edit(tx, companyId, ({ records }) =>
    records.put("taskLink", {
      id: taskLinkId(userId, service),
      userId,
      provider: service,
      connected,
      updatedAt: 0,
      editTimes: {},
    }),
  );
}
