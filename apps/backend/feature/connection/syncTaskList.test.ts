import { once } from "node:events";

import { sample } from "@minutewell/dev/testing/sampleWrites";
import { openPostgresBackend } from "@minutewell/dev/testing/testBackend";
import { update } from "@minutewell/domain/change/change";
import { SECOND } from "@minutewell/domain/time/duration";
import { describe, expect, test } from "vitest";

import { setUpConnections } from "./testing/connectionScene";

const openScene = await setUpConnections();
const DONE = { status: "done", doneAt: Date.parse("2027-02-08") };
const OPEN = { status: "open", doneAt: null };

async function openTasks(service, open?) {
  const scene = await openScene(service, open);
  const { ana, ben, backend, mailbox } = scene;
  const meeting = sample.meeting(ben);
  await ben.write(meeting);
  const lists = () => mailbox.lists.filter(({ name }) => name === "Minutewell");
  await scene.connect();
  return {
    ...scene,
    lists,
    tasks: () => lists()[0].tasks.filter(({ deleted }) => !deleted),
    async give(fields = {}) {
      const owed = { ownerId: ana.personId, ...fields };
      const item = sample.item(meeting, ben, owed);
      await ben.write(item);
      return item.id;
    },
    async edit(id, fields) {
      backend.clock.advance(SECOND);
      await ben.write(update("actionItem", id, fields));
      await backend.runJobs();
    },
    status: async (id) => (await ben.get("actionItem", id)).status,
  };
}

describe.each(["googleTasks", "msTodo"])("%s", (service) => {
  test("a task follows its item without waiting for a poll", async () => {
    const { ben, backend, give, edit, tasks } = await openTasks(service);
    const id = await give();
    await backend.runJobs();
    expect(tasks()).toMatchObject([
      { title: "Call the vendor", due: "2027-02-09", done: false },
    ]);
    await edit(id, { title: "Sign <b>&</b> 📝", dueDate: "2027-03-01" });
    expect(tasks()).toMatchObject([
      { title: "Sign <b>&</b> 📝", due: "2027-03-01" },
    ]);
    await edit(id, DONE);
    expect(tasks()).toMatchObject([{ done: true }]);
    await edit(id, OPEN);
    expect(tasks()).toMatchObject([{ done: false }]);
    await edit(id, { ownerId: ben.personId });
    expect(tasks()).toEqual([]);
  });

  test("ticking completes and unticking reopens, also across a disconnection", async () => {
    const { give, tasks, status, poll, connect, disconnect } =
      await openTasks(service);
    const id = await give();
    await poll();
    for (const done of [true, false]) {
      tasks()[0].done = done;
      await poll();
      expect(await status(id)).toBe(done ? "done" : "open");
    }

    const later = await give();
    await poll();
    await disconnect();
    tasks()[1].done = true;
    await connect();
    expect([await status(id), await status(later)]).toEqual(["open", "done"]);
    expect(tasks()).toHaveLength(2);
  });

  test("what the user does to the list never removes an item, and their own tasks stay", async () => {
    const { mailbox, give, edit, lists, tasks, status, poll } =
      await openTasks(service);
    const id = await give();
    await poll();
    tasks()[0].deleted = true;
    lists()[0].tasks.push({ id: "own", title: "Buy milk", done: false });
    await poll();
    expect(tasks()).toMatchObject([{ title: "Buy milk" }]);
    await edit(id, { title: "Call again" });
    expect(tasks()).toMatchObject([{ id: "own" }, { title: "Call again" }]);

    mailbox.lists.length = 0;
    await poll();
    expect(tasks()).toMatchObject([{ title: "Call again" }]);
    expect(await status(id)).toBe("open");
  });

  test("two users of one account leave each other's tasks alone", async () => {
    const { ana, ben, give, tasks, connect, poll } = await openTasks(service);
    await give();
    await give({ ownerId: ben.personId });
    await connect(ben, { email: ana.email });
    await poll();
    expect(tasks()).toHaveLength(2);
  });

  test("a time-out after a task was created makes no twin, even once it is ticked", async () => {
    const { provider, give, tasks, status, poll, limitTime } =
      await openTasks(service);
    provider.intercept(async (c, next) => {
      const { signal } = c.req.raw;
      await next();
      if (c.req.method === "POST") await once(signal, "abort");
    });
    limitTime(300);
    const id = await give();
    // On a busy machine an earlier request may be the one that times out.
    while (tasks().length === 0) await poll();

    limitTime();
    provider.intercept();
    tasks()[0].done = true;
    await poll();
    expect(tasks()).toHaveLength(1);
    expect(await status(id)).toBe("done");
  });

  test.each([429, 500, 503])(
    "a %i in reply to every seventh request, carried out or not, loses and doubles nothing",
    async (code) => {
      const { provider, mailbox, give, lists, poll } = await openTasks(service);
      mailbox.lists.length = 0;
      const titles = Array.from({ length: 8 }, (_, n) => `Item ${n}`);
      for (const title of titles) await give({ title });
      let requests = 5;
      provider.intercept(async (c, next) => {
        const fails = ++requests % 7 === 0;
        if (!fails || code === 500) await next();
        if (fails) c.res = c.json({}, code, { "Retry-After": "30" });
      });
      for (let polls = 0; polls < 8; polls++) await poll();
      expect(lists()).toHaveLength(1);
      expect(
        lists()[0].tasks.map(({ title, deleted }) => deleted ?? title),
      ).toEqual(titles);
    },
  );

  test("a task that the provider refuses holds up no other", async () => {
    const { provider, give, edit, tasks, poll } = await openTasks(service);
    provider.intercept(async (c, next) =>
      (await c.req.text()).includes("Refused") ? c.json({}, 400) : next(),
    );
    await give({ title: "Refused" });
    const id = await give({ title: "Taken" });
    await poll();
    expect(tasks()).toMatchObject([{ title: "Taken" }]);
    await edit(id, DONE);
    expect(tasks()).toMatchObject([{ done: true }]);
  });

  test("syncs that start together write each task once", async () => {
    const { give, lists, syncNow } = await openTasks(
      service,
      openPostgresBackend,
    );
    for (let count = 0; count < 3; count++) await give();
    await Promise.all([syncNow(), syncNow(), syncNow()]);
    expect(lists()[0].tasks).toHaveLength(3);
  });
});

test("To Do gets the date in its owner's zone, and a title that it can hold", async () => {
  const { give, tasks, poll } = await openTasks("msTodo");
  await give({ title: `a${"📝".repeat(299)}` });
  await poll();
  expect(tasks()[0].title).toBe(`a${"📝".repeat(126)}…`);
  expect(tasks()[0].extras.dueDateTime).toEqual({
    dateTime: "2027-02-09T00:00:00",
    timeZone: "Pacific/Auckland",
  });
});
