import { createMemoryDatabase } from "@minutewell/dev/memory/server/memoryDatabase";
import { createMemoryTables } from "@minutewell/dev/memory/server/memoryTables";
import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { update } from "@minutewell/domain/change/change";
import { invitePeople } from "@minutewell/domain/meeting/invitees";
import { editNote } from "@minutewell/domain/note/noteCommands";
import { correctGuest } from "@minutewell/domain/people/personCommands";
import { editFollowing } from "@minutewell/domain/series/editFollowing";
import { generateOccurrences } from "@minutewell/domain/series/generateOccurrences";
import { repeatEvery } from "@minutewell/domain/series/repeat";
import { repeatMeeting } from "@minutewell/domain/series/repeatMeeting";
import { DAY, HOUR } from "@minutewell/domain/time/duration";
import { endMeeting } from "@minutewell/domain/timer/endMeeting";
import { startMeeting } from "@minutewell/domain/timer/startMeeting";
import { expect, test } from "vitest";

import { openCalendarTeam } from "../testing/calendarScene";
import {
  closing,
  meetingHelpers,
  openScene,
  planMeeting,
} from "../testing/syncScene";

test("after a restore each user is offered their own missing work", async () => {
  const tables = createMemoryTables();
  const database = createMemoryDatabase(tables);
  const scene = await openScene(openMemoryBackend({ database }));
  const { ana, ben, meetingId, write, notes } = scene;
  const id = await write(ana, "In the backup");
  await ana.syncNow();
  const restore = tables.backUp();

  await ana.edit(async (editor) => {
    await editNote(
      editor,
      { id, revision: null },
      { kind: "note", body: "Corrected" },
    );
    await startMeeting(editor, meetingId);
    await endMeeting(editor, meetingId);
  });
  await write(ana, "Ana's");
  await write(ben, "Ben's");
  const later = await planMeeting(ana, [ben.personId]);
  for (const device of [ben, ana, ben]) await device.syncNow();

  for (const { ports } of [ana, ben]) ports.network.setOnline(false);
  await later.write(ana, "Queued meanwhile");
  restore();
  await database.clocks.renewEpochs();
  for (const device of [ana, ben]) {
    device.ports.network.setOnline(true);
    await device.until(({ step }) => step === "offer");
  }

  await ben.answerOffer(false);
  await ben.syncNow();
  expect(await notes(ben)).toEqual(["In the backup"]);
  expect(await ben.reader.get("meeting", later.meetingId)).toBeUndefined();

  const restarted = await closing(ana.restart());
  await restarted.answerOffer(true);
  for (const device of [restarted, ben]) {
    expect(await device.syncNow()).toBe(true);
    expect(await notes(device)).toEqual(["Corrected", "Ana's"]);
    expect(await later.notes(device)).toEqual(["Queued meanwhile"]);
    expect(await device.reader.get("meeting", meetingId)).toMatchObject({
      status: "ended",
    });
    expect(device.status.getState().refused).toBe(0);
  }
});

async function openRestorableTeam() {
  const tables = createMemoryTables();
  const database = createMemoryDatabase(tables);
  const backend = await closing(openMemoryBackend({ database }));
  const team = await openCalendarTeam(backend);
  const { ana } = team;

  /** Gives a function that takes the server back to now, and has Ana upload her work. */
  function backUp() {
    const restore = tables.backUp();
    return async () => {
      await team.syncAll();
      restore();
      await database.clocks.renewEpochs();
      await ana.syncNow();
      await ana.until(({ step }) => step === "offer");
      await ana.answerOffer(true);
      await ana.syncNow();
    };
  }
  const onServer = backend.records.reader(ana.login.company.id);
  return { ...team, backend, backUp, onServer };
}

test("a calendar meeting that the server has lost goes back under its id", async () => {
  const { ana, ben, cleo, tuesdays, syncAll, backUp, onServer } =
    await openRestorableTeam();
  const restore = backUp();
  await ana.cloud(tuesdays(ana, ben));
  await syncAll();
  const { id, seriesId } = await ana.find("02-09");
  await ana.edit((editor) => invitePeople(editor, id, [{ email: cleo.email }]));

  await restore();
  expect(await onServer.get("meeting", id)).toMatchObject({ seriesId });
});

test("it goes back also where a guest's address has been corrected", async () => {
  const { ana, tuesdays, backUp, onServer } = await openRestorableTeam();
  const restore = backUp();
  const key = "gai@example.com";
  await ana.phone(tuesdays(ana, { name: "Gia", email: key }));
  await meetingHelpers((await ana.find("02-09")).id).write(ana, "Launch May");
  const [{ id }] = await ana.reader.list("peopleWithEmail", { key });
  await ana.edit((editor) =>
    correctGuest(editor, id, { name: "Gia", email: "gia@example.com" }),
  );

  await restore();
  const meeting = await ana.find("02-09");
  expect(
    await onServer.list("notesOfMeeting", { key: meeting.id }),
  ).toHaveLength(1);
  expect(await ana.readRefusals(1)).toEqual([]);
});

test("a lost day of a teammate's series goes back with the user's notes", async () => {
  const { ana, ben, backend, syncAll, backUp, onServer } =
    await openRestorableTeam();
  const { meetingId } = await planMeeting(ben, [ana.personId]);
  const seriesId = await ben.edit((editor) =>
    repeatMeeting(editor, meetingId, repeatEvery("weekly"), "UTC"),
  );
  await syncAll();
  const restore = backUp();
  for (const { clock } of [backend, ana.ports]) clock.advance(6 * DAY);
  await ana.edit((editor) => generateOccurrences(editor, seriesId));
  const { id: key } = await ana.find("03-15");
  await meetingHelpers(key).write(ana, "Launch May");

  await restore();
  expect(await onServer.list("notesOfMeeting", { key })).toHaveLength(1);
});

test("a lost day goes back with its own time and title, not its series'", async () => {
  const { ana, backend, syncAll, backUp, onServer } =
    await openRestorableTeam();
  const { meetingId } = await planMeeting(ana);
  const seriesId = await ana.edit((editor) =>
    repeatMeeting(editor, meetingId, repeatEvery("weekly"), "UTC"),
  );
  async function postpone(editor, id, title) {
    const { startAt, endAt } = await editor.require("meeting", id);
    const fields = { title, startAt: startAt + HOUR, endAt: endAt + HOUR };
    await editor.change([update("meeting", id, fields)]);
    return fields;
  }
  await ana.edit((editor) =>
    editFollowing(editor, meetingId, () => postpone(editor, meetingId, "Sync")),
  );
  await syncAll();
  const restore = backUp();
  for (const { clock } of [backend, ana.ports]) clock.advance(6 * DAY);
  await ana.edit((editor) => generateOccurrences(editor, seriesId));
  const { id } = await ana.find("03-15");
  const own = await ana.edit((editor) => postpone(editor, id, "Review"));

  await restore();
  expect(await onServer.get("meeting", id)).toMatchObject(own);
});
