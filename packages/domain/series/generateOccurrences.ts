import { create, update } from "../change/change";
import type { Editor } from "../change/editor";
import { reservedId } from "../record/reservedId";
import { addDays } from "../time/calendarDate";
import { DAY } from "../time/duration";
import { dateAt } from "../time/wallClock";
import {
  hasRule,
  occurrenceId,
  readUnbegun,
  type Schedule,
  timesOn,
} from "./occurrence";
import { datesOf } from "./recurrence";
import type { Series } from "./seriesSchema";
import {
  addMissingCopies,
  isStandingInvitee,
  readStanding,
  standingCopies,
} from "./standing";

const DAYS_AHEAD = 30;

/**
 * Makes the coming occurrences exist, with the standing invitees and agenda.
 * Does nothing where they do, or for a guest of one meeting.
 */
export async function generateOccurrences(
  editor: Editor,
  seriesId: string,
): Promise<void> {
  const series = await editor.get("series", seriesId);
  if (
    !series ||
    !(await isStandingInvitee(editor, seriesId, editor.personId))
  ) {
    return;
  }
  const waiting = await readUnbegun(editor, seriesId, editor.now - DAY);
  await addMissingCopies(editor, seriesId, waiting);
  if (hasRule(series)) await extend(editor, series);
}

async function extend(
  editor: Editor,
  series: Series & Schedule,
): Promise<void> {
  const today = dateAt(editor.now, series.timeZone);
  const yesterday = addDays(today, -1);
  const { revision = 0, through = yesterday } = series.generated ?? {};
  const from = through > yesterday ? addDays(through, 1) : today;

  const slots = datesOf(series, { from, through: addDays(today, DAYS_AHEAD) });
  await fillSlots(editor, series, slots);
  while (!(await hasOneAhead(editor, series.id))) {
    const last = slots.at(-1);
    const next = datesOf(series, {
      from: last ? addDays(last, 1) : from,
      limit: 1,
    });
    if (next.length === 0) break;
    await fillSlots(editor, series, next);
    slots.push(...next);
  }

  const reached = slots.at(-1);
  if (!reached) return;
  const generated = { revision, through: reached };
  await editor.generate([update("series", series.id, { generated })]);
}

// Ahead of the last meeting held too, which may have been held early.
async function hasOneAhead(editor: Editor, key: string): Promise<boolean> {
  const [held] = await editor.list("heldMeetingsOfSeries", {
    key,
    descending: true,
    limit: 1,
  });
  const from = Math.max(editor.now, held?.startAt ?? 0) + 1;
  const ahead = await editor.list("unendedMeetingsOfSeries", {
    key,
    from,
    limit: 1,
  });
  return ahead.length > 0;
}

async function fillSlots(
  editor: Editor,
  series: Series & Schedule,
  slots: string[],
): Promise<void> {
  if (slots.length === 0) return;
  const { id: seriesId, source, creatorId, title } = series;
  const standing = await readStanding(editor, seriesId);
  const known = await editor.list("slotsOfSeries", {
    key: seriesId,
    from: slots[0],
  });
  const taken = new Set(known.map(({ slot }) => slot));

  for (const slot of slots.filter((date) => !taken.has(date))) {
    // An earlier rule may have used the id for a meeting that has since left the slot.
    let id = occurrenceId(seriesId, slot);
    while (await editor.get("meeting", id))
      id = reservedId({ roomId: seriesId }, id);

    await editor.generate([
      create("meeting", id, {
        seriesId,
        slot,
        source,
        creatorId,
        title,
        ...timesOn(series, slot),
      }),
      ...standingCopies(id, standing),
    ]);
  }
}
