import { sample } from "@minutewell/dev/testing/sampleWrites";
import {
  openMemoryBackend,
  openPostgresBackend,
} from "@minutewell/dev/testing/testBackend";
import {
  createSyncPorts,
  openTestEngine,
} from "@minutewell/dev/testing/testEngine";
import { addTopics } from "@minutewell/domain/agenda/agendaCommands";
import { create, update } from "@minutewell/domain/change/change";
import { deleteMeeting } from "@minutewell/domain/meeting/meetingCommands";
import { editNote, removeNote } from "@minutewell/domain/note/noteCommands";
import { entityNames } from "@minutewell/domain/record/entityDefinition";
import { generateOccurrences } from "@minutewell/domain/series/generateOccurrences";
import { repeatEvery } from "@minutewell/domain/series/repeat";
import { repeatMeeting } from "@minutewell/domain/series/repeatMeeting";
import { DAY, MINUTE } from "@minutewell/domain/time/duration";
import { endMeeting } from "@minutewell/domain/timer/endMeeting";
import { startMeeting } from "@minutewell/domain/timer/startMeeting";
import { expect, test } from "vitest";

import { releaseStore } from "../ledger/closedStores";
import { openReplica } from "../replica/replica";
import { sendableFields } from "../replica/sendableFields";
import { walkEntity } from "../store/storeSource";
import { closing, meetingHelpers, planMeeting } from "../testing/syncScene";

async function openLocalUser(backend) {
  const ports = createSyncPorts(backend);
  const personId = ports.ids.next();
  const replica = await openReplica(ports, { storeName: "local", personId });
  await replica.edit((editor) =>
    editor.change([create("person", personId, { name: "Me" })]),
  );
  return { ...replica, ports, personId };
}

/** What the user put into each record other than people. */
async function contentsOf({ ports }) {
  const store = await ports.recordStores.open("local");
  const contents = {};
  for (const entity of entityNames.slice(entityNames.indexOf("series"))) {
    await walkEntity(store, entity, async (records) => {
      for (const record of records) {
        contents[`${entity}/${record.id}`] = Object.fromEntries(
          sendableFields(entity, "create").map((field) => [
            field,
            record[field],
          ]),
        );
      }
    });
  }
  return contents;
}

async function holdWeeklyForAYear(local) {
  const { clock } = local.ports;
  const change = (...writes) => local.edit((editor) => editor.change(writes));
  clock.advance(-365 * DAY);
  const guest = sample.guest(local);
  await change(guest);
  const first = await planMeeting(local, [guest.id]);
  const seriesId = await local.edit(async (editor) => {
    await addTopics(editor, first.meetingId, [
      { title: "Sales", plannedMinutes: 9 },
    ]);
    return repeatMeeting(editor, first.meetingId, repeatEvery("weekly"), "UTC");
  });
  const kpi = sample.kpi({ id: seriesId });
  await change(kpi);

  for (let week = 0; week < 52; week++) {
    const meeting = (
      await local.reader.list("meetingsOfSeries", { key: seriesId })
    )[week];
    const { write } = meetingHelpers(meeting.id);
    await local.edit((editor) => startMeeting(editor, meeting.id));
    for (let line = 0; line < 20; line++)
      await write(local, `Week ${week}, line ${line}`);
    const typoId = await write(local, "Typo");
    const seen = await local.reader.require("noteBlock", typoId);
    await local.edit((editor) =>
      week % 2
        ? removeNote(editor, seen)
        : editNote(editor, seen, { kind: "decision", body: "Fixed" }),
    );
    const item = sample.item(meeting, local, { seriesId, ownerId: guest.id });
    await change(
      item,
      sample.value(kpi, meeting),
      sample.attachment(meeting, local),
    );
    if (week % 10)
      await change(
        update("actionItem", item.id, { status: "done", doneAt: clock.now() }),
      );
    clock.advance(30 * MINUTE);
    await local.edit((editor) =>
      (week === 20 ? deleteMeeting : endMeeting)(editor, meeting.id),
    );
    clock.advance(7 * DAY - 30 * MINUTE);
    await local.edit((editor) => generateOccurrences(editor, seriesId));
  }
  return first;
}

test("a local user's year, uploaded with a break halfway, is the same on a second device", async () => {
  const backend = await closing(openPostgresBackend());
  const local = await openLocalUser(backend);
  const first = await holdWeeklyForAYear(local);
  await local.close();

  const { network } = local.ports;
  network.intercept(async (request, send) => {
    const response = await send();
    if ((await request.text()).includes("noteBlock")) network.setOnline(false);
    return response;
  });
  const [login] = await backend.createTeam(["Ana Ruiz"]);
  const phone = await closing(openTestEngine(backend, login, local));
  await phone.until(({ problem }) => problem === "offline");
  const { done, total, bringing } = phone.status.getState();
  expect([bringing, done > 100, total > 1_300]).toEqual([true, true, true]);

  await first.write(phone, "Added during the break");
  const expected = await contentsOf(phone);
  network.intercept();
  const resumed = await closing(phone.restart());
  network.setOnline(true);
  expect(await resumed.syncNow()).toBe(true);
  const tablet = await closing(openTestEngine(backend, login));
  await tablet.syncNow();

  expect(await resumed.readRefusals(5)).toEqual([]);
  expect(await contentsOf(tablet)).toEqual(expected);
  expect(await contentsOf(resumed)).toEqual(expected);
  expect(await tablet.reader.get("person", local.personId)).toMatchObject({
    name: "Ana Ruiz",
    userId: login.user.id,
  });
});

test("edits made between two attempts at an upload are not lost to the first", async () => {
  const backend = await closing(openMemoryBackend());
  const local = await openLocalUser(backend);
  const { meetingId } = await planMeeting(local);
  const { ports, personId } = local;
  ports.network.intercept(async (request, send) =>
    (await request.clone().text()).includes("participant")
      ? Response.error()
      : send(),
  );
  const [login] = await backend.createTeam(["Ana Ruiz"]);
  const abandoned = await openTestEngine(backend, login, local);
  expect(await abandoned.syncNow()).toBe(false);
  await abandoned.close();

  await releaseStore(ports, "local");
  const localAgain = await openReplica(ports, { storeName: "local", personId });
  await localAgain.edit((editor) =>
    editor.change([update("meeting", meetingId, { title: "Renamed" })]),
  );
  ports.network.intercept();
  await (await closing(openTestEngine(backend, login, local))).syncNow();

  const onServer = backend.records.reader(login.company.id);
  expect(await onServer.get("meeting", meetingId)).toMatchObject({
    title: "Renamed",
  });
});
