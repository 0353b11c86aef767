import { openMinutesScene } from "@minutewell/dev/testing/minutesScene";
import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { createSyncClient } from "@minutewell/dev/testing/testSyncClient";
import { closing } from "@minutewell/sync/testing/syncScene";
import { expect, test } from "vitest";

import { readStored } from "../sync/testing/expectedSight";

test("a deleted account's address leaves the list of who has had the minutes", async () => {
  const backend = await closing(openMemoryBackend());
  const { ben, end, send, statuses, minutes } = await openMinutesScene(backend);
  await end();
  await send();
  await createSyncClient(backend, ben).deleteAccount();

  const left = await readStored(backend.ports.database, ben.company.id);
  expect(JSON.stringify([...left])).not.toContain(ben.user.email);
  expect(await statuses()).toEqual({ Ana: "sent", Gia: "sent" });
  expect((await minutes()).meeting.minutesSentAt).not.toBeNull();
});
