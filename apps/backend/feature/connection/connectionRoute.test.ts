import { sample } from "@minutewell/dev/testing/sampleWrites";
import { testBackends } from "@minutewell/dev/testing/testBackend";
import { createSyncTeam } from "@minutewell/dev/testing/testSyncClient";
import { DAY, HOUR } from "@minutewell/domain/time/duration";
import { connectEndpoint } from "@minutewell/protocol/connection/connectionEndpoints";
import { describe, expect, test } from "vitest";

import { setUpConnections } from "./testing/connectionScene";

const openScene = await setUpConnections();

describe.each([
  ["googleTasks", "Google Tasks"],
  ["msTodo", "Microsoft To Do"],
])("%s", (service, name) => {
  test("a consent serves once, for the user and service that asked, and only with its scope", async () => {
    const { ana, ben, consent, state } = await openScene(service);
    const outcome = (user, grant) =>
      user.api.call(connectEndpoint, grant).catch(({ code }) => code);
    expect(await outcome(ben, await consent())).toBe("attemptExpired");
    const { body } = await consent();
    const calendar = service === "msTodo" ? "m365" : "google";
    expect(await outcome(ana, { body: { ...body, service: calendar } })).toBe(
      "attemptExpired",
    );
    const unticked = await consent(ana, { scope: "openid offline_access" });
    expect(await outcome(ana, unticked)).toBe("accessNotGranted");
    expect(await state()).toBe("disconnected");

    const grant = await consent();
    await outcome(ana, grant);
    expect(await outcome(ana, grant)).toBe("attemptExpired");
    expect([await state(), await state(ben)]).toEqual([
      "connected",
      "disconnected",
    ]);
  });

  test("outlives its tokens, which are neither stored nor logged in the clear", async () => {
    const { ana, backend, provider, log, connect, poll, syncNow } =
      await openScene(service);
    await connect();
    provider.intercept(async (c) => c.json({}, 500));
    for (let hours = 0; hours < 3; hours++) {
      backend.clock.advance(HOUR);
      await poll();
    }
    provider.intercept();
    backend.clock.advance(HOUR);
    await syncNow();
    const stored = await backend.ports.database.connections.listOf([ana.id]);
    expect(log).toHaveLength(3);
    expect(JSON.stringify([stored, log])).not.toMatch(/refresh-|access-/);
  });

  test("revoked access asks once to be reconnected; a refused client secret does not", async () => {
    const { ana, backend, provider, connect, poll, state, held } =
      await openScene(service);
    await connect();
    provider.revoke(ana.email);
    provider.service.once("beforeResponse", (response) => {
      response.body = { error: "invalid_client" };
    });
    await poll();
    expect(await state()).toBe("connected");

    await poll();
    await poll();
    expect(await state()).toBe("needsReconnecting");
    expect(await held("taskLink")).toMatchObject([{ connected: false }]);
    expect(backend.mailer.sent).toMatchObject([
      { to: ana.email, subject: `Reconnect ${name} to Minutewell` },
    ]);

    await connect();
    expect(await state()).toBe("connected");
    expect(await held("taskLink")).toMatchObject([{ connected: true }]);
  });
});

test("an ended trial stops syncing and connecting, but not disconnecting", async () => {
  const { backend, connect, disconnect, syncNow, state } =
    await openScene("google");
  await connect();
  backend.clock.advance(15 * DAY);
  await expect(syncNow()).rejects.toThrow("trialExpired");
  await disconnect();
  await expect(connect()).rejects.toThrow("trialExpired");
  expect(await state()).toBe("disconnected");
});

test.each(testBackends)(
  "$name: a connection follows its user to another company, and goes with their account",
  async ({ open }) => {
    const { ana, backend, provider, connect, syncNow, held } = await openScene(
      "msTodo",
      open,
    );
    const [alone] = await createSyncTeam(backend, ["Cleo"]);
    const meeting = sample.meeting(alone);
    const item = sample.item(meeting, alone);
    await alone.write(meeting, item);
    await connect(alone);

    const cleo = await alone.join(ana);
    const [, { tasks }] = provider.mailboxOf(cleo.email).lists;
    tasks[0].done = true;
    await syncNow(cleo);
    expect(tasks).toHaveLength(1);
    expect((await cleo.get("actionItem", item.id)).status).toBe("done");
    expect(await held("taskLink", cleo)).toMatchObject([{ connected: true }]);
    expect(await held("taskLink", ana)).toEqual([]);

    await cleo.deleteAccount();
    await backend.runJobs();
    expect(await backend.ports.database.connections.listLiveIds()).toEqual([]);
  },
);
