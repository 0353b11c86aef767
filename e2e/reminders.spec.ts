import { runReminderJob } from "@minutewell/backend/feature/reminder/testing/reminderScene";
import { sample } from "@minutewell/dev/testing/sampleWrites";
import { createSyncClient } from "@minutewell/dev/testing/testSyncClient";
import { reminderTime } from "@minutewell/domain/reminder/digest";
import { addDays } from "@minutewell/domain/time/calendarDate";
import { DAY, HOUR } from "@minutewell/domain/time/duration";
import { dateAt } from "@minutewell/domain/time/wallClock";
import { readProfileEndpoint } from "@minutewell/protocol/account/accountEndpoints";
import { expect } from "@playwright/test";

import { checkScreen } from "./support/checkScreen";
import { button, startWithoutAccount, tab, text } from "./support/controls";
import { test } from "./support/fixtures";
import { addActionItem, startHuddle } from "./support/live";
import { openSettings } from "./support/settings";

const ZONE = "Europe/Berlin";
const DUE_DATE = addDays(dateAt(Date.now(), ZONE), 1);
const NINE = reminderTime(DUE_DATE, ZONE);

/** Runs in the page. The browser's own notifications are still made. */
function watchNotifications() {
  window.Notification = class extends Notification {
    constructor(title, options) {
      super(title, options);
      window.lastNotification = this;
      window.onNotification(title);
    }
  };
}

test("acceptance 11: an item due today brings one push at 09:00, and no second that day", async ({
  server,
  createTeam,
  openDevice,
}) => {
  server.clock.set(NINE - HOUR);
  const team = await createTeam(["Ana Ruiz", "Ben Okafor"]);
  const [ana, ben] = team.map((member) => createSyncClient(server, member));
  const shown = [];
  const page = await openDevice(team[1], {
    permissions: ["notifications"],
    async prepare(fresh) {
      await fresh.clock.install({ time: NINE - HOUR });
      await fresh.exposeFunction("onNotification", (title) =>
        shown.push(title),
      );
      await fresh.addInitScript(watchNotifications);
    },
  });
  const meeting = sample.meeting(ana);
  await ana.write(meeting);
  const assign = () =>
    ana.write(
      sample.item(meeting, ana, { ownerId: ben.personId, dueDate: DUE_DATE }),
    );
  const [notice, digest] = [
    "1 new action item for you",
    "1 action item due today",
  ];

  await assign();
  await expect
    .poll(() => ben.api.call(readProfileEndpoint, {}))
    .toMatchObject({ timeZone: ZONE });
  await expect(tab(page, "Action items")).toHaveAccessibleDescription("1 due");
  await runReminderJob(server);
  await expect.poll(() => shown).toEqual([notice]);

  // By the device's own clock it is still 08:00, so this one is the server's.
  server.clock.set(NINE);
  await runReminderJob(server);
  await expect.poll(() => shown).toEqual([notice, digest]);
  await page.evaluate(() =>
    window.lastNotification.dispatchEvent(new Event("click")),
  );
  await expect(tab(page, "I owe · 1")).toHaveAttribute("aria-selected", "true");

  server.clock.set(NINE + HOUR);
  await page.clock.fastForward(2 * HOUR);
  await runReminderJob(server);
  await page.reload();
  // A second digest would have come before this notice.
  await assign();
  await expect.poll(() => shown).toEqual([notice, digest, notice]);
});

test("without notifications, a local user is reminded inside the app until they switch it off", async ({
  page,
}) => {
  await page.clock.install({ time: NINE - HOUR });
  await startWithoutAccount(page);
  await startHuddle(page);
  await addActionItem(page, "Send revised quote");
  await openSettings(page, { reload: true });
  const toggle = page.getByRole("switch", { name: "Notifications" });
  await expect(toggle).toBeChecked();

  await page.clock.fastForward(HOUR);
  await expect(text(page, "1 action item due today")).toBeVisible();
  await checkScreen(page, "reminder");
  await button(page, "View").click();
  await expect(tab(page, "I owe · 1")).toHaveAttribute("aria-selected", "true");
  await expect(button(page, "View")).toBeHidden();

  await page.evaluate(() => window.sendTestPush());
  await expect(text(page, "2 action items due today, 1 overdue")).toBeVisible();
  await openSettings(page);
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await page.clock.fastForward(DAY);
  await page.reload();
  await expect(toggle).not.toBeChecked();
  await expect(button(page, "Dismiss reminder")).toBeHidden();
});
