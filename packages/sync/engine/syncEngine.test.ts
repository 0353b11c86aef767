import { update } from "@minutewell/domain/change/change";
import { editNote } from "@minutewell/domain/note/noteCommands";
import { DAY, MINUTE } from "@minutewell/domain/time/duration";
import { removeMemberEndpoint } from "@minutewell/protocol/account/departureEndpoints";
import { signOutEndpoint } from "@minutewell/protocol/account/signInEndpoints";
import { expect, test } from "vitest";

import { closing, eventually, openScene } from "../testing/syncScene";

const rewrite = (device, id, body) =>
  device.edit(async (editor) =>
    editNote(editor, await editor.require("noteBlock", id), {
      kind: "note",
      body,
    }),
  );

test("a note reaches a teammate by the stream alone, and never in the clear", async () => {
  const { ana, ben, write, notes } = await openScene();
  const sent = [];
  ana.ports.network.intercept(async (request, send) => {
    sent.push(await request.clone().text());
    return send();
  });
  await write(ana, "Warm-up");
  await eventually(() => notes(ben)).toHaveLength(1);
  ben.ports.network.intercept(() => Promise.reject(new TypeError()));

  await write(ana, "Café für zwei 🌤");

  await eventually(() => notes(ben)).toContain("Café für zwei 🌤");
  expect(sent.join()).toContain("bodyCiphertext");
  expect(sent.join()).not.toContain("zwei");
});

test("a device polls while the stream is blocked", async () => {
  const { ana, ben, write, notes } = await openScene();
  ben.ports.network.intercept(async (request, send) =>
    request.url.endsWith("/stream")
      ? new Response("", { status: 502 })
      : send(),
  );
  const polling = await closing(ben.restart());
  await polling.syncNow();

  await write(ana, "Launch May");

  await eventually(() => notes(polling)).toEqual(["Launch May"]);
  expect(polling.status.getState().problem).toBeNull();
});

test("offline notes outlive a restart and an expired sign-in, and arrive once", async () => {
  const { backend, logins, ana, ben, write, notes } = await openScene();
  ben.ports.network.setOnline(false);
  for (const body of ["One", "Two", "Three"]) await write(ben, body);
  expect(await ben.syncNow()).toBe(false);
  expect(ben.status.getState()).toMatchObject({
    problem: "offline",
    unsent: 3,
  });

  await backend.client(logins[1].token).call(signOutEndpoint, {});
  const expired = await closing(ben.restart());
  expired.ports.network.setOnline(true);
  await expired.until(({ problem }) => problem === "signedOut");
  expect(await notes(expired)).toHaveLength(3);

  const renewed = await backend.ports.database.transaction(async (tx) =>
    backend.sessions.open(tx, await tx.users.find(logins[1].user.id)),
  );
  await (await closing(expired.restart(renewed))).whenSent();
  await eventually(() => notes(ana)).toEqual(["One", "Two", "Three"]);
});

test("an edit whose answer is lost does not cross itself", async () => {
  const { ana, ben, write, notes } = await openScene();
  const id = await write(ana, "Launch May");
  await ana.syncNow();
  ana.ports.network.intercept(async (request, send) => {
    const response = await send();
    if (request.method === "POST") throw new TypeError("lost");
    return response;
  });
  await rewrite(ana, id, "Launch June");
  await rewrite(ana, id, "Launch July");

  const clean = { body: "Launch July", replaced: [] };
  expect(await ana.syncNow()).toBe(false);
  expect(await ana.reader.get("noteBlock", id)).toMatchObject(clean);

  ana.ports.network.intercept();
  expect(await ana.syncNow()).toBe(true);
  expect(await ana.reader.get("noteBlock", id)).toMatchObject(clean);
  await eventually(() => notes(ben)).toEqual(["Launch July"]);
});

test("an unsent edit stays on top of what arrives", async () => {
  const { ana, ben, meetingId } = await openScene();
  const change = (device, fields) =>
    device.edit((editor) =>
      editor.change([update("meeting", meetingId, fields)]),
    );
  ben.ports.network.intercept(async (request, send) =>
    request.method === "POST"
      ? Response.json({ code: "internal" }, { status: 500 })
      : send(),
  );
  await change(ben, { title: "Budget" });
  await change(ana, { startAt: 1_000 });
  await ana.syncNow();
  await ben.syncNow();

  expect(await ben.reader.get("meeting", meetingId)).toMatchObject({
    title: "Budget",
    startAt: 1_000,
  });
  expect(ben.status.getState()).toMatchObject({
    problem: "serverTrouble",
    unsent: 1,
  });
});

test.each([4 * MINUTE, -4 * MINUTE, 365 * DAY])(
  "a clock that is off by %d ms is corrected, also after a restart offline",
  async (error) => {
    const { backend, ben } = await openScene();
    ben.ports.clock.advance(error);
    await ben.syncNow();
    ben.ports.network.setOnline(false);

    const restarted = await closing(ben.restart());
    expect(restarted.clock.now()).toBe(backend.clock.now());
    expect(restarted.status.getState().readOnly).toBe(false);
  },
);

test("an expired trial refuses edits and holds the queue until it is extended", async () => {
  const { backend, logins, ana, ben, write, notes } = await openScene();
  ana.ports.network.setOnline(false);
  await write(ana, "Written in time");
  backend.clock.advance(15 * DAY);
  ana.ports.network.setOnline(true);
  await ana.syncNow();

  expect(ana.status.getState()).toMatchObject({ readOnly: true, unsent: 1 });
  await expect(write(ana, "Too late")).rejects.toThrow("readOnly");

  await backend.companies.extendTrial(logins[0].company.id, 7);
  await eventually(() => notes(ben)).toEqual(["Written in time"]);
  await ana.until(({ readOnly }) => !readOnly);
});

test("a removed member's device learns that the membership has ended", async () => {
  const { backend, logins, ben } = await openScene();
  await backend
    .client(logins[0].token)
    .call(removeMemberEndpoint, { params: { userId: logins[1].user.id } });

  await eventually(() => ben.status.getState().problem).toBe("membershipEnded");
});
