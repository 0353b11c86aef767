import { weekly } from "@minutewell/dev/server/providers/sampleEvents";
import { sample } from "@minutewell/dev/testing/sampleWrites";
import { openPostgresBackend } from "@minutewell/dev/testing/testBackend";
import { HOUR, MINUTE } from "@minutewell/domain/time/duration";
import { endMeeting } from "@minutewell/domain/timer/endMeeting";
import { startMeeting } from "@minutewell/domain/timer/startMeeting";
import { describe, expect, test } from "vitest";

import { setUpConnections } from "./testing/connectionScene";

const openScene = await setUpConnections();
const at = (time) => Date.parse(`2027-${time}:00Z`);
const isLaterPage = (c) => /token=2/i.test(c.req.url);

async function openCalendar(service, open?) {
  const scene = await openScene(service, open);
  const guests = [
    { name: "Ben", email: scene.ben.email },
    { name: "Harbour room", email: "room@example.com", isRoom: true },
  ];
  const event = (title, time, more = {}) => ({
    ...{ id: title, title, startAt: at(time), minutes: 30, guests },
    ...more,
  });
  scene.mailbox.events = [
    event("Offsite", "02-10T00:00", { mark: "allDay", minutes: 24 * 60 }),
    event("Training", "02-10T12:00", { mark: "declined" }),
    event("Called off", "02-10T13:00", { mark: "cancelled" }),
    event("Dentist", "02-10T14:00", { mark: "private", guests: [] }),
    ...weekly(event("Pipeline", "01-26T10:00"), 8),
  ];
  await scene.connect();
  const meetings = async (user?) =>
    (await scene.held("meeting", user))
      .filter(({ cancelled }) => !cancelled)
      .sort((a, b) => a.startAt - b.startAt);
  return { ...scene, event, meetings };
}

describe.each(["google", "m365"])("%s", (service) => {
  test("imports the window across an empty page, and follows moves and cancellations", async () => {
    const { ana, ben, backend, mailbox, meetings, held, syncNow } =
      await openCalendar(service, openPostgresBackend);
    const imported = await meetings();
    const days = ["02-02", "02-09", "02-16", "02-23", "03-02", "03-09"];
    const [, first, second, third] = imported;
    expect(imported).toMatchObject(
      days.map((day) => ({
        title: "Pipeline",
        source: service,
        seriesId: first.seriesId,
        startAt: at(`${day}T10:00`),
        endAt: at(`${day}T10:30`),
      })),
    );
    expect(await held("participant")).toHaveLength(2 * days.length);
    expect(await meetings(ben)).toEqual(imported);

    const eventOf = ({ startAt }) =>
      mailbox.events.find((event) => event.startAt === startAt);
    eventOf(second).mark = "cancelled";
    eventOf(third).startAt += 4 * HOUR;
    await syncNow();
    expect(await meetings()).toHaveLength(5);
    expect(await ana.get("meeting", third.id)).toMatchObject({
      startAt: at("02-23T14:00"),
    });

    const item = sample.item(first, ana);
    const kpi = sample.kpi({ id: first.seriesId });
    await ana.write(item, kpi, sample.value(kpi, first));
    expect(await held("kpiValue", ben)).toHaveLength(1);
    for (const command of [startMeeting, endMeeting]) {
      await backend.ports.database.transaction((tx) =>
        backend.records.run(tx, ana, (editor) => command(editor, first.id)),
      );
    }
    expect((await ana.get("actionItem", item.id)).meetingId).toBe(third.id);
  });

  test("an event that a teammate imports too is one meeting", async () => {
    const { ana, ben, provider, event, connect, meetings } =
      await openCalendar(service);
    const before = await meetings();
    const guests = [{ name: "Ana", email: ana.email }];
    provider.mailboxOf(ben.email).events = weekly(
      event("Pipeline", "01-26T10:00", { guests }),
      8,
    );
    await connect(ben);
    expect((await meetings(ben)).map(({ id }) => id)).toEqual(
      before.map(({ id }) => id),
    );
  });

  test.each([
    ["a 503", (c) => c.text("Try later", 503)],
    ["a reply that is no list", (c) => c.json({})],
  ])("%s on the last page cancels nothing", async (_, reply) => {
    const { provider, mailbox, event, meetings, poll, state } =
      await openCalendar(service);
    const before = await meetings();
    mailbox.events.push(event("Demo", "03-09T15:00"));
    provider.intercept(async (c, next) => (isLaterPage(c) ? reply(c) : next()));
    for (let polls = 0; polls < 3; polls++) await poll();
    expect(await meetings()).toEqual(before);
    expect(await state()).toBe("delayed");

    provider.intercept();
    await poll();
    expect(await meetings()).toMatchObject([...before, { title: "Demo" }]);
    expect(await state()).toBe("connected");
  });

  test("asks nothing until Retry-After has passed, then goes on by itself", async () => {
    const { backend, provider, mailbox, event, meetings, poll, syncNow } =
      await openCalendar(service);
    mailbox.events.push(event("Demo", "03-09T15:00"));
    let requests = 0;
    provider.intercept(async (c, next) =>
      requests++ === 0 ? c.json({}, 429, { "Retry-After": "420" }) : next(),
    );
    await expect(syncNow()).rejects.toThrow("providerUnavailable");
    await poll();
    await expect(syncNow()).rejects.toThrow("providerUnavailable");
    expect(requests).toBe(1);

    backend.clock.advance(3 * MINUTE);
    await backend.runJobs();
    expect(await meetings()).toHaveLength(7);
  });

  test("disconnecting keeps the meetings, and neither this account nor another then harms them", async () => {
    const { ana, provider, connect, disconnect, meetings } =
      await openCalendar(service);
    const ids = async () => (await meetings()).map(({ id }) => id);
    const before = await ids();
    await disconnect();
    await connect();
    expect(await ids()).toEqual(before);

    provider.mailboxOf("other@example.com").events = [];
    await connect(ana, { email: "other@example.com" });
    expect(await ids()).toEqual(before);
  });
});

test("Google's 403 for a spent quota does not end the connection", async () => {
  const { provider, poll, state } = await openCalendar("google");
  const error = { errors: [{ reason: "rateLimitExceeded" }] };
  provider.intercept(async (c) => c.json({ error }, 403));
  await poll();
  expect(await state()).toBe("connected");

  error.errors[0].reason = "insufficientPermissions";
  await poll();
  expect(await state()).toBe("needsReconnecting");
});
