import type { Repositories } from "../../port/database";
import type { FeedOwner } from "../record/feedRepository";

export async function forgetMember(
  tx: Repositories,
  member: FeedOwner,
): Promise<void> {
  await tx.feed.clear(member);
  await tx.receipts.clear(member);
}
