import {
  sample,
  sampleOfEverything,
} from "@minutewell/dev/testing/sampleWrites";
import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { openTestDevice } from "@minutewell/dev/testing/testDevice";
import { openTestEngine } from "@minutewell/dev/testing/testEngine";
import { createTestNetwork } from "@minutewell/dev/testing/testNetwork";
import { update } from "@minutewell/domain/change/change";
import { editNote } from "@minutewell/domain/note/noteCommands";
import { DAY } from "@minutewell/domain/time/duration";
import { strFromU8, strToU8, unzipSync } from "fflate";
import { expect, test, vi } from "vitest";

import { attachmentPath } from "../files/filePaths";
import { closing, openScene, planMeeting } from "../testing/syncScene";
import { backedUpEntities } from "./backupFormat";
import { openBackup } from "./openBackup";
import { restoreBackup } from "./restoreBackup";
import { firstVersion, idOf } from "./testing/firstVersion";
import { writeBackup } from "./writeBackup";
import { sourceOf } from "./zipReader";

async function exportFrom(replica, bytesOfFiles = null) {
  const parts = [];
  const { personId } = replica;
  const left = await writeBackup(
    { replica, personId, now: 1, readFile: async () => bytesOfFiles },
    (part) => parts.push(part),
  );
  return { left, file: new Uint8Array(Buffer.concat(parts)) };
}

async function restore(device, file) {
  const profile = { storeName: "local", personId: device.personId };
  await restoreBackup(device, profile, await openBackup(sourceOf(file)));
}

async function readAll(device) {
  const all = [];
  await device.walk(
    backedUpEntities,
    async (_, some) => void all.push(...some),
  );
  return JSON.parse(JSON.stringify(all).replaceAll(device.personId, "me"));
}

const change = (device, ...writes) =>
  device.edit((editor) => editor.change(writes));

test("records and files reach another device; recordings and untouched events do not", async () => {
  const [phone, tablet] = [await openTestDevice(), await openTestDevice()];
  const all = sampleOfEverything(phone);
  const recording = sample.attachment(all.meeting, phone, { kind: "audio" });
  await change(phone, ...Object.values(all), recording);
  const work = await readAll(phone);
  await phone.mirror((editor) =>
    editor.generate([sample.meeting(phone, { title: "Dentist" })]),
  );

  // A file that is itself a zip, as office documents are.
  const { file, left } = await exportFrom(phone, firstVersion);
  expect(left).toEqual({ recordings: 1, files: 0 });
  const texts = Object.values(unzipSync(file)).map((one) => strFromU8(one));
  expect(texts.join()).toContain("Planning");
  expect(texts.join()).not.toContain("Dentist");

  vi.spyOn(tablet.files, "write").mockRejectedValueOnce(new Error("Full"));
  await expect(restore(tablet, file)).rejects.toThrow("Full");
  await restore(tablet, file);
  await restore(tablet, file);
  expect(new Set(await readAll(tablet))).toEqual(new Set(work));
  const stored = await tablet.reader.require("attachment", all.attachment.id);
  const path = attachmentPath("local", stored);
  expect(await tablet.files.list("local")).toEqual([path]);
  expect(await tablet.files.read(path)).toEqual(firstVersion);
});

test("restoring beside other work loses nothing of either", async () => {
  const [phone, tablet] = [await openTestDevice(), await openTestDevice()];
  const [edited, goneHere, goneThere] = [
    await planMeeting(phone),
    await planMeeting(phone),
    await planMeeting(phone),
  ];
  const id = await edited.write(phone, "May");
  await goneHere.write(phone, "Deleted on the tablet");
  await goneThere.write(phone, "Deleted on the phone");
  await restore(tablet, (await exportFrom(phone)).file);

  const own = await planMeeting(tablet);
  await own.write(tablet, "Only on the tablet");
  tablet.clock.advance(DAY);
  for (const [device, body, fields, gone] of [
    [phone, "June", { title: "Earlier", endAt: 2e12 }, goneThere],
    [tablet, "July", { title: "Later" }, goneHere],
  ]) {
    await device.edit((editor) =>
      editNote(editor, { id, revision: null }, { kind: "note", body }),
    );
    await change(device, update("meeting", edited.meetingId, fields));
    await change(device, update("meeting", gone.meetingId, { deleted: true }));
  }
  const { file } = await exportFrom(phone);
  await restore(tablet, file);
  await restore(tablet, file);

  expect(await tablet.reader.get("noteBlock", id)).toMatchObject({
    body: "July",
    replaced: [{ body: "June" }],
  });
  expect(await tablet.reader.get("meeting", edited.meetingId)).toMatchObject({
    title: "Later",
    endAt: 2e12,
  });
  expect(await own.notes(tablet)).toEqual(["Only on the tablet"]);
  expect(await goneHere.notes(tablet)).toEqual(["Deleted on the tablet"]);
  expect(await goneThere.notes(tablet)).toEqual(["Deleted on the phone"]);
});

test("restored records are the user's own, and a server takes them all", async () => {
  const device = await openTestDevice();
  await restore(device, firstVersion);
  const { personId, reader, files } = device;
  expect((await reader.require("person", personId)).name).toBe("Ingrid");
  expect(await reader.list("openItemsOfOwner", { key: personId })).toHaveLength(
    1,
  );
  expect(await files.read(`local/${idOf(11)}.bin`)).toEqual(strToU8("plan"));

  const backend = await closing(openMemoryBackend());
  const [login] = await backend.createTeam(["Ingrid"]);
  const ports = { ...device, network: createTestNetwork(backend.fetch) };
  const phone = await closing(
    openTestEngine(backend, login, { ports, personId }),
  );
  await phone.syncNow();
  const tablet = await closing(openTestEngine(backend, login));
  await tablet.syncNow();
  expect(phone.status.getState().refused).toBe(0);
  expect(await readAll(tablet)).toHaveLength(13);
});

test("an account's backup, made after the trial, restores with teammates as guests", async () => {
  const { ana, ben, backend, write, notes } = await openScene();
  await write(ben, "Ben's note");
  await ben.syncNow();
  backend.clock.advance(15 * DAY);
  ana.ports.clock.advance(15 * DAY);
  await ana.syncNow();
  await ana.until(({ readOnly }) => readOnly);

  const device = await openTestDevice();
  await restore(device, (await exportFrom(ana)).file);
  expect(await notes(device)).toEqual(["Ben's note"]);
  expect(await device.reader.get("person", ben.personId)).toMatchObject({
    userId: null,
    creatorId: device.personId,
  });
});
