// PostgreSQL stores neither NUL nor half a surrogate pair; the rest is invisible paste debris.
const DEBRIS =
  // biome-ignore lint/suspicious/noControlCharactersInRegex: these are what it removes
  /[\u0000-\u0008\u000e-\u001f\u007f\u00ad\u200b\u2060\ufeff\ud800-\udfff]/gu;
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;

/** Text that may span lines, as it would have been typed. */
export function cleanText(text: string): string {
  return text
    .replace(DEBRIS, "")
    .replace(LINE_BREAK, "\n")
    .normalize("NFC")
    .trim();
}

/** Text on one line with single spaces. */
export function cleanLine(text: string): string {
  return cleanText(text).replace(/\s+/g, " ");
}

/** Counts code points, as PostgreSQL does, so an emoji is not two characters. */
export function fitsLength(text: string, limit: number): boolean {
  if (text.length <= limit) return true;
  return text.length <= 2 * limit && [...text].length <= limit;
}
