import { cleanLine } from "../text/cleanText";

const MORNING = /a\.? ?(?:m\.?)?$|^(?:午前|上午|오전)/;
const AFTERNOON = /p\.? ?(?:m\.?)?$|^(?:午後|下午|오후)/;
const CLOCK = /^(\d\d?) ?[:.,h時]? ?([0-5]\d)?(?::00)? ?(?:h|uhr|分)?$/;
const FIRST_WORKING_HOUR = 7;

/** `HH:mm`. */
export function timeOfDay(hour: number, minute: number): string {
  return [hour, minute].map((part) => String(part).padStart(2, "0")).join(":");
}

/**
 * Reads `9`, `930`, `9.30`, `14h30` or `2:30 pm` as `HH:mm`; otherwise null.
 * On a twelve-hour clock a bare `2` is in the afternoon.
 */
export function parseTimeOfDay(
  typed: string,
  twelveHours: boolean,
): string | null {
  const text = cleanLine(typed.normalize("NFKC")).toLowerCase();
  if (text === "noon") return "12:00";
  const half = [MORNING, AFTERNOON].findIndex((mark) => mark.test(text));
  const digits = text.replace(MORNING, "").replace(AFTERNOON, "").trim();
  const [, hourText, minute = 0] = CLOCK.exec(digits) ?? [];
  if (!hourText) return null;

  let hour = Number(hourText);
  if (hour > 23 || (hour > 12 && half === 0)) return null;
  if (half >= 0) hour = (hour % 12) + 12 * half;
  else if (twelveHours && hourText[0] !== "0" && hour < FIRST_WORKING_HOUR) {
    hour += 12;
  }
  return timeOfDay(hour, Number(minute));
}
