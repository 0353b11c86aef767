import { DAY, MINUTE } from "@minutewell/domain/time/duration";
import { expect } from "@playwright/test";

import { checkScreen } from "./support/checkScreen";
import { button, field, text } from "./support/controls";
import { addNote, timer } from "./support/live";
import { openSettings } from "./support/settings";
import { OFFLINE, test } from "./support/sharedMeeting";
import { storedOn } from "./support/storedOn";

const WITHIN_5_S = { timeout: 5_000 };

test("acceptance 10: a note written in airplane mode reaches a second device within 5 s of reconnecting", async ({
  meeting,
  server,
}) => {
  const ana = await meeting.join(meeting.ana);
  const ben = await meeting.join(meeting.ben);
  const requests = [];
  ana.on("request", (request) =>
    requests.push(request.url() + request.postData()),
  );

  await ana.context().setOffline(true);
  await addNote(ana, "The codeword is marmalade");
  await expect(text(ana, OFFLINE)).toBeVisible();
  await checkScreen(ana, "offline");
  await expect(text(ben, /marmalade/)).toBeHidden();

  await ana.context().setOffline(false);
  await expect(text(ben, /marmalade/)).toBeVisible(WITHIN_5_S);
  await expect(text(ana, OFFLINE)).toBeHidden();

  await test.step("its text is in no request, log line or database dump", async () => {
    const sealed = requests
      .join()
      .match(/mw1\.[^"]+/g)
      .at(-1);
    const dump = await server.dumpDatabase();
    const log = server.logLines.join();
    expect([dump.includes(sealed), log.includes("/sync")]).toEqual([
      true,
      true,
    ]);
    expect([...requests, log, dump].join().includes("marmalade")).toBe(false);
  });
});

test("a draft keeps its topic and focus while another presses Next, and two presses move one topic", async ({
  meeting,
}) => {
  const ana = await meeting.join(meeting.ana);
  const ben = await meeting.join(meeting.ben);
  await field(ben, "Write a note").pressSequentially("Vendor wants 12");
  await button(ana, "Next topic").click();
  await expect(text(ben, "2 of 3")).toBeVisible();
  await ben.keyboard.type(" weeks");
  await ben.keyboard.press("Enter");

  await expect(text(ana, "Vendor wants 12 weeks")).toBeVisible();
  const topic = await meeting.run(async (editor) => {
    const [note] = await editor.list("notesOfMeeting", { key: meeting.id });
    return editor.get("agendaTopic", note.topicId);
  });
  expect(topic.title).toBe("Budget");

  await button(ana, "Previous topic").click();
  await expect(text(ben, "1 of 3")).toBeVisible();
  await ben.context().setOffline(true);
  await expect(text(ben, OFFLINE)).toBeVisible();
  for (const page of [ana, ben]) await button(page, "Next topic").click();
  await addNote(ben, "Back again");
  await ben.context().setOffline(false);
  await expect(text(ana, "Back again")).toBeVisible();
  for (const page of [ana, ben])
    await expect(text(page, "2 of 3")).toBeVisible();
});

test("of two crossed edits the later wins, and the other can be restored", async ({
  meeting,
}) => {
  const ana = await meeting.join(meeting.ana);
  const ben = await meeting.join(meeting.ben);
  await addNote(ana, "Launch May");
  await Promise.all([addNote(ana, "From Ana"), addNote(ben, "From Ben")]);
  for (const page of [ana, ben]) await text(page, "Launch May").click();

  for (const [page, body] of [
    [ana, "Launch June"],
    [ben, "Launch July"],
  ]) {
    await field(page, "Text").fill(body);
    await button(page, "Save").click();
    await expect(text(page === ana ? ben : ana, body)).toBeVisible();
  }
  await expect(text(ana, /Your version was/)).toBeVisible();

  await button(ana, "Restore").click();
  for (const page of [ana, ben]) {
    await expect(text(page, "Launch July")).toBeHidden();
    await expect(text(page, /^(Launch June|From Ana|From Ben)$/)).toHaveCount(
      3,
    );
  }
});

test("devices with wrong clocks show the same second, and their notes hide nobody's", async ({
  meeting,
}) => {
  const offBy = (error) => ({
    prepare: (page) => page.clock.setSystemTime(Date.now() + error),
  });
  const ana = await meeting.join(meeting.ana, offBy(4 * MINUTE));
  const ben = await meeting.join(meeting.ben, offBy(365 * DAY));
  const cleo = await meeting.join(meeting.cleo, offBy(-4 * MINUTE));
  await button(ana, "Next topic").click();
  await expect(text(cleo, "2 of 3")).toBeVisible();
  await addNote(ben, "From next year");
  await addNote(cleo, "From just now");
  await expect(text(ana, /^From (next year|just now)$/)).toHaveCount(2);

  await cleo.context().route(/\/sync\b/, (route) => route.abort());
  await cleo.reload();
  await expect(async () => {
    const seconds = await Promise.all(
      [ana, ben, cleo].map(async (page) => {
        const [, minutes, rest] = /^([01]):(\d\d)$/.exec(
          await timer(page).innerText(),
        );
        return 60 * Number(minutes) + Number(rest);
      }),
    );
    expect(Math.max(...seconds) - Math.min(...seconds)).toBeLessThanOrEqual(1);
  }).toPass({ timeout: 15_000 });
});

test("two tabs share one store and one connection, which passes on when its tab closes", async ({
  meeting,
}) => {
  const first = await meeting.join(meeting.ana);
  const ben = await meeting.join(meeting.ben);
  const second = await first.context().newPage();
  const syncRequests = [];
  second.on(
    "request",
    (request) => /\/sync\b/.test(request.url()) && syncRequests.push(request),
  );
  await second.goto(first.url());

  await addNote(second, "From the second tab");
  await addNote(ben, "From Ben");
  for (const page of [first, second, ben]) {
    await expect(text(page, /^From (Ben|the second tab)$/)).toHaveCount(2);
  }
  expect(syncRequests).toHaveLength(0);

  await first.close();
  await addNote(second, "Alone now");
  await expect(text(ben, "Alone now")).toBeVisible();

  const third = await second.context().newPage();
  await openSettings(third, { reload: true });
  await button(third, "Sign out").click();
  await expect(button(second, "Use without account")).toBeVisible();
  await expect.poll(() => storedOn(second)).toEqual([]);
});
