import { z } from "zod";

import { scheduledMinutes } from "../agenda/agenda";
import { limits } from "../limits";
import type { PersonChoice } from "../people/personCommands";
import { titleSchema } from "../record/fieldSchemas";
import { failsWith } from "../ruleError";
import type { Repeat } from "../series/repeat";
import { checkRepeat } from "../series/repeatRule";
import { MINUTE } from "../time/duration";
import { parseDuration } from "../time/parseDuration";
import { instantAt, wallClockAt } from "../time/wallClock";
import type { MeetingEdit } from "./meetingCommands";
import type { Meeting } from "./meetingSchema";

const USUAL_MINUTES = 30;

/** Null stands for typed text that could not be read. */
export const meetingFormSchema = z
  .object({
    title: titleSchema,
    date: z
      .string()
      .nullable()
      .pipe(z.string(failsWith("dateInvalid"))),
    start: z
      .string()
      .nullable()
      .pipe(z.string(failsWith("timeInvalid"))),
    minutes: z
      .number()
      .nullable()
      .pipe(z.number(failsWith("lengthInvalid"))),
    invitees: z
      .array(z.custom<PersonChoice>())
      // The creator takes one place.
      .max(limits.participantsPerMeeting - 1, failsWith("tooManyParticipants")),
    repeat: z.custom<Repeat | null>(),
  })
  .refine(({ repeat, date }) => !repeat || !checkRepeat(repeat, date), {
    path: ["repeat"],
  });

export type MeetingFormInput = z.input<typeof meetingFormSchema>;
export type MeetingFormValues = z.output<typeof meetingFormSchema>;

type Times = Pick<Meeting, "startAt" | "endAt">;
type When = Pick<MeetingFormValues, "date" | "start" | "minutes">;

export function parseMeetingLength(typed: string): number | null {
  const minutes = parseDuration(typed);
  return minutes && minutes <= limits.meetingHours * 60 ? minutes : null;
}

export function whenOf(times: Times, timeZone: string): When {
  const wallClock = wallClockAt(times.startAt, timeZone);
  return {
    date: wallClock.slice(0, 10),
    start: wallClock.slice(11),
    minutes: scheduledMinutes(times),
  };
}

export function timesOf(
  { date, start, minutes }: When,
  timeZone: string,
): Times {
  const startAt = instantAt(`${date}T${start}`, timeZone);
  return { startAt, endAt: startAt + minutes * MINUTE };
}

/** Half an hour, from the next full or half hour. */
export function suggestWhen(now: number, timeZone: string): When {
  const minute = Number(wallClockAt(now, timeZone).slice(14));
  const startAt = now + (30 - (minute % 30)) * MINUTE;
  return whenOf({ startAt, endAt: startAt + USUAL_MINUTES * MINUTE }, timeZone);
}

export function editBetween(
  before: MeetingFormValues,
  after: MeetingFormValues,
  timeZone: string,
): MeetingEdit {
  const idsOf = ({ invitees }: MeetingFormValues): Set<string> =>
    new Set(invitees.flatMap(({ id }) => id ?? []));
  const [had, has] = [idsOf(before), idsOf(after)];
  const moved = (["date", "start", "minutes"] as const).some(
    (field) => before[field] !== after[field],
  );
  return {
    title: after.title === before.title ? undefined : after.title,
    times: moved ? timesOf(after, timeZone) : undefined,
    invite: after.invitees.filter(({ id }) => !id || !had.has(id)),
    removePersonIds: [...had].filter((id) => !has.has(id)),
  };
}
