import {
  addItem,
  setItemDone,
} from "@minutewell/domain/actionItem/itemCommands";
import { addKpis, logKpiValue } from "@minutewell/domain/kpi/kpiCommands";
import { addNote } from "@minutewell/domain/note/noteCommands";
import { addDays } from "@minutewell/domain/time/calendarDate";
import { DAY, MINUTE } from "@minutewell/domain/time/duration";
import {
  dateAt,
  instantAt,
  wallClockAt,
} from "@minutewell/domain/time/wallClock";
import type { Credentials } from "@minutewell/protocol/account/credentials";

import { type DemoDevice, openDemoDevice } from "./demoDevice";
import { holdWeekly } from "./demoSeries";
import { type Colleague, items, kpis, notes, topics } from "./leadershipStory";

type Scene = Record<Colleague, DemoDevice> & { now: number; timeZone: string };

const STEP = 5 * MINUTE;

/** Thirteen weeks held, and the next meeting about to start. */
async function holdLeadershipWeekly(scene: Scene): Promise<void> {
  const { ana, ben, cleo, timeZone } = scene;
  const [today = "", time] = wallClockAt(
    (Math.ceil(scene.now / STEP) + 1) * STEP,
    timeZone,
  ).split("T");
  const plan = {
    title: "Leadership weekly",
    firstStart: instantAt(`${addDays(today, -13 * 7)}T${time}`, timeZone),
    minutes: 45,
    timeZone,
    invitees: [ben, cleo],
    topics,
    weeksHeld: 13,
  };

  await holdWeekly(
    ana,
    plan,
    async ({ week, topic, now, seriesId, ...place }) => {
      if (topic === "Scorecard") {
        await ana.at(now, async (editor) => {
          if (week === 1)
            await addKpis(
              editor,
              seriesId,
              kpis.map(({ values: _, ...kpi }) => kpi),
            );
          for (const { id: kpiId, order } of await editor.list("kpisOfSeries", {
            key: seriesId,
          })) {
            await logKpiValue(
              editor,
              { kpiId, ...place },
              String(kpis[order]?.values[week - 1]),
            );
          }
        });
      }
      for (const { title, owner, dueIn, ...when } of items) {
        if (when.week !== week || when.topic !== topic) continue;
        await ana.at(now, async (editor) => {
          const dueDate = addDays(today, dueIn ?? (week - 13) * 7);
          const ownerId = scene[owner].personId;
          const id = await addItem(editor, {
            ...place,
            title,
            ownerId,
            dueDate,
          });
          if (dueIn === undefined) await setItemDone(editor, id, now + 2 * DAY);
        });
      }
      for (const [inWeek, onTopic, by, body, kind = "note" as const] of notes) {
        if (inWeek !== week || onTopic !== topic) continue;
        await ana.sync();
        await scene[by].sync();
        await scene[by].at(now, (editor) =>
          addNote(editor, { ...place, kind, body }),
        );
      }
    },
  );
}

async function holdOneToOne({ ana, ben, now, timeZone }: Scene): Promise<void> {
  const today = dateAt(now, timeZone);
  const plan = {
    title: "Ana / Ben",
    firstStart: instantAt(`${addDays(today, -13)}T14:00`, timeZone),
    minutes: 30,
    timeZone,
    invitees: [ben],
    topics: [
      { title: "How are things?", plannedMinutes: 5 },
      { title: "Blockers", plannedMinutes: 10 },
      { title: "Growth", plannedMinutes: 10 },
    ],
    weeksHeld: 2,
  };
  await holdWeekly(
    ana,
    plan,
    async ({ week, topic, now, meetingId, topicId }) => {
      if (week < 2 || topic !== "Growth") return;
      await ana.at(now, async (editor) => {
        const place = { meetingId, topicId };
        await addNote(editor, {
          ...place,
          kind: "note",
          body: "Ben would like to lead the partner programme.",
        });
        await addItem(editor, {
          ...place,
          title: "Introduce Ben to our two resellers",
          ownerId: ana.personId,
          dueDate: addDays(today, 2),
        });
      });
    },
  );
}

/** Plays a quarter of a company's meetings on three devices, through the app's own commands and sync. */
export async function seedDemoCompany(
  server: Parameters<typeof openDemoDevice>[0],
  team: readonly [Credentials, Credentials, Credentials],
  when: { now: number; timeZone: string },
): Promise<void> {
  const ana = await openDemoDevice(server, team[0]);
  const ben = await openDemoDevice(server, team[1]);
  const cleo = await openDemoDevice(server, team[2]);
  const devices = [ana, ben, cleo];
  try {
    await ana.sync();
    await holdLeadershipWeekly({ ana, ben, cleo, ...when });
    await holdOneToOne({ ana, ben, cleo, ...when });
    for (const device of devices) await device.sync();
  } finally {
    for (const device of devices) await device.close();
  }
}
