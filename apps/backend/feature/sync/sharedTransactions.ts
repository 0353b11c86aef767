import { createBatcher } from "../../lib/batcher";
import type { Database, Repositories } from "../../port/database";

const LANES = 3;
const MOST_COMPANIES = 50;

/** Takes its company's clock before it awaits anything, and may be run again. */
type Work<Result> = (tx: Repositories) => Promise<Result>;

/**
 * Under load, runs several companies' work in one transaction, so that they
 * share its round trips and its wait for the disk. One call at a time for each company.
 */
export function createSharedTransactions<Result>(
  database: Database,
): (companyId: string, work: Work<Result>) => Promise<Result> {
  const submit = createBatcher<
    { companyId: string; work: Work<Result> },
    Result
  >({
    lanes: LANES,
    fullSize: MOST_COMPANIES,
    run: (_, shares) =>
      database.transaction(async (tx) => {
        // Every process takes the clocks in the same order, so none deadlocks.
        const results = new Map(
          shares
            .toSorted((a, b) => (a.companyId < b.companyId ? -1 : 1))
            .map((share) => [share, share.work(tx)]),
        );
        // None may still be running when another's fault rolls them all back.
        await Promise.allSettled(results.values());
        return Promise.all(shares.flatMap((share) => results.get(share) ?? []));
      }),
  });
  return (companyId, work) => submit("", { companyId, work });
}
