import { openDemoDevice } from "@minutewell/dev/demo/demoDevice";
import { addTopics } from "@minutewell/domain/agenda/agendaCommands";
import { createMeeting } from "@minutewell/domain/meeting/meetingCommands";
import { HOUR } from "@minutewell/domain/time/duration";
import { startMeeting } from "@minutewell/domain/timer/startMeeting";
import { expect } from "@playwright/test";

import { test as base } from "./fixtures";
import { timer } from "./live";

export const OFFLINE = "Offline — will sync";

export const test = base.extend({
  /** Ana's live meeting with Ben and Cleo. Its first topic is Budget, the next Hiring. */
  meeting: async ({ server, createTeam, openDevice }, use) => {
    const [ana, ben, cleo] = await createTeam([
      "Ana Ruiz",
      "Ben Okafor",
      "Cleo Lind",
    ]);
    const device = await openDemoDevice(
      { connection: { serverUrl: server.url } },
      ana,
    );

    /** Runs a command on a device of Ana's that has no screen. */
    async function run(command) {
      await device.sync();
      const result = await device.at(server.clock.now(), command);
      await device.sync();
      return result;
    }

    const id = await run(async (editor) => {
      const people = await editor.getMany("person", [
        ben.user.personId,
        cleo.user.personId,
      ]);
      const meetingId = await createMeeting(editor, {
        title: "Leadership weekly",
        startAt: editor.now,
        endAt: editor.now + HOUR,
        invitees: [...people.values()],
      });
      await addTopics(editor, meetingId, [
        { title: "Budget", plannedMinutes: 10 },
        { title: "Hiring", plannedMinutes: 2 },
        { title: "Office", plannedMinutes: 5 },
      ]);
      await startMeeting(editor, meetingId);
      return meetingId;
    });

    /** Opens the meeting on a new device of a member's. */
    async function join(member, options?) {
      const page = await openDevice(member, options);
      await page.goto(`/meetings/${id}/live`);
      await expect(timer(page)).toBeVisible();
      return page;
    }

    await use({ id, ana, ben, cleo, run, join });
    await device.close();
  },
});
