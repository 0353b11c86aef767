import type { RecordEdit } from "@minutewell/domain/change/workingSet";
import {
  type PassageKind,
  passageOf,
} from "@minutewell/domain/search/passages";
import type { StoreRow } from "@minutewell/ports/recordStore";

export const SHELF_PREFIX = "searchShelf/";
/** The index group of the blank texts, and so the subject of every edit that search must see. */
export const BLANK_TEXTS = "search blank ";
/** Stored while any may be blank. Chromium is slow to find an index group empty that was once large. */
export const HAS_BLANKS_KEY = "meta/searchBlanks";

/** What a search checks of every meeting. Many share a row, their shelf, since a read costs by the row. */
export type SearchEntry = { meetingId: string; at: number; signature: string };

/** A meeting's passages, a line each. Blank from an edit until filled again, and only read where the signature may match. */
export type SearchTexts = { meetingId: string; texts: [PassageKind, string][] };

// Every kind of id ends at random, which spreads meetings over 256 shelves.
export function shelfKey(meetingId: string): string {
  return SHELF_PREFIX + meetingId.slice(-2);
}

export function textsKey(meetingId: string): string {
  return `searchTexts/${meetingId}`;
}

/** By shelf, so that filling a few rewrites few shelves. */
export function blankKey(meetingId: string): string {
  return BLANK_TEXTS + shelfKey(meetingId) + meetingId;
}

export function textsRow(value: SearchTexts): StoreRow {
  const { meetingId, texts } = value;
  const indexKeys = texts.length > 0 ? [] : [blankKey(meetingId)];
  return { key: textsKey(meetingId), value, indexKeys };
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
  if (meetingIds.size === 0) return [];
  return [
    { key: HAS_BLANKS_KEY, value: true, indexKeys: [] },
    ...[...meetingIds].map((meetingId) => textsRow({ meetingId, texts: [] })),
  ];
}
