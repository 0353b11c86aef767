/** Tells every process how far some companies' clocks have moved. */
export const FEED_MOVED = "feed_moved";

export type FeedMove = [companyId: string, stamp: number];

export function formatFeedMoves(moves: FeedMove[]): string {
  return JSON.stringify(moves);
}

export function parseFeedMoves(payload: string): FeedMove[] {
  return JSON.parse(payload);
}
