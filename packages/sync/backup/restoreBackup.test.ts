import {
  sample,
  sampleOfEverything,
} from "@minutewell/dev/testing/sampleWrites";
import { openTestDevice } from "@minutewell/dev/testing/testDevice";
import { driveMeetings } from "@minutewell/domain/calendar/testing/driveCalendar";
import { update } from "@minutewell/domain/change/change";
import { editNote } from "@minutewell/domain/note/noteCommands";
import { editFollowing } from "@minutewell/domain/series/editFollowing";
import { repeatEvery } from "@minutewell/domain/series/repeat";
import { DAY } from "@minutewell/domain/time/duration";
import { endMeeting } from "@minutewell/domain/timer/endMeeting";
import { startMeeting } from "@minutewell/domain/timer/startMeeting";
import { strFromU8, unzipSync } from "fflate";
import { expect, test, vi } from "vitest";

import { attachmentPath } from "../files/filePaths";
import { openScene, planMeeting } from "../testing/syncScene";
import {
  change,
  exportFrom,
  readAll,
  repeatWeekly,
  restore,
} from "./testing/backupScene";
import { firstVersion } from "./testing/firstVersion";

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
