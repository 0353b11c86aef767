import { prefixRange } from "@minutewell/domain/record/indexKeys";
import { createRecordReader } from "@minutewell/domain/record/recordReader";
import {
  type MeetingPassages,
  readPassages,
} from "@minutewell/domain/search/passages";
import { readResults } from "@minutewell/domain/search/readResults";
import type { SearchQuery } from "@minutewell/domain/search/searchQuery";

import type { SharedStore } from "../replica/sharedStore";
import { noteSubjects } from "../replica/subjects";
import {
  BLANK_ENTRIES,
  ENTRY_PREFIX,
  entryRows,
  type SearchEntry,
  type SearchTexts,
  textsKey,
  textsMatch,
} from "./searchRows";
import { mayHold } from "./signature";

// Few enough that an edit never waits long for the store.
const FILLED_AT_ONCE = 10;

export type SearchResults = { meetings: MeetingPassages[]; hasMore: boolean };

export type SearchIndex = {
  /** Fills a few blank entries. False once none is left. */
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

export function createSearchIndex(store: SharedStore): SearchIndex {
  const reader = createRecordReader(store.source);
  let loading = Promise.resolve<SearchEntry[]>([]);
  /** Newest first. Nothing is read or held until the first search. */
  let entries: SearchEntry[] | undefined;
  let changedKeys: Set<string> | undefined;
  // Chromium steps over every index key that was ever removed, so each batch resumes past the last.
  let lastFilledId = "";
  const textsOf = new WeakMap<SearchEntry, SearchTexts | undefined>();

  store.subscribe((subjects) => {
    if (!changedKeys) return;
    const keys = [...subjects].filter((key) => key.startsWith(ENTRY_PREFIX));
    for (const key of keys) changedKeys.add(key);
    if (keys.length > 0) entries &&= without(entries, keys);
  });

  async function readBlank(afterId: string): Promise<SearchEntry[]> {
    return (await store.rows.range({
      ...prefixRange(BLANK_ENTRIES),
      above: BLANK_ENTRIES + afterId,
      limit: FILLED_AT_ONCE,
    })) as SearchEntry[];
  }

  function fillSome(): Promise<boolean> {
    return store.exclusive(async () => {
      const resumed = lastFilledId !== "";
      const blank = await readBlank(lastFilledId);
      const meetings = await Promise.all(
        blank.map(({ meetingId }) => readPassages(reader, meetingId)),
      );
      const empty = meetings.filter(({ passages }) => passages.length === 0);
      await store.commit({
        puts: meetings
          .filter((each) => !empty.includes(each))
          .flatMap(entryRows),
        deletes: empty.flatMap(entryRows).map(({ key }) => key),
      });
      lastFilledId = blank[FILLED_AT_ONCE - 1]?.meetingId ?? "";
      // An edit may have blanked an earlier entry, so only a look from the start can tell that none is left.
      return resumed || blank.length === FILLED_AT_ONCE;
    });
  }

  async function load(): Promise<SearchEntry[]> {
    while (await fillSome());
    const keys = [...(changedKeys ?? [])];
    if (entries && keys.length === 0) return entries;

    // Dropped meanwhile, so that after a failed read all are read afresh.
    const kept = entries;
    entries = undefined;
    changedKeys = new Set();
    const read = await (kept
      ? store.rows.get(keys)
      : store.rows.scan(prefixRange(ENTRY_PREFIX)));
    entries = without(kept ?? [], keys)
      .concat(read.filter(Boolean) as SearchEntry[])
      .sort((a, b) => b.at - a.at || (a.meetingId < b.meetingId ? 1 : -1));
    return entries;
  }

  function prepare(): Promise<SearchEntry[]> {
    loading = loading.then(load, load);
    return loading;
  }

  async function findIds(
    query: SearchQuery,
    wanted: number,
  ): Promise<string[]> {
    const mayMatch = mayHold(query.terms);
    const left = (await prepare()).filter(({ signature }) =>
      mayMatch(signature),
    );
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
        if (textsMatch(textsOf.get(entry) ?? [], query))
          ids.push(entry.meetingId);
      }
    }
    return ids;
  }

  return {
    fillSome,
    prepare,
    async find(query, limit, subjects = new Set()) {
      subjects.add(BLANK_ENTRIES);
      const ids = await findIds(query, limit + 1);
      const tracked = createRecordReader(noteSubjects(store.source, subjects));
      return {
        meetings: await readResults(tracked, ids.slice(0, limit), query),
        hasMore: ids.length > limit,
      };
    },
  };
}

function without(entries: SearchEntry[], keys: string[]): SearchEntry[] {
  const ids = new Set(keys.map((key) => key.slice(ENTRY_PREFIX.length)));
  return entries.filter(({ meetingId }) => !ids.has(meetingId));
}
