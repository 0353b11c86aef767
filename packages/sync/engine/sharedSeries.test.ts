import { sample } from "@minutewell/dev/testing/sampleWrites";
import { openPostgresBackend } from "@minutewell/dev/testing/testBackend";
import { openTestEngine } from "@minutewell/dev/testing/testEngine";
import { update } from "@minutewell/domain/change/change";
import { participantId } from "@minutewell/domain/people/participantSchema";
import { editFollowing } from "@minutewell/domain/series/editFollowing";
import { generateOccurrences } from "@minutewell/domain/series/generateOccurrences";
import { repeatEvery } from "@minutewell/domain/series/repeat";
import { repeatMeeting } from "@minutewell/domain/series/repeatMeeting";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";

let backend;
beforeAll(async () => {
  backend = await openPostgresBackend();
});
afterAll(() => backend.close());

/** Ana's Mondays with Ben, from 8 February; Cleo is only their teammate. */
async function openTeam() {
  const team = await backend.createTeam(["Ana", "Ben", "Cleo"]);
  const devices = await Promise.all(
    team.map((member) => openTestEngine(backend, member)),
  );
  for (const device of devices) onTestFinished(() => device.close());
  const [ana, ben, cleo] = devices;
  async function syncAll() {
    for (const device of [...devices, ...devices]) await device.syncNow();
  }
  await syncAll();

  const first = sample.meeting(ana);
  const key = await ana.edit(async (editor) => {
    await editor.change([
      first,
      sample.participant(first, ana),
      sample.participant(first, ben),
      sample.topic(first),
    ]);
    return repeatMeeting(editor, first.id, repeatEvery("weekly"), "UTC");
  });
  await syncAll();
  const coming = (device) =>
    device.reader.list("unendedMeetingsOfSeries", { key });
  const days = async (device) =>
    (await coming(device)).map(({ slot }) => slot.slice(5));
  return { ana, ben, cleo, first, key, syncAll, coming, days };
}

test("a standing invitee changes the rule for everyone", async () => {
  const { ana, ben, first, syncAll, days } = await openTeam();
  const repeat = { ...repeatEvery("fortnightly"), weekdays: [1, 5] };
  await ben.edit((editor) =>
    editFollowing(editor, first.id, async () => {}, repeat),
  );
  await syncAll();

  expect(await days(ana)).toEqual([
    "02-08",
    "02-12",
    "02-22",
    "02-26",
    "03-08",
  ]);
  expect(await days(ben)).toEqual(await days(ana));
});

test("people who join or leave part-way have only their weeks, and generate no others", async () => {
  const { ana, ben, cleo, key, syncAll, coming, days } = await openTeam();
  const [, , third] = await coming(ana);
  await ana.edit((editor) =>
    editFollowing(editor, third.id, () =>
      editor.change([
        sample.participant(third, cleo),
        update("participant", participantId(third.id, ben.personId), {
          removed: true,
        }),
      ]),
    ),
  );
  await syncAll();
  for (const device of [ben, cleo])
    await device.edit((editor) => generateOccurrences(editor, key));

  expect(await days(ben)).toEqual(["02-08", "02-15"]);
  expect(await days(cleo)).toEqual(["02-22", "03-01", "03-08"]);
});

test("when a guest of one week ends it, the server carries its items on", async () => {
  const { ana, cleo, first, syncAll, coming, days } = await openTeam();
  const item = sample.item(first, ana);
  await ana.edit((editor) =>
    editor.change([sample.participant(first, cleo), item]),
  );
  await syncAll();
  await cleo.edit((editor) =>
    editor.change([
      update("meeting", first.id, { status: "ended", endedAt: editor.now }),
    ]),
  );
  await syncAll();

  const [second] = await coming(ana);
  expect(await ana.reader.get("actionItem", item.id)).toMatchObject({
    meetingIds: [first.id, second.id],
  });
  expect(await days(cleo)).toEqual([]);
});

test.each(["first", "last"])(
  "of two changes of rule made offline, the later has all its days, arriving %s",
  async (arrival) => {
    const { ana, ben, first, key, syncAll, days } = await openTeam();
    const repeatOn = (device, weekdays) => {
      device.ports.network.setOnline(false);
      for (const { clock } of [backend, ana.ports, ben.ports])
        clock.advance(1_000);
      const repeat = { ...repeatEvery("weekly"), weekdays };
      return device.edit((editor) =>
        editFollowing(editor, first.id, async () => {}, repeat),
      );
    };
    await repeatOn(ana, [5]);
    await repeatOn(ben, [1, 2]);
    const expected = await days(ben);

    for (const device of arrival === "first" ? [ben, ana] : [ana, ben]) {
      device.ports.network.setOnline(true);
      await device.syncNow();
    }
    await syncAll();
    await Promise.all(
      [ana, ben].map((device) =>
        device.edit((editor) => generateOccurrences(editor, key)),
      ),
    );
    await syncAll();

    expect(expected).toHaveLength(10);
    expect([await days(ana), await days(ben)]).toEqual([expected, expected]);
  },
);

test("a prepared meeting that one change of rule drops and a crossing one keeps stays its day's only meeting", async () => {
  const { ana, ben, first, key, syncAll, coming } = await openTeam();
  const [, prepared] = await coming(ana);
  await ana.edit((editor) => editor.change([sample.topic(prepared)]));
  await syncAll();

  for (const [device, repeat] of [
    [ana, repeatEvery("fortnightly")],
    [ben, { ...repeatEvery("weekly"), weekdays: [1, 2] }],
  ]) {
    device.ports.network.setOnline(false);
    for (const { clock } of [backend, ana.ports, ben.ports])
      clock.advance(1_000);
    await device.edit((editor) =>
      editFollowing(editor, first.id, async () => {}, repeat),
    );
  }
  for (const device of [ana, ben]) {
    device.ports.network.setOnline(true);
    await device.syncNow();
  }
  await syncAll();
  await ben.edit((editor) => generateOccurrences(editor, key));
  await syncAll();

  expect(
    (await coming(ana)).filter(({ startAt }) => startAt === prepared.startAt),
  ).toMatchObject([{ id: prepared.id, slot: prepared.slot }]);
});
