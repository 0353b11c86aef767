import { openMinutesScene } from "@minutewell/dev/testing/minutesScene";
import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { removeMemberEndpoint } from "@minutewell/protocol/account/departureEndpoints";
import { expect, onTestFinished, test } from "vitest";

import { readPossibleOwners } from "./ownerRepository";

test("owners are offered as invitees, then members, and never someone who has left", async () => {
  const backend = openMemoryBackend();
  onTestFinished(backend.close);
  const { ana, ben, device, id } = await openMinutesScene(backend);
  await device.syncNow();
  await backend
    .client(ana.token)
    .call(removeMemberEndpoint, { params: { userId: ben.user.id } });
  await device.syncNow();

  const owners = await readPossibleOwners(device.reader, id, device.personId);
  expect(owners.map(({ name }) => name)).toEqual(["Ana", "Cleo", "Gia", "Dev"]);
});
