import { groupBy } from "@minutewell/domain/groupBy";
import { prefixRange } from "@minutewell/domain/record/indexKeys";
import { createRecordReader } from "@minutewell/domain/record/recordReader";
import {
  type MeetingPassages,
  type PassageKind,
  readPassages,
} from "@minutewell/domain/search/passages";
import { searchable } from "@minutewell/domain/search/searchQuery";
import type { StoreRow } from "@minutewell/ports/recordStore";

import {
  BLANK_TEXTS,
  blankKey,
  HAS_BLANKS_KEY,
  type SearchEntry,
  type SearchTexts,
  shelfKey,
  textsKey,
  textsRow,
} from "../store/searchRows";
import type { SharedStore } from "../store/sharedStore";
import { signatureOf } from "./signature";

// Few enough that an edit never waits long for the store.
const FILLED_AT_ONCE = 10;

function indexed({
  meetingId,
  passages,
}: MeetingPassages): SearchEntry & SearchTexts {
  const texts = [...groupBy(passages, ({ kind }) => kind)].map(
    ([kind, ofKind]): [PassageKind, string] => [
      kind,
      ofKind.map(({ text }) => searchable(text)).join("\n"),
    ],
  );
  const signature = signatureOf(texts.map(([, text]) => text));
  return { meetingId, at: passages[0]?.at ?? 0, signature, texts };
}

async function fill(store: SharedStore, ids: string[]): Promise<void> {
  const reader = createRecordReader(store.source);
  const meetings = await Promise.all(
    ids.map(async (id) => indexed(await readPassages(reader, id))),
  );
  const shelves = [...groupBy(meetings, (each) => shelfKey(each.meetingId))];
  const stored = await store.rows.get(shelves.map(([key]) => key));

  const puts: StoreRow[] = [];
  const deletes: string[] = [];
  for (const [place, [key, filled]] of shelves.entries()) {
    const shelf = ((stored[place] ?? []) as SearchEntry[]).filter(
      ({ meetingId }) => !ids.includes(meetingId),
    );
    for (const { meetingId, at, signature, texts } of filled) {
      if (texts.length === 0) deletes.push(textsKey(meetingId));
      else {
        puts.push(textsRow({ meetingId, texts }));
        shelf.push({ meetingId, at, signature });
      }
    }
    puts.push({ key, value: shelf, indexKeys: [] });
  }
  await store.commit({ puts, deletes });
}

/** Each call of the result fills a few blank texts, and their shelves. False once none is left. */
export function createSearchFiller(store: SharedStore): () => Promise<boolean> {
  const blanks = prefixRange(BLANK_TEXTS);
  // Chromium steps over every index key that was ever removed, so each batch resumes past the last.
  let above = blanks.above;

  async function fillSome(): Promise<boolean> {
    const resumed = above !== blanks.above;
    const range = { ...blanks, above, limit: FILLED_AT_ONCE };
    const blank = (await store.rows.range(range)) as SearchTexts[];
    const ids = blank.map(({ meetingId }) => meetingId);
    await fill(store, ids);

    const lastOfMany = ids[FILLED_AT_ONCE - 1];
    above = lastOfMany ? blankKey(lastOfMany) : blanks.above;
    // An edit may have blanked an earlier text, so only a look from the start can tell that none is left.
    if (resumed || lastOfMany) return true;
    await store.commit({ deletes: [HAS_BLANKS_KEY] });
    return false;
  }

  return () =>
    store.exclusive(async () => {
      const [hasBlanks] = await store.rows.get([HAS_BLANKS_KEY]);
      return hasBlanks ? fillSome() : false;
    });
}
