import { hash } from "node:crypto";

import {
  type CalendarSource,
  importWindow,
} from "@minutewell/domain/calendar/calendarEvent";
import type { CalendarMemory } from "@minutewell/domain/calendar/calendarPass";
import { importCalendar } from "@minutewell/domain/calendar/importCalendar";
import { HOUR } from "@minutewell/domain/time/duration";
import { createI18n } from "@minutewell/i18n/i18n";

import type { BackendPorts } from "../../port/backendPorts";
import type { CompanyRecords } from "../record/companyRecords";
import type { ConnectionRun } from "./connectionRun";

type Memory = { calendar: CalendarMemory; digest: string; importedAt: number };

const untitled = createI18n().t("calendars:untitled");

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

  await database.transaction(async (tx) => {
    const calendar = await records.run(tx, member, (editor) =>
      importCalendar(editor, {
        ...reading,
        source,
        window,
        memory: earlier?.calendar ?? null,
        timeZone: account.timeZone,
        untitled,
        company: records.reader(member.companyId, tx),
      }),
    );
    await remember(tx, { calendar, digest, importedAt: now } satisfies Memory);
  });
}
