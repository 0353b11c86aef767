import { ApiError } from "@minutewell/protocol/apiError";
import type { Cursor, PullReply } from "@minutewell/protocol/sync/syncMessages";

import type { BackendPorts } from "../../port/backendPorts";
import type { PageSize } from "../record/feedPage";
import type { Caller } from "../session/caller";
import { batchJson } from "./batchJson";

const PAGE_SIZE: PageSize = { rows: 2_000, weight: 1_000_000 };

/** Answers with a `PullReply` as JSON. */
export type PullUsecase = (caller: Caller, cursor: Cursor) => Promise<string>;

export function createPullUsecase({
  clock,
  database,
}: BackendPorts): PullUsecase {
  return async (caller, cursor) => {
    const [page, total] = await Promise.all([
      database.feed.page(caller, cursor, PAGE_SIZE),
      cursor.since === 0 ? database.feed.count(caller) : undefined,
    ]);
    if (!page) throw new ApiError("conflict");
    return batchJson<PullReply>(page.recordsJson, {
      removals: page.removals,
      cursor: page.next ?? { since: page.stamp },
      hasMore: page.next !== null,
      total,
      serverTime: clock.now(),
      epoch: page.epoch,
    });
  };
}
