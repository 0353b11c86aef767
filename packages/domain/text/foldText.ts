const ACCENTS = /[\u0300-\u036f]/g;

/** Text for comparing, without case and accents. */
export function foldText(text: string): string {
  return text.normalize("NFKD").replace(ACCENTS, "").toLowerCase();
}
