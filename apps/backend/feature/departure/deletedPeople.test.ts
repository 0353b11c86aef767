import { openMinutesScene } from "@minutewell/dev/testing/minutesScene";
import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { createSyncClient } from "@minutewell/dev/testing/testSyncClient";
import { update } from "@minutewell/domain/change/change";
import { closing } from "@minutewell/sync/testing/syncScene";
import { expect, test } from "vitest";

test("namesakes who have both deleted their accounts stay two people", async () => {
  const backend = await closing(openMemoryBackend());
  const { ben, cleo, device, minutes } = await openMinutesScene(backend);
  await device.syncNow();
  for (const login of [ben, cleo]) {
    const client = createSyncClient(backend, login);
    await client.write(update("person", login.user.personId, { name: "Sam" }));
    await client.deleteAccount();
    backend.clock.advance(1);
  }

  const { invitees } = await minutes();
  expect(invitees.map(({ person }) => person.name)).toEqual([
    "Ana",
    "Sam",
    "Sam",
    "Gia",
  ]);
});

test("minutes on their way to an account that is then deleted count as sent without it", async () => {
  const backend = await closing(openMemoryBackend());
  const { ben, end, request, newMails, minutes } =
    await openMinutesScene(backend);
  await end();
  await request();
  await createSyncClient(backend, ben).deleteAccount();

  await newMails();
  expect((await minutes()).meeting.minutesSentAt).not.toBeNull();
});
