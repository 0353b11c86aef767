import { createFakePush } from "@minutewell/dev/app/fakePush";
import { createMemoryNotifier } from "@minutewell/dev/memory/memoryNotifier";
import { sample } from "@minutewell/dev/testing/sampleWrites";
import { openTestDevice } from "@minutewell/dev/testing/testDevice";
import { setItemDone } from "@minutewell/domain/actionItem/itemCommands";
import { digestReminder } from "@minutewell/domain/reminder/reminder";
import { expect, onTestFinished, test } from "vitest";

import { clearReminders } from "../session/clearReminders";
import { startDeviceReminders } from "./deviceReminders";

// The day on which Paris changes its clocks.
const DATE = "2027-03-28";
const KEY = `digest-${DATE}`;
const NINE = `${DATE}T07:00Z`;
const fromServer = digestReminder({ date: DATE, dueToday: 1, overdue: 0 });

async function openPhone(notifier = createMemoryNotifier()) {
  const device = await openTestDevice("2027-03-27T12:00Z");
  const meeting = sample.meeting(device);
  const item = sample.item(meeting, device, { dueDate: DATE });
  await device.edit((editor) => editor.change([meeting, item]));

  const push = createFakePush();
  const region = { timeZone: "Europe/Paris" };
  const status = {};
  const ports = {
    ...device,
    notifier,
    region: { current: () => region },
    openPushGateway: () => push.open(),
  };
  const launch = () =>
    startDeviceReminders(
      ports,
      { ...device, account: null, replica: device },
      {
        noticeOf: ({ key }) => ({ key }),
        onStatus: (next) => Object.assign(status, next),
      },
    );
  let reminders = launch();
  onTestFinished(() => reminders.stop());
  // Waits its turn behind whatever is under way, and changes nothing.
  const settle = () => reminders.setEnabled(status.enabled ?? true);
  await settle();

  return {
    ...ports,
    region,
    status,
    reminders,
    itemId: item.id,
    async receive(reminder) {
      push.emit(reminder);
      await settle();
    },
    async relaunchAt(time) {
      reminders.stop();
      device.clock.set(time);
      notifier.passTime(device.clock.now());
      reminders = launch();
      await settle();
    },
  };
}

test("digests are scheduled from the due date on, and follow the items", async () => {
  const { notifier, edit, itemId } = await openPhone();
  expect([...notifier.scheduled.values()][0]).toEqual({
    key: KEY,
    at: Date.parse(NINE),
  });
  expect(notifier.scheduled.size).toBe(29);

  await edit((editor) => setItemDone(editor, itemId, editor.now));
  await expect.poll(() => notifier.scheduled.size, { timeout: 20_000 }).toBe(0);
});

test("what another workspace left scheduled is cancelled at launch", async () => {
  const phone = await openPhone();
  await phone.reminders.setEnabled(false);
  await phone.notifier.scheduler.schedule({ key: KEY }, Date.parse(NINE));
  await phone.relaunchAt("2027-03-27T13:00Z");
  expect(phone.notifier.scheduled.size).toBe(0);
});

test("a new time zone moves them", async () => {
  const phone = await openPhone();
  phone.region.timeZone = "America/Sao_Paulo";
  await phone.relaunchAt("2027-03-27T23:00Z");
  expect(phone.notifier.scheduled.get(KEY).at).toBe(
    Date.parse(`${DATE}T12:00Z`),
  );
});

test("the server's message is dropped after the local digest", async () => {
  const phone = await openPhone();
  await phone.relaunchAt(NINE);
  await phone.receive(fromServer);
  expect(phone.notifier.shown).toEqual([{ key: KEY }]);
  expect(phone.status.inApp).toEqual([]);
});

test("the local digest is dropped after the server's message", async () => {
  const phone = await openPhone();
  await phone.relaunchAt(`${DATE}T06:58Z`);
  await phone.receive(fromServer);
  await phone.relaunchAt(NINE);
  await phone.receive(fromServer);
  expect(phone.notifier.shown).toEqual([{ key: KEY }]);
});

test("with permission denied, it is scheduled all the same and shown inside the app for that day", async () => {
  const phone = await openPhone(createMemoryNotifier("denied"));
  expect(phone.notifier.scheduled.has(KEY)).toBe(true);
  await phone.relaunchAt(NINE);
  await phone.receive(fromServer);
  await phone.receive({ key: "a", kind: "assigned", count: 1 });
  await phone.receive({ key: "b", kind: "assigned", count: 2 });
  await phone.relaunchAt(`${DATE}T15:00Z`);
  expect(phone.status.inApp).toMatchObject([fromServer, { count: 3 }]);
  expect(phone.notifier.shown).toEqual([]);

  await phone.relaunchAt("2027-03-31T05:00Z");
  expect(phone.status.inApp).toEqual([]);
});

test("a browser, which cannot schedule, shows today's digest once and no backlog", async () => {
  const browser = await openPhone({
    ...createMemoryNotifier(),
    scheduler: null,
  });
  await browser.relaunchAt("2027-03-31T12:00Z");
  await browser.relaunchAt("2027-03-31T13:00Z");
  expect(browser.notifier.shown).toEqual([{ key: "digest-2027-03-31" }]);
});

test("the switch stops both channels", async () => {
  const phone = await openPhone();
  await phone.reminders.setEnabled(false);
  await phone.relaunchAt(NINE);
  await phone.receive(fromServer);
  expect(phone.notifier.scheduled.size).toBe(0);
  expect([...phone.notifier.shown, ...phone.status.inApp]).toEqual([]);
});

test("leaving clears the schedule, also in the middle of an update", async () => {
  const phone = await openPhone(createMemoryNotifier("unasked"));
  const update = phone.reminders.askPermission();
  phone.reminders.stop();
  await Promise.all([update, clearReminders(phone)]);
  expect(phone.notifier.scheduled.size).toBe(0);
});
