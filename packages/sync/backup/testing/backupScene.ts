import { sample } from "@minutewell/dev/testing/sampleWrites";
import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { openTestEngine } from "@minutewell/dev/testing/testEngine";
import { createTestNetwork } from "@minutewell/dev/testing/testNetwork";
import { repeatEvery } from "@minutewell/domain/series/repeat";
import { repeatMeeting } from "@minutewell/domain/series/repeatMeeting";
import { expect } from "vitest";

import { closing } from "../../testing/syncScene";
import { backedUpEntities } from "../backupFormat";
import { openBackup } from "../openBackup";
import { restoreBackup } from "../restoreBackup";
import { writeBackup } from "../writeBackup";
import { sourceOf } from "../zipReader";

export async function exportFrom(replica, bytesOfFiles = null) {
  const parts = [];
  const { personId } = replica;
  const left = await writeBackup(
    { replica, personId, now: 1, readFile: async () => bytesOfFiles },
    (part) => parts.push(part),
  );
  return { left, file: new Uint8Array(Buffer.concat(parts)) };
}

export async function restore(device, file) {
  const profile = { storeName: "local", personId: device.personId };
  await restoreBackup(device, profile, await openBackup(sourceOf(file)));
}

export async function readAll(device) {
  const all = [];
  await device.walk(
    backedUpEntities,
    async (_, some) => void all.push(...some),
  );
  return JSON.parse(JSON.stringify(all).replaceAll(device.personId, "me"));
}

export const change = (device, ...writes) =>
  device.edit((editor) => editor.change(writes));

/** Uploads the device's records, to a new company unless given one, and reads them on a second device. */
export async function signUp(
  device,
  { backend = openMemoryBackend(), logins } = {},
) {
  if (!logins) await closing(backend);
  const [login] = logins ?? (await backend.createTeam(["Ingrid"]));
  const ports = { ...device, network: createTestNetwork(backend.fetch) };
  const phone = await closing(
    openTestEngine(backend, login, { ports, personId: device.personId }),
  );
  await phone.syncNow();
  const tablet = await closing(openTestEngine(backend, login));
  await tablet.syncNow();
  expect(await phone.readRefusals(3)).toEqual([]);
  return { phone, tablet };
}

export const repeatWeekly = (device, meetingId) =>
  device.edit(async (editor) => {
    await editor.change([sample.topic({ id: meetingId })]);
    return repeatMeeting(editor, meetingId, repeatEvery("weekly"), "UTC");
  });
