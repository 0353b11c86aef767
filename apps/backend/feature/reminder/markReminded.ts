import { z } from "zod";

import type { Database } from "../../port/database";
import { handleJob, type JobHandler } from "../../port/jobs";
import type { CompanyRecords } from "../record/companyRecords";

export const markRemindedJob = {
  name: "markReminded",
  payload: z.object({
    at: z.number(),
    companies: z.array(
      z.object({ companyId: z.string(), itemIds: z.array(z.string()) }),
    ),
  }),
  isBulk: true,
};

/** Copies `lastReminderAt` to the items. It takes each company's clock, so no reminder waits for it. */
export function handleMarkReminded(
  database: Database,
  { edit }: CompanyRecords,
): JobHandler {
  return handleJob(markRemindedJob, async ({ at, companies }) => {
    for (const { companyId, itemIds } of companies) {
      await database.transaction(async (tx) => {
        if (!(await tx.companies.find(companyId))) return;
        await edit(tx, companyId, async ({ records }) => {
          const items = await records.getMany("actionItem", itemIds);
          for (const item of items.values()) {
            if ((item.lastReminderAt ?? 0) >= at) continue;
            await records.put("actionItem", { ...item, lastReminderAt: at });
          }
        });
      });
    }
  });
}
