import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { actingOn, openTestDevice } from "@minutewell/dev/testing/testDevice";
import { openTestEngine } from "@minutewell/dev/testing/testEngine";
import { createTestNetwork } from "@minutewell/dev/testing/testNetwork";
import { addItem } from "@minutewell/domain/actionItem/itemCommands";
import { setAttendance } from "@minutewell/domain/attendance/attendance";
import {
  invitePeople,
  readInvitees,
  removeInvitee,
} from "@minutewell/domain/meeting/invitees";
import { readMinutes } from "@minutewell/domain/minutes/readMinutes";
import { correctGuest } from "@minutewell/domain/people/personCommands";
import { repeatEvery } from "@minutewell/domain/series/repeat";
import { repeatMeeting } from "@minutewell/domain/series/repeatMeeting";
import { MINUTE } from "@minutewell/domain/time/duration";
import { expect, test } from "vitest";

import { openCalendarTeam } from "../testing/calendarScene";
import { closing, planMeeting } from "../testing/syncScene";

const GIA = "gia@example.com";

/** Ben knows Ana's guest Gia. He is offline when Ana gives her Cleo's address. */
async function openCrossing(email = GIA, takenFrom = "cleo") {
  const team = await openCalendarTeam(await closing(openMemoryBackend()));
  const { ana, ben, syncAll } = team;
  const { meetingId } = await planMeeting(ana, [ben.personId]);
  const [giaId] = await actingOn(ana)(invitePeople, meetingId, [
    { name: "Gia", email },
  ]);
  await syncAll();
  ben.ports.network.setOnline(false);
  await actingOn(ana)(correctGuest, giaId, {
    name: "Gia",
    email: team[takenFrom]?.email ?? "gia@example.org",
  });
  await ana.syncNow();

  async function reconnect() {
    ben.ports.network.setOnline(true);
    await syncAll();
  }
  async function addressesIn(id, { reader } = ben) {
    return (await readInvitees(reader, id)).map(({ person }) => person.email);
  }
  return { ...team, giaId, act: actingOn(ben), reconnect, addressesIn };
}

test.each([GIA, null])(
  "an invitation and an item go to the address that their maker saw: %s",
  async (email) => {
    const { ben, cleo, giaId, act, reconnect, addressesIn } =
      await openCrossing(email);
    const { meetingId, write, notes } = await planMeeting(ben, [giaId]);
    await write(ben, "Between us");
    await act(setAttendance, meetingId, [giaId], true);
    const itemId = await act(addItem, {
      meetingId,
      title: "Quote",
      ownerId: giaId,
      dueDate: "2027-02-12",
    });
    await reconnect();

    expect(await cleo.reader.get("meeting", meetingId)).toBeUndefined();
    expect(await cleo.reader.get("actionItem", itemId)).toBeUndefined();
    expect(await notes(ben)).toEqual(["Between us"]);
    expect(await addressesIn(meetingId)).toEqual([ben.email, email]);
    const { recipients, invitees } = await readMinutes(
      ben.reader,
      meetingId,
      0,
    );
    expect(recipients.map((each) => each.email)).toEqual(email ? [email] : []);
    expect(await ben.reader.get("actionItem", itemId)).toMatchObject({
      ownerId: invitees[1].person.id,
    });
  },
);

test("so does every day of a series", async () => {
  const { ben, cleo, giaId, act, reconnect, addressesIn } =
    await openCrossing();
  const { meetingId } = await planMeeting(ben, [giaId]);
  const seriesId = await act(
    repeatMeeting,
    meetingId,
    repeatEvery("weekly"),
    "UTC",
  );
  await reconnect();

  expect(await cleo.reader.get("series", seriesId)).toBeUndefined();
  expect(await addressesIn((await ben.find("02-15")).id)).toEqual([
    ben.email,
    GIA,
  ]);
});

test("so does a calendar event", async () => {
  const { ben, cleo, tuesdays, reconnect, addressesIn } = await openCrossing();
  await ben.phone(tuesdays(ben, { name: "Gia", email: GIA }));
  await ben.addTopic("02-09", "Budget");
  await reconnect();

  const { id } = await ben.find("02-09");
  expect(await cleo.reader.get("meeting", id)).toBeUndefined();
  expect(await addressesIn(id)).toEqual([ben.email, GIA]);
});

test("a guest's creator does not get in by giving them her own address", async () => {
  const { ana, ben, giaId, reconnect } = await openCrossing(GIA, "ana");
  const { meetingId } = await planMeeting(ben, [giaId]);
  await reconnect();

  expect(await ana.reader.get("meeting", meetingId)).toBeUndefined();
});

test("an invitation that was taken back stays so", async () => {
  const { ben, giaId, act, reconnect, addressesIn } = await openCrossing();
  const { meetingId } = await planMeeting(ben, [giaId]);
  await act(removeInvitee, meetingId, giaId);
  await reconnect();

  expect(await addressesIn(meetingId)).toEqual([ben.email]);
});

test("the correction holds in a meeting that its maker is in", async () => {
  const { ana, ben, cleo, giaId, reconnect, addressesIn } =
    await openCrossing();
  const { meetingId } = await planMeeting(ben, [giaId, ana.personId]);
  await reconnect();

  expect(await addressesIn(meetingId)).toEqual([
    ben.email,
    cleo.email,
    ana.email,
  ]);
});

test("an invitation keeps the new address where its maker's correction is refused", async () => {
  const { ana, ben, giaId, reconnect, addressesIn } = await openCrossing(
    GIA,
    null,
  );
  await reconnect();
  await planMeeting(ben, [giaId]);
  await ben.syncNow();

  ana.ports.network.setOnline(false);
  ana.ports.clock.advance(MINUTE);
  const email = "gia@example.net";
  await actingOn(ana)(correctGuest, giaId, { name: "Gia", email });
  const { meetingId } = await planMeeting(ana, [giaId]);
  ana.ports.network.setOnline(true);
  await ana.syncNow();

  expect(await ana.readRefusals(3)).toMatchObject([{ code: "notAllowed" }]);
  expect(await addressesIn(meetingId, ana)).toEqual([ana.email, email]);
});

test("a guest who is corrected during a new account's upload stays one person", async () => {
  const backend = await closing(openMemoryBackend());
  const [login] = await backend.createTeam(["Ana"]);
  const device = await openTestDevice();
  const { meetingId } = await planMeeting(device);
  const [id] = await actingOn(device)(invitePeople, meetingId, [
    { name: "Gia" },
  ]);
  const ports = { ...device, network: createTestNetwork(backend.fetch) };
  ports.network.setOnline(false);
  const ana = await closing(
    openTestEngine(backend, login, { ports, personId: device.personId }),
  );
  await actingOn(ana)(correctGuest, id, { name: "Gia", email: GIA });
  ports.network.setOnline(true);
  await ana.until(({ step }) => step === null);

  const [, guest] = await readInvitees(ana.reader, meetingId);
  expect(guest.person).toMatchObject({ id, email: GIA });
});
