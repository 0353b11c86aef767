import { GIA, openMinutesScene } from "@minutewell/dev/testing/minutesScene";
import { testBackends } from "@minutewell/dev/testing/testBackend";
import { createSyncClient } from "@minutewell/dev/testing/testSyncClient";
import {
  addItem,
  setItemDone,
} from "@minutewell/domain/actionItem/itemCommands";
import { needsCorrection } from "@minutewell/domain/minutes/mailing";
import { editNote } from "@minutewell/domain/note/noteCommands";
import { DAY, MINUTE } from "@minutewell/domain/time/duration";
import { removeMemberEndpoint } from "@minutewell/protocol/account/departureEndpoints";
import { afterAll, describe, expect, test, vi } from "vitest";

import { createPinoLogger } from "../../infra/logger";
import { MailError } from "../../port/mailer";
import { createRateLimiter } from "../rateLimit/rateLimiter";

const addresses = (mails) => mails.map(({ to }) => to);
const refusal = (call) => call.catch(({ code }) => code);

describe.each(testBackends)("on $name", async ({ open }) => {
  const log: string[] = [];
  const backend = await open({
    logger: createPinoLogger("trace", { write: (line) => log.push(line) }),
  });
  afterAll(backend.close);

  test("attendees get readable minutes once, however often they are asked for", async () => {
    const scene = await openMinutesScene(backend);
    const { ana, ben } = scene;
    await scene.note("Vendor wants 12 weeks");
    await scene.end();
    await Promise.all([scene.request(), scene.request()]);
    await scene.request({}, ben);
    expect((await scene.minutes()).meeting.minutesSentAt).toBeNull();

    const mails = await scene.newMails();
    expect(addresses(mails)).toEqual([ana.user.email, ben.user.email, GIA]);
    for (const { text, html, replyTo } of mails) {
      expect(text).toContain("Vendor wants 12 weeks");
      expect(html).toContain("10:00\u00a0CET");
      expect(replyTo).toEqual({ name: "Ana", address: ana.user.email });
    }
    expect(mails.map(({ text }) => text.includes(scene.id))).toEqual([
      true,
      true,
      false,
    ]);
    expect((await scene.minutes()).meeting.minutesSentAt).toBe(
      backend.clock.now(),
    );
    expect(await scene.send()).toEqual([]);
  });

  test.each(["before", "during"])(
    "minutes go out once although their sender changes company %s the mailing",
    async (moment) => {
      const [host] = await backend.createTeam(["Eve"]);
      const scene = await openMinutesScene(backend);
      await scene.note("Vendor wants 12 weeks");
      await scene.end();
      await scene.request();
      let ana = createSyncClient(backend, scene.ana);
      for (const { user } of [scene.ben, scene.cleo, scene.dev]) {
        const params = { userId: user.id };
        await ana.api.call(removeMemberEndpoint, { params });
      }
      if (moment === "before") ana = await ana.join(host.user);
      else {
        vi.spyOn(backend.mailer, "send").mockImplementationOnce(
          async (mail) => {
            ana = await ana.join(host.user);
            await backend.mailer.send(mail);
          },
        );
      }

      const mails = await scene.newMails();
      expect(mails).toHaveLength(3);
      expect(mails[0].text).toContain("Vendor wants 12 weeks");
      expect(await ana.get("meeting", scene.id)).toMatchObject({
        minutesSentAt: backend.clock.now(),
      });
    },
  );

  test("a resend reaches only those who lack the minutes", async () => {
    const scene = await openMinutesScene(backend);
    await scene.note("Vendor wants 12 weeks");
    await scene.end();
    backend.mailer.failures.set(GIA, new MailError("No such user", true));
    await scene.send();
    await scene.mark(["Cleo"], true);
    expect(await scene.statuses()).toEqual({
      Ana: "sent",
      Ben: "sent",
      Cleo: "unsent",
      Gia: "refused",
    });
    expect((await scene.minutes()).meeting.minutesSentAt).toBeNull();

    backend.mailer.failures.clear();
    expect(addresses(await scene.send())).toEqual([scene.cleo.user.email, GIA]);
    expect((await scene.minutes()).meeting.minutesSentAt).not.toBeNull();
    expect(log.join()).toContain("minutes not delivered");
    expect(log.join()).not.toContain("Vendor");
  });

  test("a correction goes to everyone once, and completing an item is none", async () => {
    const scene = await openMinutesScene(backend);
    const { act, device, id } = scene;
    const noteId = await scene.note("Launch May");
    const itemId = await act(addItem, {
      meetingId: id,
      title: "Tell sales",
      ownerId: device.personId,
      dueDate: "2027-02-12",
    });
    await scene.end();
    const first = await scene.send();
    await act(setItemDone, itemId, backend.clock.now());
    expect(needsCorrection(await scene.minutes())).toBe(false);

    await act(editNote, await device.reader.get("noteBlock", noteId), {
      kind: "note",
      body: "Launch June",
    });
    expect(needsCorrection(await scene.minutes())).toBe(true);
    const second = await scene.send({ corrects: 1 });
    expect(addresses(second)).toEqual(addresses(first));
    expect(second[0].subject).toBe("Corrected minutes: Leadership weekly");
    expect(second[0].text).toContain("Launch June");
    expect(new Set([...first, ...second].map((mail) => mail.id)).size).toBe(6);
    expect(needsCorrection(await scene.minutes())).toBe(false);
    expect(await scene.send({ corrects: 1 })).toEqual([]);
  });

  test("a send that is stuck can be taken over, and still goes out once", async () => {
    const scene = await openMinutesScene(backend);
    await scene.end();
    await scene.request();
    backend.clock.advance(16 * MINUTE);
    expect((await scene.statuses()).Gia).toBe("failed");
    expect(await scene.send()).toHaveLength(3);
  });

  test("a large meeting is mailed whole, but for someone unmarked meanwhile", async () => {
    const guests = Array.from({ length: 40 }, (_, n) => ({
      name: `Guest ${n}`,
      email: `guest${n}@example.com`,
    }));
    const scene = await openMinutesScene(backend, { guests });
    await scene.end();
    await scene.request();
    await scene.mark(["Gia"], false);
    await scene.device.syncNow();
    const sent = addresses(await scene.newMails());
    expect(sent).toHaveLength(42);
    expect(sent).not.toContain(GIA);
  });

  test("markup and line breaks stay text, in any locale that a device names", async () => {
    const scene = await openMinutesScene(backend, {
      title: "<i>Q&A</i> {{name}} $t(notYou)",
    });
    await scene.note('<img src="x">\nBcc: dev@example.com');
    await scene.end();
    const [{ subject, html, text }] = await scene.send({
      locale: "en_US_POSIX",
    });
    expect(subject).toBe("Minutes: <i>Q&A</i> {{name}} $t(notYou)");
    expect(html).toContain(
      "&lt;img src=&quot;x&quot;&gt;<br>Bcc: dev@example.com",
    );
    expect(html).not.toMatch(/<i>|<img/);
    expect(text).toContain('- <img src="x">\n  Bcc: dev@example.com');
  });

  test("nothing is sent too early, for an outsider, to nobody, or past a limit", async () => {
    const scene = await openMinutesScene(backend);
    expect(await refusal(scene.request())).toBe("meetingNotEnded");
    await scene.end();
    expect(await refusal(scene.request({}, scene.dev))).toBe("notFound");
    await createRateLimiter(backend.ports.database, backend.clock).spend(
      "minutesMailsPerCompany",
      scene.ana.company.id,
      4_998,
    );
    expect(await refusal(scene.request())).toBe("rateLimited");
    await scene.mark(["Ana", "Ben", "Gia"], false);
    expect(await refusal(scene.request())).toBe("noRecipients");
    backend.clock.advance(15 * DAY);
    expect(await refusal(scene.request())).toBe("trialExpired");
    expect(await scene.newMails()).toEqual([]);
  });
});
