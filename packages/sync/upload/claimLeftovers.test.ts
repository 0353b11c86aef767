import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { actingOn, openTestDevice } from "@minutewell/dev/testing/testDevice";
import { openTestEngine } from "@minutewell/dev/testing/testEngine";
import { createTestNetwork } from "@minutewell/dev/testing/testNetwork";
import { driveMeetings } from "@minutewell/domain/calendar/testing/driveCalendar";
import { update } from "@minutewell/domain/change/change";
import { editNote } from "@minutewell/domain/note/noteCommands";
import { editFollowing } from "@minutewell/domain/series/editFollowing";
import { generateOccurrences } from "@minutewell/domain/series/generateOccurrences";
import { DAY } from "@minutewell/domain/time/duration";
import { startMeeting } from "@minutewell/domain/timer/startMeeting";
import { expect, test } from "vitest";

import {
  exportFrom,
  repeatWeekly,
  restore,
  signUp,
} from "../backup/testing/backupScene";
import { closing, meetingHelpers, planMeeting } from "../testing/syncScene";

/** An empty account, and two local users who have restored one backup of a weekly series. */
async function restoreTwice() {
  const backend = await closing(openMemoryBackend());
  const account = { backend, logins: await backend.createTeam(["Ingrid"]) };
  const old = await openTestDevice();
  const seriesId = await repeatWeekly(old, (await planMeeting(old)).meetingId);
  const { id } = await driveMeetings(old).find("02-22");
  await meetingHelpers(id).write(old, "Prepared");
  const { file } = await exportFrom(old);
  const [first, second] = [await openTestDevice(), await openTestDevice()];
  for (const device of [first, second]) await restore(device, file);
  return { account, seriesId, first, second };
}

async function notesOn(device, day) {
  const { id } = await driveMeetings(device).find(day);
  return meetingHelpers(id).notes(device);
}

test("days that the account and a restored device have both generated are there once", async () => {
  const { account, seriesId, first, second } = await restoreTwice();
  const { phone } = await signUp(first, account);
  for (const { clock } of [account.backend, first, second]) {
    clock.advance(6 * DAY);
  }
  const claimed = await driveMeetings(phone).find("02-15");
  await actingOn(phone)(generateOccurrences, claimed.seriesId);
  await phone.syncNow();
  await actingOn(second)(generateOccurrences, seriesId);
  const { id } = await driveMeetings(second).find("03-15");
  await meetingHelpers(id).write(second, "On the second");
  const days = await driveMeetings(second).rows();

  const { tablet } = await signUp(second, account);
  const { rows, agenda } = driveMeetings(tablet);
  expect(await rows()).toEqual(days);
  expect(await agenda("03-15")).toEqual(["Budget"]);
  expect(await notesOn(tablet, "03-15")).toEqual(["On the second"]);
});

test("days that one of the devices has moved stay the same meetings", async () => {
  const { account, first, second } = await restoreTwice();
  await signUp(first, account);
  const { id, startAt, endAt } = await driveMeetings(second).find("02-15");
  const times = { startAt: startAt + DAY, endAt: endAt + DAY };
  await second.edit((editor) =>
    editFollowing(editor, id, () =>
      editor.change([update("meeting", id, times)]),
    ),
  );
  const days = await driveMeetings(second).rows();

  const { tablet } = await signUp(second, account);
  expect(await driveMeetings(tablet).rows()).toEqual(days);
  expect(await notesOn(tablet, "02-23")).toEqual(["Prepared"]);
});

test("what is done during the upload follows its meeting to the new id", async () => {
  const { account, first } = await restoreTwice();
  const { backend, logins } = account;
  const network = createTestNetwork(backend.fetch);
  network.setOnline(false);
  const phone = await closing(
    openTestEngine(backend, logins[0], {
      ports: { ...first, network },
      personId: first.personId,
    }),
  );
  const { id } = await driveMeetings(phone).find("02-15");
  await actingOn(phone)(startMeeting, id);
  await meetingHelpers(id).write(phone, "Launch");
  const [note] = await phone.reader.list("notesOfMeeting", { key: id });
  await actingOn(phone)(editNote, note, { body: "Launch May" });
  network.setOnline(true);
  await phone.syncNow();
  await phone.until(({ step }) => step === null);

  expect(await phone.readRefusals(3)).toEqual([]);
  const tablet = await closing(openTestEngine(backend, logins[0]));
  await tablet.syncNow();
  for (const device of [phone, tablet]) {
    expect(await notesOn(device, "02-15")).toEqual(["Launch May"]);
    expect((await driveMeetings(device).find("02-15")).status).toBe("live");
  }
});
