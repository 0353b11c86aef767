import { openMinutesScene } from "@minutewell/dev/testing/minutesScene";
import { sample } from "@minutewell/dev/testing/sampleWrites";
import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { openTestDevice } from "@minutewell/dev/testing/testDevice";
import { createSyncClient } from "@minutewell/dev/testing/testSyncClient";
import { readKnownPeople } from "@minutewell/domain/people/knownPeople";
import { expect, onTestFinished, test } from "vitest";

import { readListedItems } from "./itemRepository";

test("a teammate who was also a guest is still one person after deleting their account", async () => {
  const backend = openMemoryBackend();
  onTestFinished(backend.close);
  const { ben, device, id, minutes } = await openMinutesScene(backend);
  const guest = sample.guest(device, { name: "B.", email: ben.user.email });
  const done = (title, { personId: ownerId }, doneAt) =>
    sample.item({ id }, device, { title, ownerId, status: "done", doneAt });
  await device.edit((editor) =>
    editor.change([
      guest,
      sample.participant({ id }, guest, 9),
      done("Quote", guest, 2),
      done("Roles", ben.user, 1),
    ]),
  );
  await device.syncNow();
  await createSyncClient(backend, ben).deleteAccount();

  const { invitees } = await minutes();
  expect(
    invitees.map((each) => [each.person.name, each.participant.attended]),
  ).toEqual([
    ["Ana", true],
    ["Ben", true],
    ["Cleo", false],
    ["Gia", true],
  ]);
  const known = await readKnownPeople(device.reader);
  expect(known.filter(({ name }) => name === "Ben")).toHaveLength(1);
  for (const otherId of [guest.personId, ben.user.personId]) {
    const filter = { side: "owedToMe", status: "done", otherId };
    const { reader, personId } = device;
    const listed = await readListedItems(reader, personId, filter, 30);
    expect(listed.map(({ item }) => item.title)).toEqual(["Quote", "Roles"]);
  }
});

test("an item that waits on a cancelled meeting leads to the one it came from", async () => {
  const device = await openTestDevice();
  const held = sample.meeting(device, { title: "Held" });
  const off = sample.meeting(device, { title: "Off", cancelled: true });
  const carried = sample.item(held, device, {
    title: "Carried",
    meetingId: off.id,
    meetingIds: [held.id, off.id],
  });
  const raised = sample.item(off, device, { title: "Raised" });
  await device.edit((editor) => editor.change([held, off, carried, raised]));

  const filter = { side: "iOwe", status: "open" };
  const listed = await readListedItems(
    device.reader,
    device.personId,
    filter,
    30,
  );
  expect(
    Object.fromEntries(
      listed.map(({ item, meeting }) => [item.title, meeting.title]),
    ),
  ).toEqual({ Carried: "Held", Raised: "Off" });
});
