import type { RecordEdit } from "@minutewell/domain/change/workingSet";
import { groupBy } from "@minutewell/domain/groupBy";
import {
  type MeetingPassages,
  type PassageKind,
  passageOf,
} from "@minutewell/domain/search/passages";
import {
  holdsTerms,
  type SearchQuery,
  searchable,
} from "@minutewell/domain/search/searchQuery";
import type { StoreRow } from "@minutewell/ports/recordStore";

export const ENTRY_PREFIX = "search/";
/** The index group of the blank entries, and so the subject of every edit that search must see. */
export const BLANK_ENTRIES = "search blank ";

/** All that a meeting can be found by. It is blank from an edit until it is filled again. */
export type SearchEntry = {
  meetingId: string;
  at: number;
  /** A line for each passage. */
  texts: [PassageKind, string][];
};

/** Stored along with the edits, these wipe the old text and leave the work for later. */
export function blankEntryRows(edits: readonly RecordEdit[]): StoreRow[] {
  const meetingIds = new Set<string>();
  for (const edit of edits) {
    const before = passageOf(edit.entity, edit.before);
    const after = passageOf(edit.entity, edit.after);
    if (before && JSON.stringify(before) === JSON.stringify(after)) continue;
    if (before) meetingIds.add(before.meetingId);
    if (after) meetingIds.add(after.meetingId);
  }
  return [...meetingIds].map((meetingId) => ({
    key: ENTRY_PREFIX + meetingId,
    value: { meetingId, at: 0, texts: [] } satisfies SearchEntry,
    indexKeys: [BLANK_ENTRIES + meetingId],
  }));
}

export function entryRow({ meetingId, passages }: MeetingPassages): StoreRow {
  const value: SearchEntry = {
    meetingId,
    at: passages[0]?.at ?? 0,
    texts: [...groupBy(passages, ({ kind }) => kind)].map(([kind, ofKind]) => [
      kind,
      ofKind.map(({ text }) => searchable(text)).join("\n"),
    ]),
  };
  return { key: ENTRY_PREFIX + meetingId, value, indexKeys: [] };
}

export function entryMatches(entry: SearchEntry, query: SearchQuery): boolean {
  const { terms } = query;
  return entry.texts.some(
    ([kind, text]) =>
      (!query.kind || kind === query.kind) &&
      holdsTerms(text, terms) &&
      text.split("\n").some((line) => holdsTerms(line, terms)),
  );
}
