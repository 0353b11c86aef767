import { prefixRange } from "@minutewell/domain/record/indexKeys";
import { createRecordReader } from "@minutewell/domain/record/recordReader";
import type { MeetingPassages } from "@minutewell/domain/search/passages";
import { readResults } from "@minutewell/domain/search/readResults";
import {
  holdsTerms,
  type SearchQuery,
} from "@minutewell/domain/search/searchQuery";

import {
  BLANK_TEXTS,
  type SearchEntry,
  type SearchTexts,
  SHELF_PREFIX,
  shelfKey,
  textsKey,
} from "../store/searchRows";
import type { SharedStore } from "../store/sharedStore";
import { noteSubjects } from "../store/subjects";
import { createSearchFiller } from "./searchFiller";
import { mayHold } from "./signature";

export type SearchResults = { meetings: MeetingPassages[]; hasMore: boolean };

export type SearchIndex = {
  /** Fills a few blank texts. False once none is left. */
  fillSome(): Promise<boolean>;
  /** Does ahead of time what the next search would have to. */
  prepare(): Promise<unknown>;
  /** The newest meetings with a match. Notes what it reads, as `Replica.track` does. */
  find(
    query: SearchQuery,
    limit: number,
    subjects?: Set<string>,
  ): Promise<SearchResults>;
};

function textsMatch({ texts }: SearchTexts, query: SearchQuery): boolean {
  const { terms } = query;
  return texts.some(
    ([kind, text]) =>
      (!query.kind || kind === query.kind) &&
      holdsTerms(text, terms) &&
      text.split("\n").some((line) => holdsTerms(line, terms)),
  );
}

export function createSearchIndex(store: SharedStore): SearchIndex {
  const fillSome = createSearchFiller(store);
  let loading = Promise.resolve();
  /** Nothing is read or held until the first search. */
  const shelves = new Map<string, SearchEntry[]>();
  /** Undefined while every shelf is still to be read. */
  let changedKeys: Set<string> | undefined;
  const textsOf = new WeakMap<SearchEntry, SearchTexts | undefined>();

  store.subscribe((subjects) => {
    if (!changedKeys) return;
    for (const key of subjects) {
      if (key.startsWith(SHELF_PREFIX)) changedKeys.add(key);
    }
  });

  async function load(): Promise<void> {
    while (await fillSome());
    if (changedKeys?.size === 0) return;
    const keys = changedKeys && [...changedKeys];
    changedKeys = new Set();
    const read = (await (keys
      ? store.rows.get(keys)
      : store.rows.scan(prefixRange(SHELF_PREFIX)))) as SearchEntry[][];
    for (const key of keys ?? shelves.keys()) shelves.delete(key);
    for (const shelf of read) {
      if (shelf[0]) shelves.set(shelfKey(shelf[0].meetingId), shelf);
    }
  }

  function prepare(): Promise<void> {
    loading = loading.then(load, () => {
      changedKeys = undefined;
      return load();
    });
    return loading;
  }

  async function findIds(
    query: SearchQuery,
    wanted: number,
  ): Promise<string[]> {
    const mayMatch = mayHold(query.terms);
    await prepare();
    const left = [...shelves.values()]
      .flatMap((shelf) => shelf.filter(({ signature }) => mayMatch(signature)))
      .sort((a, b) => b.at - a.at || (a.meetingId < b.meetingId ? 1 : -1));
    const ids: string[] = [];
    for (let size = wanted; left.length > 0 && ids.length < wanted; size *= 2) {
      const batch = left.splice(0, size);
      const unread = batch.filter((entry) => !textsOf.has(entry));
      const read = await store.rows.get(
        unread.map(({ meetingId }) => textsKey(meetingId)),
      );
      for (const [place, entry] of unread.entries()) {
        textsOf.set(entry, read[place] as SearchTexts | undefined);
      }
      for (const entry of batch) {
        const texts = textsOf.get(entry);
        if (texts && textsMatch(texts, query)) ids.push(entry.meetingId);
      }
    }
    return ids;
  }

  return {
    fillSome,
    prepare,
    async find(query, limit, subjects = new Set()) {
      subjects.add(BLANK_TEXTS);
      const ids = await findIds(query, limit + 1);
      const tracked = createRecordReader(noteSubjects(store.source, subjects));
      return {
        meetings: await readResults(tracked, ids.slice(0, limit), query),
        hasMore: ids.length > limit,
      };
    },
  };
}
