import { cleanLine } from "../text/cleanText";
import { foldText } from "../text/foldText";

export type TextPart = { text: string; matches: boolean };

// A character with its marks, so that no cut falls inside a letter or an emoji.
const LETTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\p{M}\uff9e\uff9f]|[\u{1f3fb}-\u{1f3ff}]|\u200d.)*/gu;
const LENGTH = 120;
const LEAD = 40;
const LONGEST_WORD = 20;

/** The stretch of a text around its first match, as it was written, with every match set apart. */
export function matchInContext(text: string, terms: string[]): TextPart[] {
  const letters: string[] = cleanLine(text).match(LETTER) ?? [];
  const matched = matchedLetters(letters, terms);
  const first = matched.indexOf(true);
  const lead = Math.min(first - LEAD, letters.length - LENGTH);
  const start = lead > 0 ? wordBreakFrom(letters, lead) : 0;
  const end = wordBreakFrom(letters, start + LENGTH);

  const parts: TextPart[] = [];
  function add(piece: string, matches = false): void {
    const last = parts.at(-1);
    if (last?.matches === matches) last.text += piece;
    else parts.push({ text: piece, matches });
  }

  if (start > 0) add("…");
  for (const [place, letter] of letters.slice(start, end).entries()) {
    add(letter, matched[start + place]);
  }
  if (end < letters.length) add("…");
  return parts;
}

function wordBreakFrom(letters: string[], place: number): number {
  const space = letters.slice(place, place + LONGEST_WORD).indexOf(" ");
  return place + Math.max(space, 0);
}

// Folding changes lengths, so each folded character remembers its letter.
function matchedLetters(letters: string[], terms: string[]): boolean[] {
  const folds = new Map([...new Set(letters)].map((l) => [l, foldText(l)]));
  const origins: number[] = [];
  let folded = "";
  for (const [place, letter] of letters.entries()) {
    folded += folds.get(letter);
    while (origins.length < folded.length) origins.push(place);
  }

  const matched = letters.map(() => false);
  for (const term of terms) {
    let at = folded.indexOf(term);
    while (at >= 0) {
      const last = origins[at + term.length - 1] ?? 0;
      matched.fill(true, origins[at], last + 1);
      at = folded.indexOf(term, at + term.length);
    }
  }
  return matched;
}
