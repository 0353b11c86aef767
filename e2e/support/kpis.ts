import { sample } from "@minutewell/dev/testing/sampleWrites";
import { addKpis, logKpiValue } from "@minutewell/domain/kpi/kpiCommands";
import { DAY, HOUR } from "@minutewell/domain/time/duration";
import { expect, type Page } from "@playwright/test";

import { button, field, radio } from "./controls";

/** Opens "+ KPI" and fills in the form, without saving. */
export async function fillKpiForm(
  page: Page,
  { name, type = "Number", yellow = "50", green = "80" },
) {
  await button(page, "+ KPI").click();
  await field(page, "Name").fill(name);
  await radio(page, type).click();
  await field(page, "Yellow target").fill(yellow);
  await field(page, "Green target").fill(green);
}

export async function addKpi(page: Page, kpi) {
  await fillKpiForm(page, kpi);
  await button(page, "Save").click();
  await expect(field(page, "Yellow target")).toBeHidden();
}

export async function logValue(page: Page, name: string, typed: string) {
  await field(page, name).fill(typed);
  await field(page, name).press("Enter");
}

/** Gives a member the series "Leadership", held weekly until yesterday. Each KPI's `values` end there. */
export function seedKpiHistory(server, { user }, kpis, guestOfLastWeek?) {
  return server.ports.database.transaction((tx) =>
    server.records.run(tx, { ...user, userId: user.id }, async (editor) => {
      const series = sample.series(user);
      await editor.change([series, sample.invitee(series, user)]);
      const ids = await addKpis(
        editor,
        series.id,
        kpis.map(({ values, ...kpi }) => ({
          ...sample.kpi(series).fields,
          ...kpi,
        })),
      );

      const weeks = Math.max(...kpis.map(({ values }) => values.length));
      for (let ago = 0; ago < weeks; ago++) {
        const startAt = editor.now - (7 * ago + 1) * DAY;
        const meeting = sample.meeting(user, {
          seriesId: series.id,
          status: "ended",
          startAt,
          startedAt: startAt,
          endedAt: startAt + HOUR,
        });
        await editor.change([meeting]);
        if (guestOfLastWeek && ago === 0) {
          await editor.change([
            sample.participant(meeting, guestOfLastWeek.user),
          ]);
        }
        for (const [place, kpiId] of ids.entries()) {
          const value = kpis[place].values.at(-1 - ago)?.toString() ?? null;
          await logKpiValue(editor, { kpiId, meetingId: meeting.id }, value);
        }
      }
    }),
  );
}
