import type { ChangeOutcome } from "@minutewell/domain/change/applyChange";
import type { RunStatement } from "@minutewell/drizzle/preparedStatements";

import type { FeedOwner } from "./feedRepository";

type ChangeKey = { userId: string; changeId: string };

export type Receipt = ChangeKey & { outcome: ChangeOutcome };

export type ReceiptRepository = {
  find(companyId: string, changes: ChangeKey[]): Promise<Receipt[]>;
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
    async clear({ companyId, userId }) {
      await run("delete from receipts where company_id = $1 and user_id = $2", [
        companyId,
        userId,
      ]);
    },
  };
}
