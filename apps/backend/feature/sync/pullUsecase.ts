import { setImmediate } from "node:timers/promises";

import { SECOND } from "@minutewell/domain/time/duration";
import { ApiError } from "@minutewell/protocol/apiError";
import type { Cursor, PullReply } from "@minutewell/protocol/sync/syncMessages";
import { LRUCache } from "lru-cache";

import type { BackendPorts } from "../../port/backendPorts";
import type { FeedPage, PageSize } from "../record/feedPage";
import type { Caller } from "../session/caller";
import { batchJson } from "./batchJson";

const PAGE_SIZE: PageSize = { rows: 2_000, weight: 1_000_000 };

/** Answers with a `PullReply` as JSON. */
export type PullUsecase = (caller: Caller, cursor: Cursor) => Promise<string>;

function pageKey({ sessionId }: Caller, { since, after }: Cursor): string {
  return `${sessionId} ${since} ${after}`;
}

export function createPullUsecase({
  clock,
  database,
}: BackendPorts): PullUsecase {
  // Each is read while its device is still busy with the page before.
  const pagesAhead = new LRUCache<string, Promise<FeedPage | undefined>>({
    max: 8,
    ttl: 15 * SECOND,
    ttlAutopurge: true,
  });

  function readAhead(caller: Caller, cursor: Cursor): void {
    if (pagesAhead.size === pagesAhead.max) return;
    const reading = database.feed.page(caller, cursor, PAGE_SIZE);
    pagesAhead.set(
      pageKey(caller, cursor),
      reading.catch(() => undefined),
    );
  }

  async function isCurrent(
    { companyId, userId }: Caller,
    page: FeedPage,
  ): Promise<boolean> {
    const now = await database.feed.changedSince(
      companyId,
      [userId],
      page.stamp,
    );
    return now?.epoch === page.epoch && now.userIds.length === 0;
  }

  async function readPage(
    caller: Caller,
    cursor: Cursor,
  ): Promise<FeedPage | undefined> {
    const key = pageKey(caller, cursor);
    const ahead = await pagesAhead.get(key);
    pagesAhead.delete(key);
    if (ahead && (await isCurrent(caller, ahead))) return ahead;
    return database.feed.page(caller, cursor, PAGE_SIZE);
  }

  return async (caller, cursor) => {
    const [page, total] = await Promise.all([
      readPage(caller, cursor),
      cursor.since === 0 ? database.feed.count(caller) : undefined,
    ]);
    if (!page) throw new ApiError("conflict");
    if (page.next) {
      readAhead(caller, page.next);
      // Lets that query leave before this page is encoded.
      await setImmediate();
    }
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
