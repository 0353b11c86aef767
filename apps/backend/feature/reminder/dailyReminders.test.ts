import { testBackends } from "@minutewell/dev/testing/testBackend";
import { updateProfileEndpoint } from "@minutewell/protocol/account/accountEndpoints";
import { signOutEndpoint } from "@minutewell/protocol/account/signInEndpoints";
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from "vitest";

import { createBackend } from "../../backend";
import { MailError } from "../../port/mailer";
import { openReminderScene, runReminderJob } from "./testing/reminderScene";

describe.each(testBackends)("daily reminders on $name", ({ open }) => {
  let backend;
  beforeAll(async () => {
    backend = await open();
  });
  beforeEach(() => backend.clock.set("2027-02-07T08:00Z"));
  afterAll(() => backend.close());

  async function runAt(time) {
    backend.clock.set(time);
    await runReminderJob(backend);
  }
  const onTheNinth = (dueToday) => [
    { date: "2027-02-09", dueToday, overdue: 0 },
  ];

  test("begin at 09:00 in the owner's zone on the due date, and expire at midnight", async () => {
    const { give, held, owner } = await openReminderScene(backend, {
      name: "Ben",
      timeZone: "America/Sao_Paulo",
    });
    const itemId = await give({ dueDate: "2027-02-09" });
    await give({ dueDate: "2027-02-01", status: "done", doneAt: 1 });
    await give({ dueDate: "2027-02-01", removed: true });

    await runAt("2027-02-08T20:00Z");
    expect(await held()).toEqual([]);
    await runAt("2027-02-09T11:55Z");
    expect(await held()).toEqual([]);
    await runAt("2027-02-09T12:00Z");
    expect(await held()).toMatchObject(onTheNinth(1));

    await backend.runJobs();
    expect(await owner.get("actionItem", itemId)).toMatchObject({
      lastReminderAt: Date.parse("2027-02-09T12:00Z"),
    });
    await runAt("2027-02-10T03:00Z");
    expect(await held()).toEqual([]);
  });

  test("two processes and a restart send one, on the day that clocks change", async () => {
    backend.clock.set("2027-03-27T12:00Z");
    const { give, held, mails } = await openReminderScene(backend, {
      name: "Ben",
      timeZone: "Europe/Paris",
    });
    await give({ dueDate: "2027-03-20" });
    await give({ dueDate: "2027-03-26" });
    const anotherProcess = () => createBackend(backend.ports, backend.config);

    await runAt("2027-03-28T06:55Z");
    expect(await held()).toEqual([]);
    backend.clock.set("2027-03-28T07:00Z");
    await Promise.all([backend, anotherProcess()].map(runReminderJob));
    backend.clock.set("2027-03-28T07:05Z");
    await runReminderJob(anotherProcess());

    expect(await held()).toMatchObject([{ dueToday: 0, overdue: 2 }]);
    expect(await mails()).toMatchObject([
      { subject: "2 action items overdue" },
    ]);
  });

  test("a server that was down for days sends today's, and no backlog", async () => {
    const { give, held, mails } = await openReminderScene(backend);
    await give({ dueDate: "2027-02-08" });
    await runAt("2027-02-11T16:00Z");
    expect(await held()).toMatchObject([{ key: "digest-2027-02-11" }]);
    expect(await mails()).toHaveLength(1);
  });

  test("an item made after the day's run waits for tomorrow", async () => {
    const { give, held } = await openReminderScene(backend);
    await runAt("2027-02-09T09:00Z");
    await give();
    await runAt("2027-02-09T14:00Z");
    expect(await held()).toEqual([]);
    await runAt("2027-02-10T09:00Z");
    expect(await held()).toMatchObject([{ overdue: 1 }]);
  });

  test("flying west into the same date brings no second one", async () => {
    const { give, mails, owner } = await openReminderScene(backend, {
      name: "Ben",
      timeZone: "Pacific/Auckland",
    });
    await give();
    await runAt("2027-02-08T20:00Z");
    expect(await mails()).toHaveLength(1);
    await owner.api.call(updateProfileEndpoint, {
      body: { timeZone: "America/Los_Angeles" },
    });
    await runAt("2027-02-09T12:00Z");
    await runAt("2027-02-09T17:00Z");
    expect(await mails()).toHaveLength(1);
  });

  test("an ended trial is left alone", async () => {
    const trialEndsAt = Date.parse("2027-02-08T00:00Z");
    const { give, held } = await openReminderScene(backend, "Ben", {
      trialEndsAt,
    });
    await give();
    await runAt("2027-02-09T09:00Z");
    expect(await held()).toEqual([]);
  });

  test.each([
    ["has both items", { digests: onTheNinth(2) }, 0],
    ["lacks one", { digests: onTheNinth(1) }, 1],
    ["is switched off", { enabled: false }, 0],
  ])("mail, where the owner's device %s", async (_, device, count) => {
    const { give, register, mails } = await openReminderScene(backend);
    await give();
    await give();
    await register(device);
    await runAt("2027-02-09T09:00Z");
    expect(await mails()).toHaveLength(count);
  });

  test("after sign-out they come by mail, with titles as text", async () => {
    const { give, register, mails, owner } = await openReminderScene(backend);
    await give({ title: "Ask <b>Legal</b>" });
    await register({ digests: onTheNinth(1) });
    await owner.api.call(signOutEndpoint, {});
    await runAt("2027-02-09T09:00Z");

    const [{ subject, text, html }] = await mails();
    expect(subject).toBe("1 action item due today");
    expect(text).toMatch(
      /- Ask <b>Legal<\/b> \(due Tuesday,? 9 February 2027\)/,
    );
    expect(html).toContain("Ask &lt;b&gt;Legal&lt;/b&gt;");
  });

  test.each([
    ["2027-02-09T10:00Z", 1],
    ["2027-02-10T00:00Z", 0],
  ])("a mail server that is back at %s gets %i", async (time, count) => {
    const { give, mails, owner } = await openReminderScene(backend);
    await give();
    backend.mailer.failures.set(owner.email, new MailError("down", false));
    await runAt("2027-02-09T09:00Z");
    expect(await mails()).toEqual([]);
    backend.mailer.failures.clear();
    backend.clock.set(time);
    expect(await mails()).toHaveLength(count);
  });
});
