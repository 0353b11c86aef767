import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { openTestDevice } from "@minutewell/dev/testing/testDevice";
import { openTestEngine } from "@minutewell/dev/testing/testEngine";
import { createTestNetwork } from "@minutewell/dev/testing/testNetwork";
import { driveMeetings } from "@minutewell/domain/calendar/testing/driveCalendar";
import { update } from "@minutewell/domain/change/change";
import { readNotes } from "@minutewell/domain/note/readNotes";
import { editFollowing } from "@minutewell/domain/series/editFollowing";
import { generateOccurrences } from "@minutewell/domain/series/generateOccurrences";
import { repeatEvery } from "@minutewell/domain/series/repeat";
import { DAY } from "@minutewell/domain/time/duration";
import { startMeeting } from "@minutewell/domain/timer/startMeeting";
import { readTimerPosition } from "@minutewell/domain/timer/timerPosition";
import { strToU8 } from "fflate";
import { expect, test } from "vitest";

import { openCalendarTeam } from "../testing/calendarScene";
import {
  closing,
  meetingHelpers,
  openScene,
  planMeeting,
} from "../testing/syncScene";
import {
  change,
  exportFrom,
  readAll,
  repeatWeekly,
  restore,
  signUp,
} from "./testing/backupScene";
import { firstVersion, idOf } from "./testing/firstVersion";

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

test("what has to go up once more counts as unsent, so that signing out warns", async () => {
  const backend = await closing(openMemoryBackend());
  const [login] = await backend.createTeam(["Ingrid"]);
  const [old, device] = [await openTestDevice(), await openTestDevice()];
  await repeatWeekly(old, (await planMeeting(old)).meetingId);
  await restore(device, (await exportFrom(old)).file);
  const network = createTestNetwork(backend.fetch);
  let downloads = false;
  network.intercept(async (request, send) =>
    downloads || request.method === "POST" || !request.url.includes("/sync")
      ? send()
      : new Response(null, { status: 503 }),
  );
  const { personId } = device;
  const phone = await closing(
    openTestEngine(backend, login, { ports: { ...device, network }, personId }),
  );

  await phone.until(({ step }) => step === "download");
  expect(phone.status.getState().unsent).toBeGreaterThan(0);
  downloads = true;
  await phone.syncNow();
  await phone.until(({ step }) => step === null);
  expect(phone.status.getState().unsent).toBe(0);
});

test("a backup that reaches one account from two devices is there once", async () => {
  const backend = await closing(openMemoryBackend());
  const account = { backend, logins: await backend.createTeam(["Ingrid"]) };
  const old = await openTestDevice();
  await repeatWeekly(old, (await planMeeting(old)).meetingId);
  const { file } = await exportFrom(old);
  const [first, second] = [await openTestDevice(), await openTestDevice()];
  for (const device of [first, second]) await restore(device, file);
  await signUp(first, account);

  const { id } = await driveMeetings(second).find("02-15");
  await change(second, update("meeting", id, { title: "Review" }));
  await meetingHelpers(id).write(second, "On the second");
  const rows = await driveMeetings(second).rows();

  for (const synced of Object.values(await signUp(second, account))) {
    const review = await driveMeetings(synced).find("02-15");
    await synced.syncNow();
    expect(await driveMeetings(synced).rows()).toEqual(rows);
    expect(await meetingHelpers(review.id).notes(synced)).toEqual([
      "On the second",
    ]);
  }
});

/** Ana goes on with Ben's weekly series as a local user, and takes a note on a day that he has not reached. */
async function continueBensSeries() {
  const scene = await openScene();
  const { ana, ben } = scene;
  const { meetingId } = await planMeeting(ben, [ana.personId]);
  const seriesId = await repeatWeekly(ben, meetingId);
  for (const member of [ben, ana]) await member.syncNow();
  const device = await openTestDevice();
  await restore(device, (await exportFrom(ana)).file);
  device.clock.advance(13 * DAY);
  await device.edit((editor) => generateOccurrences(editor, seriesId));
  const { id } = await driveMeetings(device).find("03-22");
  await meetingHelpers(id).write(device, "Taken alone");

  async function signInAfter(repeat = undefined) {
    await ben.edit((editor) =>
      editFollowing(editor, meetingId, async () => {}, repeat),
    );
    await ben.syncNow();
    const { tablet } = await signUp(device, scene);
    const { rows, find } = driveMeetings(tablet);
    const meeting = await find("03-22");
    expect(await meetingHelpers(meeting.id).notes(tablet)).toEqual([
      "Taken alone",
    ]);
    const days = (await rows()).map((row) => row.slice(0, 5));
    return { meeting, march: days.filter((day) => day >= "03") };
  }
  return { ben, seriesId, signInAfter };
}

test("a teammate's series that went on locally joins theirs", async () => {
  const { ben, seriesId, signInAfter } = await continueBensSeries();
  expect(await signInAfter()).toMatchObject({
    meeting: { seriesId, creatorId: ben.personId },
    march: ["03-01", "03-08", "03-15", "03-22"],
  });
});

test("it takes on the schedule that they have given it since", async () => {
  const { signInAfter } = await continueBensSeries();
  const { march } = await signInAfter(repeatEvery("fortnightly"));
  expect(march).toEqual(["03-08", "03-22"]);
});
