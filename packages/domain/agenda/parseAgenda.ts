import { limits } from "../limits";
import { isRuleCode, type RuleCode } from "../ruleError";
import { cleanText, fitsLength } from "../text/cleanText";
import { parseDuration } from "../time/parseDuration";
import { DEFAULT_TOPIC_MINUTES, type NewTopic } from "./agenda";
import { agendaTopicEntity } from "./agendaTopicSchema";

export type ParsedAgenda = {
  topics: NewTopic[];
  /** Why there are no topics, and the line at fault, counted from 1. */
  problem?: { code: RuleCode; line?: number };
};

type Line = { title: string; minutes?: number; startsAt?: number };

const topicSchema = agendaTopicEntity.fields.pick({
  title: true,
  plannedMinutes: true,
});

const MARKER =
  /^(?:[•◦▪▫‣⁃·・●○■□☐➢→|\uf0a7\uf0b7]\s*|(?:[-–—*+>]|#+|\[[ x]?\]|\(?(?:\d{1,3}(?:\.\d+)*|[a-z]|[ivx]+|[IVX]+)[.)]|[A-Z]\))\s+|\d{1,3}[.)．、](?=[^\d\s])|(?:\d{1,3}|o)\t\s*)+/;
const NOT_A_TOPIC = /^(?:(?:meeting )?agenda:?|[-–—_=*•|:\s]*)$/i;

const TIME = String.raw`(\d\d?):([0-5]\d)(?: ?[ap]\.?m\b\.?)?`;
const TIMES = new RegExp(
  `^${TIME}(?: ?(?:[-–—]|to) ?${TIME})?(?=[\\s:|])`,
  "i",
);

const MINUTES = String.raw`(?:\d+[-–])?(\d+ ?(?:[Mm]in(?:ute)?s?|MINS?|分)\.?)`;
const ANY_LENGTH = String.raw`~?(?:\d+[-–])?(\d+(?:[.,]\d+)? ?(?:hours?|hrs?|h)(?: ?\d\d? ?(?:minutes?|mins?|m)?)?|\d+ ?(?:[Mm]in(?:ute)?s?\.?|MINS?|m|['’′分]))`;
const DIVIDER = String.raw`(?:\s[-–—]|[–—:,|\t]|\.{3})`;

// Short units count only when set apart: "Raise 5m" and "24h support" are titles.
const LENGTHS = [
  `[(（[]${ANY_LENGTH}[)）\\]]`,
  `${DIVIDER}\\s*${ANY_LENGTH}(?=\\s*$|\\)|\\s*${DIVIDER}|\\s+\\()`,
  `(?<=^|\\()${ANY_LENGTH}\\s*${DIVIDER}\\s*`,
  `\\s${MINUTES}$`,
  `^(\\d+ ?mins?\\.?)\\s`,
  `[\\t|]\\s*(\\d{1,3})(?=\\s*(?:[\\t|]|$))`,
].map((pattern) => new RegExp(pattern));

const LOOSE_ENDS = /^(?:[\s:,|]|[-–—]\s)+|[\s\-–—:,|]+$/g;
const HALF_DAY = 12 * 60;

/** Counts on a twelve-hour dial, so that 12:45 to 1:00 is a quarter of an hour. */
function minutesBetween(from?: number, to?: number): number | undefined {
  if (from === undefined || to === undefined) return undefined;
  return (to - from + 2 * HALF_DAY) % HALF_DAY || undefined;
}

function minuteOfDay(hour?: string, minute?: string): number | undefined {
  return hour ? Number(hour) * 60 + Number(minute) : undefined;
}

function readLine(line: string): Line {
  const unmarked = line.replaceAll("**", "").trim().replace(MARKER, "");
  const times = TIMES.exec(unmarked);
  const startsAt = minuteOfDay(times?.[1], times?.[2]);
  const text = unmarked.slice(times?.[0].length).trim();
  const pattern = LENGTHS.find((each) => each.test(text));
  const minutes =
    parseDuration(pattern?.exec(text)?.[1] ?? "") ??
    minutesBetween(startsAt, minuteOfDay(times?.[3], times?.[4]));
  const title = pattern ? text.replace(pattern, "") : text;
  return { title: title.replace(LOOSE_ENDS, ""), minutes, startsAt };
}

/** Reads an agenda as people write it: one topic a line, numbered or not, with or without its length. */
export function parseAgenda(
  text: string,
  usualMinutes = DEFAULT_TOPIC_MINUTES,
): ParsedAgenda {
  const refuse = (code: RuleCode, line?: number): ParsedAgenda => ({
    topics: [],
    problem: { code, line },
  });
  const typed = cleanText(text)
    .replace(/[^\S\n\t]/g, " ")
    .split("\n");
  const lines: (Line & { number: number })[] = [];
  for (const [index, each] of typed.entries()) {
    const number = index + 1;
    if (!fitsLength(each, 2 * limits.titleLength)) {
      return refuse("titleTooLong", number);
    }
    const line = readLine(each);
    const isHeading = typed.length > 1 && NOT_A_TOPIC.test(line.title);
    if (!isHeading || line.minutes) lines.push({ ...line, number });
    if (lines.length > limits.topicsPerMeeting) return refuse("tooManyTopics");
  }

  const topics: NewTopic[] = [];
  for (const [index, { title, minutes, startsAt, number }] of lines.entries()) {
    const untilNext = minutesBetween(startsAt, lines[index + 1]?.startsAt);
    const plannedMinutes = minutes ?? untilNext ?? usualMinutes;
    const { data, error } = topicSchema.safeParse({ title, plannedMinutes });
    const code = error?.issues[0]?.message;
    if (!data) return refuse(isRuleCode(code) ? code : "invalidValue", number);
    topics.push(data);
  }
  return topics.length > 0 ? { topics } : refuse("titleRequired");
}
