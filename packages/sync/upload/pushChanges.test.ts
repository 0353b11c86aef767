import { deleteMeeting } from "@minutewell/domain/meeting/meetingCommands";
import { expect, test } from "vitest";

import { closing, eventually, openScene } from "../testing/syncScene";

test("a refused change rolls back and offers its text", async () => {
  const { ana, ben, meetingId, write, notes } = await openScene();
  ben.ports.network.setOnline(false);
  await write(ben, "Too late");
  await ana.edit((editor) => deleteMeeting(editor, meetingId));
  await ana.syncNow();
  ben.ports.network.setOnline(true);
  await ben.syncNow();

  const restarted = await closing(ben.restart());
  const refusals = await restarted.readRefusals(10);
  expect(await notes(restarted)).toEqual([]);
  expect(refusals).toMatchObject([
    { code: "meetingDeleted", texts: ["Too late"] },
  ]);

  await restarted.dismissRefusals([refusals[0].id]);
  expect(restarted.status.getState()).toMatchObject({ refused: 0, unsent: 0 });
});

test("a change that fails its whole request holds up no other", async () => {
  const { ana, ben, write, notes } = await openScene();
  ana.ports.network.setOnline(false);
  await write(ana, "Before");
  const poison = await write(ana, "Poison");
  await write(ana, "After");
  ana.ports.network.intercept(async (request, send) =>
    (await request.clone().text()).includes(poison)
      ? Response.json({ code: "invalidRequest" }, { status: 400 })
      : send(),
  );
  ana.ports.network.setOnline(true);

  await eventually(() => notes(ben)).toEqual(["Before", "After"]);
  expect(await ana.readRefusals(10)).toMatchObject([{ texts: ["Poison"] }]);
});

test("a queue past the limits of one request goes out in several", async () => {
  const { ana, ben, write, notes } = await openScene();
  const statuses = new Set();
  ana.ports.network.setOnline(false);
  for (let count = 0; count < 1_100; count++) {
    await write(ana, count < 60 ? "語".repeat(20_000) : `Note ${count}`);
  }
  ana.ports.network.intercept(async (_, send) => {
    const response = await send();
    statuses.add(response.status);
    return response;
  });
  ana.ports.network.setOnline(true);
  await ana.syncNow();
  await ben.syncNow();

  expect(await notes(ben)).toEqual(await notes(ana));
  expect(await notes(ben)).toHaveLength(1_100);
  expect([...statuses]).toEqual([200]);
});

test("a proxy that takes only small requests does not block the queue", async () => {
  const { ana, ben, write, notes } = await openScene();
  const { network } = ana.ports;
  network.setOnline(false);
  for (const letter of "abcd") await write(ana, letter.repeat(3_000));
  network.intercept(async (request, send) =>
    (await request.clone().text()).length > 6_000
      ? new Response("Request Entity Too Large", { status: 413 })
      : send(),
  );
  network.setOnline(true);

  expect(await ana.syncNow()).toBe(true);
  await ben.syncNow();
  expect(await notes(ben)).toHaveLength(4);
});
