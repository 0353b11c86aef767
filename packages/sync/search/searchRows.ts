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

import { signatureOf } from "./signature";

export const ENTRY_PREFIX = "search/";
/** The index group of the blank entries, and so the subject of every edit that search must see. */
export const BLANK_ENTRIES = "search blank ";

/** What a search checks of every meeting. It is blank from an edit until it is filled again. */
export type SearchEntry = { meetingId: string; at: number; signature: string };

/** A meeting's passages, a line each. Only read where the signature may match. */
export type SearchTexts = [PassageKind, string][];

export function textsKey(meetingId: string): string {
  return `searchTexts/${meetingId}`;
}

function rowsOf(
  entry: SearchEntry,
  texts: SearchTexts,
  indexKeys: string[] = [],
): StoreRow[] {
  return [
    { key: ENTRY_PREFIX + entry.meetingId, value: entry, indexKeys },
    { key: textsKey(entry.meetingId), value: texts, indexKeys: [] },
  ];
}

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
  return [...meetingIds].flatMap((meetingId) =>
    rowsOf(
      { meetingId, at: 0, signature: "" },
      [],
      [BLANK_ENTRIES + meetingId],
    ),
  );
}

export function entryRows({
  meetingId,
  passages,
}: MeetingPassages): StoreRow[] {
  const texts: SearchTexts = [...groupBy(passages, ({ kind }) => kind)].map(
    ([kind, ofKind]) => [
      kind,
      ofKind.map(({ text }) => searchable(text)).join("\n"),
    ],
  );
  const signature = signatureOf(texts.map(([, text]) => text));
  return rowsOf({ meetingId, at: passages[0]?.at ?? 0, signature }, texts);
}

export function textsMatch(texts: SearchTexts, query: SearchQuery): boolean {
  const { terms } = query;
  return texts.some(
    ([kind, text]) =>
      (!query.kind || kind === query.kind) &&
      holdsTerms(text, terms) &&
      text.split("\n").some((line) => holdsTerms(line, terms)),
  );
}
