import { sample } from "@minutewell/dev/testing/sampleWrites";
import { testBackends } from "@minutewell/dev/testing/testBackend";
import { openTestEngine } from "@minutewell/dev/testing/testEngine";
import { update } from "@minutewell/domain/change/change";
import { MINUTE } from "@minutewell/domain/time/duration";
import { takeMessageEndpoint } from "@minutewell/protocol/push/pushEndpoints";
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from "vitest";

import { openReminderScene } from "./testing/reminderScene";

describe.each(testBackends)("notices to a new owner on $name", ({ open }) => {
  let backend;
  beforeAll(async () => {
    backend = await open();
  });
  afterAll(() => backend.close());

  async function openScene() {
    const scene = await openReminderScene(backend);
    return {
      ...scene,
      assign: (fields) => scene.give(fields, backend.clock.now()),
      laterMails(address) {
        backend.clock.advance(5 * MINUTE);
        return scene.mails(address);
      },
    };
  }

  test("one is held until a device connects, and then not mailed", async () => {
    const { assign, register, laterMails, owner } = await openScene();
    await register();
    const phone = await openTestEngine(backend, owner.credentials);
    onTestFinished(phone.close);
    phone.ports.network.setOnline(false);
    await assign();

    const arrival = new Promise<string>(phone.onPush);
    phone.ports.network.setOnline(true);
    const { key, ...notice } = JSON.parse(await arrival);
    expect(notice).toEqual({ kind: "assigned", count: 1 });
    await owner.api.call(takeMessageEndpoint, { body: { key } });
    expect(await laterMails()).toEqual([]);
  });

  test("a reassignment that no device takes goes by mail instead", async () => {
    const { assign, held, laterMails, ana, owner } = await openScene();
    const ids = [
      await assign({ ownerId: ana.personId }),
      await assign({ ownerId: ana.personId }),
    ];
    await ana.write(
      ...ids.map((id) => update("actionItem", id, { ownerId: owner.personId })),
    );
    expect(await held()).toMatchObject([{ kind: "assigned", count: 2 }]);

    expect(await laterMails()).toMatchObject([
      {
        subject: "Ana gave you 2 action items",
        replyTo: { address: ana.email },
      },
    ]);
    expect(await held()).toEqual([]);
    expect(await laterMails(ana.email)).toEqual([]);
  });

  test("an assignment that was undone is not mailed", async () => {
    const { assign, laterMails, ana } = await openScene();
    await ana.write(
      update("actionItem", await assign(), { ownerId: ana.personId }),
    );
    expect(await laterMails()).toEqual([]);
  });

  test("an upload, and an edit that keeps the owner, tell nobody", async () => {
    const { give, held, laterMails, ana } = await openScene();
    await ana.write(
      update("actionItem", await give(), { title: "Call again" }),
    );
    expect(await held()).toEqual([]);
    expect(await laterMails()).toEqual([]);
  });

  test("the switch that was set last decides for mail", async () => {
    const { assign, register, laterMails, owner } = await openScene();
    const { database } = backend.ports;
    const { token } = await backend.sessions.open(
      database,
      await database.users.find(owner.userId),
    );
    await register();
    backend.clock.advance(MINUTE);
    await register({ token: "tablet", enabled: false }, backend.client(token));
    backend.clock.advance(MINUTE);
    await register();
    await assign();
    expect(await laterMails()).toEqual([]);
  });

  test("a guest with an address is mailed, and needs no account", async () => {
    const { assign, laterMails, ana } = await openScene();
    const guest = sample.guest(ana, { email: "gia@example.com" });
    await ana.write(guest);
    await assign({ ownerId: guest.id });
    expect(await laterMails("gia@example.com")).toMatchObject([
      { text: expect.stringMatching(/Call the vendor.*You need no account/s) },
    ]);
  });
});
