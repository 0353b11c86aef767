import { createMemoryCredentials } from "@minutewell/dev/memory/memoryCredentials";
import { createMemoryNotifier } from "@minutewell/dev/memory/memoryNotifier";
import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { createSyncPorts } from "@minutewell/dev/testing/testEngine";
import { removeMemberEndpoint } from "@minutewell/protocol/account/departureEndpoints";
import { pullEndpoint } from "@minutewell/protocol/sync/syncEndpoints";
import { closing, planMeeting } from "@minutewell/sync/testing/syncScene";
import { QueryClient } from "@tanstack/react-query";
import { expect, test, vi } from "vitest";

import { createSessionController } from "./sessionController";

async function openSession() {
  const backend = await closing(openMemoryBackend());
  const team = await backend.createTeam(["Ana Ruiz", "Ben Okafor"]);
  const { serverUrl } = backend.connection;
  const [ana, ben] = team.map((member) => ({ ...member, serverUrl }));
  const ports = {
    ...createSyncPorts(backend),
    credentials: createMemoryCredentials(),
    notifier: createMemoryNotifier(),
  };
  const dialogs = {
    localName: "Me",
    confirmUpload: vi.fn(async () => true),
    confirmSwitch: vi.fn(async () => true),
    tellMembershipEnded: vi.fn(),
  };
  const session = await closing(
    createSessionController(ports, new QueryClient(), dialogs),
  );
  await session.launch();
  const current = () => session.workspace.getState();
  return {
    backend,
    ana,
    ben,
    ports,
    dialogs,
    session,
    current,
    sync: () => current().account.sync.syncNow(),
    plan: () => planMeeting(current().replica),
    meetings: (reader = current().replica.reader) =>
      reader.list("meetingsWithStatus", { key: "scheduled" }),
  };
}

const ALL = { above: "", below: "\u007f" };

test.each(["signOut", "deleteLocalData"])(
  "%s leaves no token, key, record, queue, draft or reminder, and the server as it was",
  async (action) => {
    const { backend, ana, ports, session, current, sync, plan, meetings } =
      await openSession();
    await session.signIn(ana);
    await sync();
    await plan();
    await sync();
    ports.network.intercept(async (request, send) =>
      request.url.includes("/sync") ? Response.error() : send(),
    );
    await plan();
    const { notifier } = ports;
    await notifier.show({ key: "today" });
    await notifier.scheduler.schedule({ key: "tomorrow" }, Infinity);
    const { storeName, keyValues, replica } = current();
    await keyValues.setItem("draft", "Vendor wants 12");
    await session[action]();

    expect(current()).toBeNull();
    expect([...notifier.shown, ...notifier.scheduled]).toEqual([]);
    expect(await meetings(backend.records.reader(ana.company.id))).toHaveLength(
      1,
    );
    await expect(planMeeting(replica)).rejects.toThrow("closed");
    expect(await ports.credentials.read()).toBeNull();
    expect(await ports.keyValues.getAllKeys()).toEqual([]);
    expect(await (await ports.recordStores.open(storeName)).scan(ALL)).toEqual(
      [],
    );
    await expect
      .poll(() =>
        backend
          .client(ana.token)
          .call(pullEndpoint, { query: {} })
          .catch(({ code }) => code),
      )
      .toBe("signedOut");
  },
);

test("local meetings that are kept separate are there again after signing out", async () => {
  const { ana, dialogs, session, current, sync, plan, meetings } =
    await openSession();
  await session.startWithoutAccount();
  await plan();
  dialogs.confirmUpload.mockResolvedValue(false);
  await session.signIn(ana);
  await sync();
  expect(await meetings()).toEqual([]);

  await session.signOut();
  expect(current()).toBeNull();
  await session.startWithoutAccount();
  expect(await meetings()).toHaveLength(1);
});

test("signing out before the upload is whole gives the local user everything back", async () => {
  const {
    backend,
    ana,
    ports,
    dialogs,
    session,
    current,
    sync,
    plan,
    meetings,
  } = await openSession();
  await session.startWithoutAccount();
  await plan();
  ports.network.setOnline(false);
  await session.signIn(ana, { created: true });
  await plan();
  await session.signOut();
  expect(dialogs.confirmUpload).not.toHaveBeenCalled();
  expect(current().account).toBeNull();
  expect(await meetings()).toHaveLength(2);

  ports.network.setOnline(true);
  await session.signIn(ana);
  await sync();
  expect(await meetings(backend.records.reader(ana.company.id))).toHaveLength(
    2,
  );
});

test("another account gets neither the records nor the queue of the last", async () => {
  const {
    backend,
    ana,
    ben,
    ports,
    dialogs,
    session,
    current,
    sync,
    plan,
    meetings,
  } = await openSession();
  await session.signIn(ana);
  await sync();
  ports.network.setOnline(false);
  await plan();

  dialogs.confirmSwitch.mockResolvedValueOnce(false);
  await session.signIn(ben);
  expect(current().account.userId).toBe(ana.user.id);
  expect(await meetings()).toHaveLength(1);

  await session.signIn(ben);
  ports.network.setOnline(true);
  await sync();
  expect(await meetings()).toEqual([]);
  expect(await meetings(backend.records.reader(ana.company.id))).toEqual([]);
  expect(await ports.keyValues.getAllKeys()).toEqual(["profiles"]);
});

test("a removed member's device wipes itself", async () => {
  const { backend, ana, ben, ports, dialogs, session, current, sync } =
    await openSession();
  await session.signIn(ben);
  await sync();
  const told = new Promise((resolve) =>
    dialogs.tellMembershipEnded.mockImplementation(resolve),
  );
  await backend
    .client(ana.token)
    .call(removeMemberEndpoint, { params: { userId: ben.user.id } });
  await told;

  expect(current()).toBeNull();
  expect(await ports.credentials.read()).toBeNull();
  expect(await ports.keyValues.getAllKeys()).toEqual([]);
});
