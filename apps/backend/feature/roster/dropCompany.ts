import { eraseWholeCompany } from "@minutewell/domain/company/wholeCompany";
import { idSchema } from "@minutewell/domain/record/fieldSchemas";
import { DAY } from "@minutewell/domain/time/duration";
import { z } from "zod";

import type { Repositories } from "../../port/database";
import type { JobType } from "../../port/jobs";
import type { FeedOwner } from "../record/feedRepository";
import { createRecordCache } from "../record/recordCache";
import { openCompanyState } from "../record/recordSources";

/** A company that its last member left keeps their notes, in case the upload never ends. */
export const LEFT_COMPANY_LIFETIME = 30 * DAY;

export const dropCompanyJob: JobType<{ companyId: string }> = {
  name: "dropCompany",
  payload: z.object({ companyId: idSchema }),
};

export async function forgetMember(
  tx: Repositories,
  member: FeedOwner,
): Promise<void> {
  await tx.feed.clear(member);
  await tx.receipts.clear(member);
}

/** No feature hears of these deletions: stored files live on in the records' copies. */
export async function dropCompany(
  tx: Repositories,
  companyId: string,
): Promise<void> {
  const state = openCompanyState(tx, companyId, createRecordCache());
  await eraseWholeCompany(state);
  await tx.records.save(companyId, state.records.edits());
  await tx.companies.delete(companyId);
}
