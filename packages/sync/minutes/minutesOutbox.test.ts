import { openMinutesScene } from "@minutewell/dev/testing/minutesScene";
import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { expect, onTestFinished, test, vi } from "vitest";

import { createApiClient } from "../api/apiClient";
import { createMinutesOutbox } from "./minutesOutbox";

async function openScene() {
  const backend = openMemoryBackend();
  onTestFinished(backend.close);
  const scene = await openMinutesScene(backend);
  const { ports } = scene.device;
  const api = createApiClient({
    ...backend.connection,
    token: scene.ana.token,
    transport: ports.network.transport,
  });
  const onRefused = vi.fn();
  function startOutbox(sync = scene.device) {
    const outbox = createMinutesOutbox(ports, { api, sync }, ports.keyValues);
    const stop = outbox.start(onRefused);
    onTestFinished(stop);
    return { ...outbox, stop };
  }
  return { ...scene, network: ports.network, onRefused, startOutbox };
}

test("minutes asked for offline go out once with their notes, after a restart", async () => {
  const scene = await openScene();
  scene.network.setOnline(false);
  await scene.note("Written on the train");
  await scene.end();
  const before = scene.startOutbox();
  await before.add(scene.id, {});
  before.stop();

  const restarted = await scene.device.restart();
  onTestFinished(() => restarted.close());
  const { waiting } = scene.startOutbox(restarted);
  await expect.poll(waiting.getState).toHaveProperty(scene.id);
  scene.network.setOnline(true);
  await expect.poll(waiting.getState, { timeout: 10_000 }).toEqual({});
  const mails = await scene.newMails();
  expect(mails).toHaveLength(3);
  expect(mails[0].text).toContain("Written on the train");
});

test("a lost reply sends nothing twice", async () => {
  const scene = await openScene();
  await scene.end();
  scene.network.intercept(async ({ url }, send) => {
    const reply = await send();
    if (url.endsWith("/minutes")) throw new TypeError("Lost");
    return reply;
  });
  const outbox = scene.startOutbox();
  await outbox.add(scene.id, {});
  expect(await outbox.flush()).toBe(false);
  expect(await scene.newMails()).toHaveLength(3);

  scene.network.intercept();
  expect(await outbox.flush()).toBe(true);
  expect(await scene.newMails()).toEqual([]);
});

test("a request that is withdrawn or refused is not made again", async () => {
  const scene = await openScene();
  const outbox = scene.startOutbox();
  await outbox.add(scene.id, {});
  await outbox.flush();
  expect(scene.onRefused.mock.calls).toMatchObject([
    [{ code: "meetingNotEnded" }, scene.id],
  ]);

  scene.network.setOnline(false);
  await scene.end();
  await outbox.add(scene.id, {});
  await outbox.remove(scene.id);
  scene.network.setOnline(true);
  await outbox.flush();
  expect(await scene.newMails()).toEqual([]);
});
