import { cleanLine } from "../text/cleanText";

const MINUTES = /^(\d+) ?(?:m|mins?|minutes?|['’′分])?\.?$/;
const HOURS =
  /^(\d+(?:[.,]\d+)?) ?(?:h|hrs?|hours?|時間)\.?(?: ?(\d\d?) ?(?:m|mins?|minutes?|分)?\.?)?$/;
const CLOCK = /^(\d+):([0-5]\d)(?: ?h)?$/;

/** The whole minutes in `45`, `45 min`, `1h30`, `1,5 hours` or `1:30`; otherwise null. */
export function parseDuration(typed: string): number | null {
  const text = cleanLine(typed.normalize("NFKC")).toLowerCase();
  const [, onlyMinutes] = MINUTES.exec(text) ?? [];
  if (onlyMinutes) return Number(onlyMinutes);
  const [, hours, minutes = 0] = HOURS.exec(text) ?? CLOCK.exec(text) ?? [];
  if (!hours) return null;
  return Math.round(Number(hours.replace(",", ".")) * 60) + Number(minutes);
}
