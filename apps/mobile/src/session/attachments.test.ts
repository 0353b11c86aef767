import { createMemoryAudio } from "@minutewell/dev/memory/memoryAudio";
import { createMemoryCredentials } from "@minutewell/dev/memory/memoryCredentials";
import { createMemoryFiles } from "@minutewell/dev/memory/memoryFiles";
import { createMemoryNotifier } from "@minutewell/dev/memory/memoryNotifier";
import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { createSyncPorts } from "@minutewell/dev/testing/testEngine";
import {
  deleteAttachment,
  readAttachments,
} from "@minutewell/domain/attachment/attachmentCommands";
import { update } from "@minutewell/domain/change/change";
import { closing, planMeeting } from "@minutewell/sync/testing/syncScene";
import { QueryClient } from "@tanstack/react-query";
import { expect, test, vi } from "vitest";

import { createSessionController } from "./sessionController";
import { countUnsent } from "./WorkspaceContext";

async function openDevice(backend) {
  const syncPorts = createSyncPorts(backend);
  const files = createMemoryFiles(syncPorts.network.transport.env.fetch);
  const ports = {
    ...syncPorts,
    audio: createMemoryAudio(files),
    credentials: createMemoryCredentials(),
    files,
    notifier: createMemoryNotifier(),
  };
  const session = await closing(
    createSessionController(ports, new QueryClient(), {
      localName: "Me",
      nameRecording: (number) => `Recording ${number}`,
      tellRecordingSaved: vi.fn(),
      tellRecordingFailed: expect.unreachable,
    }),
  );
  await session.launch();
  const current = () => session.workspace.getState();
  const sync = () => current().account.sync.syncNow();
  const list = (meetingId) =>
    readAttachments(current().replica.reader, meetingId);
  return {
    ...session,
    network: ports.network,
    current,
    sync,
    list,
    stored: (folder = current().storeName) => files.list(folder),
    async signIn(member, options?) {
      const { serverUrl } = backend.connection;
      await session.signIn({ ...member, serverUrl }, options);
      await sync();
    },
    async attach(meetingId, ...bytes) {
      await files.write("picked", Uint8Array.from(bytes));
      const file = {
        kind: "file",
        fileName: "Plan.txt",
        mimeType: "text/plain",
      };
      await current().files.attach(
        { ...file, meetingId, sizeBytes: bytes.length },
        "picked",
      );
    },
    /** Each attachment's bytes, or null where this device cannot get them. */
    async open(meetingId) {
      const opening = (await list(meetingId)).map(async (attachment) => {
        const path = await current().files.locate(attachment);
        return path && [...(await files.read(path))];
      });
      return Promise.all(opening);
    },
  };
}

async function openMeeting() {
  const backend = await closing(openMemoryBackend());
  const [ana, ben] = await backend.createTeam(["Ana Ruiz", "Ben Okafor"]);
  const [phone, tablet] = [
    await openDevice(backend),
    await openDevice(backend),
  ];
  await phone.signIn(ana);
  const meeting = await planMeeting(phone.current().replica, [
    ben.user.personId,
  ]);
  await phone.sync();
  await tablet.signIn(ben);
  return { backend, ana, ben, phone, tablet, ...meeting };
}

test("a failing upload holds up nothing, and goes out after a restart", async () => {
  const { phone, tablet, meetingId, write, notes } = await openMeeting();
  phone.network.intercept(async (request, send) =>
    (await request.clone().text()) === "\u0001"
      ? new Response(null, { status: 502 })
      : send(),
  );
  await phone.attach(meetingId, 1);
  await phone.attach(meetingId, 2);
  await write(phone.current().replica, "Still arrives");
  await expect.poll(() => tablet.open(meetingId)).toEqual([null, [2]]);
  await expect
    .poll(() => notes(tablet.current().replica))
    .toEqual(["Still arrives"]);
  await expect.poll(() => countUnsent(phone.current())).toBe(1);

  await phone.close();
  phone.network.intercept();
  await phone.launch();
  await expect.poll(() => tablet.open(meetingId)).toEqual([[1], [2]]);
});

test("a captive portal's page is taken neither for an upload nor for a download", async () => {
  const { phone, tablet, meetingId } = await openMeeting();
  const portal = async (request, send) =>
    request.url.includes("/attachments") ? new Response("Welcome") : send();
  phone.network.intercept(portal);
  await phone.attach(meetingId, 1);
  await phone.sync();
  await phone.current().files.sendWaiting();
  expect(countUnsent(phone.current())).toBe(1);

  phone.network.intercept();
  await phone.current().files.sendWaiting();
  await tablet.sync();
  tablet.network.intercept(portal);
  await expect(tablet.open(meetingId)).rejects.toThrow("unreachable");
  expect(await tablet.stored()).toEqual([]);
});

test("bytes leave every device with their attachment or their meeting", async () => {
  const { phone, tablet, meetingId } = await openMeeting();
  await phone.attach(meetingId, 1);
  await phone.attach(meetingId, 2);
  await expect.poll(() => tablet.open(meetingId)).toEqual([[1], [2]]);
  const counts = async () => [
    (await phone.stored()).length,
    (await tablet.stored()).length,
  ];

  const [{ id }] = await tablet.list(meetingId);
  await tablet.current().replica.edit((editor) => deleteAttachment(editor, id));
  await expect.poll(counts).toEqual([1, 1]);

  await tablet.current().files.recorder.start(meetingId);
  await phone
    .current()
    .replica.edit((editor) =>
      editor.change([update("meeting", meetingId, { deleted: true })]),
    );
  await expect
    .poll(tablet.current().files.recorder.running.getState)
    .toBeNull();
  await expect.poll(counts).toEqual([0, 0]);
});

test("signing out mid-recording keeps only the recording, and only for that user", async () => {
  const { ana, ben, phone, meetingId } = await openMeeting();
  phone.network.setOnline(false);
  await phone.attach(meetingId, 1);
  const { storeName, files } = phone.current();
  await files.recorder.start(meetingId);
  await phone.signOut();
  expect(await phone.stored(storeName)).toEqual([]);

  phone.network.setOnline(true);
  await phone.signIn(ben);
  expect(await phone.stored()).toEqual([]);
  await phone.signOut();

  await phone.signIn(ana);
  await expect.poll(() => phone.open(meetingId)).toEqual([[1, 2, 3]]);
  const returnedTo = phone.current().storeName;
  await phone.deleteLocalData();
  expect(await phone.stored(returnedTo)).toEqual([]);
  expect(await phone.stored(`kept-${ana.user.id}`)).toEqual([]);
});

test("a local user's files go up into a new account, and their recordings stay", async () => {
  const { backend, ana, phone } = await openMeeting();
  const local = await openDevice(backend);
  await local.startWithoutAccount();
  const { meetingId } = await planMeeting(local.current().replica);
  await local.attach(meetingId, 7);
  await local.current().files.recorder.start(meetingId);
  await local.current().files.recorder.stop();

  await local.signIn(ana, { created: true });
  await expect.poll(() => phone.open(meetingId)).toEqual([[7], null]);
  expect(await local.open(meetingId)).toEqual([[7], [1, 2, 3]]);
});
