import {
  sample,
  sampleOfEverything,
} from "@minutewell/dev/testing/sampleWrites";
import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { openTestDevice } from "@minutewell/dev/testing/testDevice";
import { openTestEngine } from "@minutewell/dev/testing/testEngine";
import { createTestNetwork } from "@minutewell/dev/testing/testNetwork";
import { driveMeetings } from "@minutewell/domain/calendar/testing/driveCalendar";
import { update } from "@minutewell/domain/change/change";
import { editNote } from "@minutewell/domain/note/noteCommands";
import { readNotes } from "@minutewell/domain/note/readNotes";
import { editFollowing } from "@minutewell/domain/series/editFollowing";
import { repeatEvery } from "@minutewell/domain/series/repeat";
import { repeatMeeting } from "@minutewell/domain/series/repeatMeeting";
import { DAY } from "@minutewell/domain/time/duration";
import { endMeeting } from "@minutewell/domain/timer/endMeeting";
import { startMeeting } from "@minutewell/domain/timer/startMeeting";
import { readTimerPosition } from "@minutewell/domain/timer/timerPosition";
import { strFromU8, strToU8, unzipSync } from "fflate";
import { expect, test, vi } from "vitest";

import { attachmentPath } from "../files/filePaths";
import { openCalendarTeam } from "../testing/calendarScene";
import {
  closing,
  meetingHelpers,
  openScene,
  planMeeting,
} from "../testing/syncScene";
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

/** Uploads the device's records, to a new company unless given one, and reads them on a second device. */
async function signUp(device, { backend = openMemoryBackend(), logins } = {}) {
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

const repeatWeekly = (device, meetingId) =>
  device.edit(async (editor) => {
    await editor.change([sample.topic({ id: meetingId })]);
    return repeatMeeting(editor, meetingId, repeatEvery("weekly"), "UTC");
  });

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

  const { tablet } = await signUp(device);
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

test("a series restored on another device reaches an account, with its running timer", async () => {
  const [old, device] = [await openTestDevice(), await openTestDevice()];
  await repeatWeekly(old, (await planMeeting(old)).meetingId);
  const { id } = await driveMeetings(old).find("02-15");
  await old.edit((editor) => startMeeting(editor, id));
  await restore(device, (await exportFrom(old)).file);

  const { phone, tablet } = await signUp(device);
  for (const synced of [phone, tablet]) {
    const { rows, find } = driveMeetings(synced);
    expect(await rows()).toEqual(await driveMeetings(old).rows());
    const position = await readTimerPosition(
      synced.reader,
      await find("02-15"),
    );
    expect(position.topic.title).toBe("Budget");
  }
});

test("an account's backup reaches another company whole, as the user's own", async () => {
  const backend = await closing(openMemoryBackend());
  const { ana, ben, tuesdays, syncAll } = await openCalendarTeam(backend);
  await ben.cloud(
    tuesdays(ana, ben, { name: "Priya", email: "p@example.com" }),
  );
  await syncAll();
  await meetingHelpers((await ben.find("02-09")).id).write(ben, "Ben's note");
  await syncAll();
  const device = await openTestDevice();
  await restore(device, (await exportFrom(ana)).file);

  const { tablet } = await signUp(device);
  const { rows, find, people } = driveMeetings(tablet);
  expect(await rows()).toEqual(await ana.rows());
  expect(await people("02-09")).toEqual(["Ben", "Ingrid", "Priya"]);
  expect(
    await readNotes(tablet.reader, (await find("02-09")).id),
  ).toMatchObject([{ body: "Ben's note", authorName: "Ingrid" }]);
});

test("an account's backup doubles nothing in that same account", async () => {
  const scene = await openScene();
  const { ana, ben } = scene;
  const { meetingId } = await planMeeting(ben, [ana.personId]);
  await repeatWeekly(ben, meetingId);
  await repeatWeekly(ana, scene.meetingId);
  for (const member of [ben, ana]) await member.syncNow();
  const device = await openTestDevice();
  await restore(device, (await exportFrom(ana)).file);

  const { phone, tablet } = await signUp(device, scene);
  for (const synced of [phone, tablet]) {
    expect(await driveMeetings(synced).rows()).toHaveLength(10);
  }
});

test("a later backup brings a series' new days, and the way that its items went", async () => {
  const [phone, tablet] = [await openTestDevice(), await openTestDevice()];
  const { meetingId } = await planMeeting(phone);
  await repeatWeekly(phone, meetingId);
  const item = sample.item({ id: meetingId }, phone);
  await change(phone, item);
  await restore(tablet, (await exportFrom(phone)).file);

  const { id } = await driveMeetings(phone).find("02-15");
  for (const held of [meetingId, id]) {
    await phone.edit((editor) => startMeeting(editor, held));
    await phone.edit((editor) => endMeeting(editor, held));
  }
  const third = await driveMeetings(phone).find("02-22");
  await phone.edit((editor) =>
    editFollowing(editor, third.id, async () => {}, repeatEvery("fortnightly")),
  );
  await restore(tablet, (await exportFrom(phone)).file);

  expect(await driveMeetings(tablet).rows()).toEqual([
    "02-22T09:00 Planning",
    "03-08T09:00 Planning",
  ]);
  expect(await tablet.reader.get("actionItem", item.id)).toMatchObject({
    meetingId: third.id,
    meetingIds: [meetingId, id, third.id],
  });
});
