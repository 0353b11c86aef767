import { hash } from "node:crypto";

import {
  type CalendarSource,
  importWindow,
} from "@minutewell/domain/calendar/calendarEvent";
import type { CalendarMemory } from "@minutewell/domain/calendar/calendarPass";
import { importCalendar } from "@minutewell/domain/calendar/importCalendar";
import { createWorkingSet } from "@minutewell/domain/change/workingSet";
import { groupBy } from "@minutewell/domain/groupBy";
import { HOUR } from "@minutewell/domain/time/duration";
import { createI18n } from "@minutewell/i18n/i18n";

import type { BackendPorts } from "../../port/backendPorts";
import type { CalendarReading } from "../../port/providerApi";
import type { CompanyRecords } from "../record/companyRecords";
import { companySource } from "../record/recordSources";
import type { ConnectionRun } from "./connectionRun";

type Memory = { calendar: CalendarMemory; digest: string; importedAt: number };

const EVENTS_PER_SLICE = 125;

const untitled = createI18n().t("calendars:untitled");

/** A first import writes thousands of records. In slices, live notes get through between them. */
function slicesOf({ events }: CalendarReading): CalendarReading[] {
  const slices: CalendarReading[] = [];
  const groups = groupBy(events, ({ id, seriesId }) => seriesId ?? id);
  for (const group of groups.values()) {
    const last = slices.at(-1);
    if (last && last.events.length < EVENTS_PER_SLICE)
      last.events.push(...group);
    else slices.push({ events: group, complete: false });
  }
  return slices;
}

export async function syncCalendar(
  { clock, database }: BackendPorts,
  records: CompanyRecords,
  { api, account, member, remember, ...run }: ConnectionRun,
  source: CalendarSource,
): Promise<void> {
  const earlier = run.memory as Memory | null;
  const now = clock.now();
  const window = importWindow(now);
  const reading = await api.readCalendar(account, window);

  // An import holds up the company's other writes, so an unchanged calendar mostly skips it.
  const digest = hash("sha256", JSON.stringify(reading));
  if (earlier?.digest === digest && earlier.importedAt > now - HOUR) return;

  let calendar = earlier?.calendar ?? null;
  const slices = earlier?.importedAt ? [] : slicesOf(reading);
  for (const part of [...slices, reading]) {
    await database.transaction(async (tx) => {
      calendar = await records.run(tx, member, (editor) =>
        importCalendar(editor, {
          ...part,
          source,
          window,
          memory: calendar,
          timeZone: account.timeZone,
          untitled,
          company: createWorkingSet(companySource(tx, member.companyId)),
        }),
      );
      const importedAt = part === reading ? now : 0;
      await remember(tx, { calendar, digest, importedAt } satisfies Memory);
    });
  }
}
