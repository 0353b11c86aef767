import type { ChangeOutcome } from "@minutewell/domain/change/applyChange";
import type { RunStatement } from "@minutewell/drizzle/preparedStatements";

import type { FeedOwner } from "../record/feedRepository";

type ChangeKey = { userId: string; changeId: string };

export type Receipt = ChangeKey & { outcome: ChangeOutcome };

export type ReceiptRepository = {
  find(companyId: string, changes: ChangeKey[]): Promise<Receipt[]>;
  insert(companyId: string, receipts: Receipt[]): Promise<void>;
  clear(owner: FeedOwner): Promise<void>;
};

export function createReceiptRepository(run: RunStatement): ReceiptRepository {
  return {
    find: (companyId, changes) =>
      run<Receipt>(
        `select asked.*, outcome
        from json_to_recordset($2::text::json) as asked("userId" uuid, "changeId" uuid), lateral (
          select outcome from receipts
          where user_id = "userId" and company_id = $1 and change_id = "changeId" offset 0
        ) found`,
        [companyId, JSON.stringify(changes)],
      ),
    async insert(companyId, receipts) {
      if (receipts.length === 0) return;
      await run(
        `insert into receipts (company_id, user_id, change_id, outcome)
        select $1, r.* from json_to_recordset($2::text::json)
          as r("userId" uuid, "changeId" uuid, outcome change_outcome)`,
        [companyId, JSON.stringify(receipts)],
      );
    },
    async clear({ companyId, userId }) {
      await run("delete from receipts where company_id = $1 and user_id = $2", [
        companyId,
        userId,
      ]);
    },
  };
}
