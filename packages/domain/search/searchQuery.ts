import { cleanLine } from "../text/cleanText";
import { foldText } from "../text/foldText";
import type { PassageKind } from "./passages";

/** Asks for the passages that hold every term, and are of this kind if it names one. */
export type SearchQuery = { terms: string[]; kind?: PassageKind };

const PHRASE_OR_WORD = /"[^"]*"?|[^ "]+/g;

/** The form in which text is searched: folded, on one line. */
export function searchable(text: string): string {
  return foldText(text).replace(/\s{2,}|[^\S ]/g, " ");
}

/** The words that were typed; those in quotation marks stay together. */
export function termsOf(typed: string): string[] {
  const terms = searchable(cleanLine(typed)).match(PHRASE_OR_WORD) ?? [];
  const bare = terms.map((term) => term.replaceAll('"', "").trim());
  return [...new Set(bare)].filter(Boolean);
}

/** A term may be any part of a word, since many scripts have no spaces. */
export function holdsTerms(searchableText: string, terms: string[]): boolean {
  return terms.every((term) => searchableText.includes(term));
}
