import { openMinutesScene } from "@minutewell/dev/testing/minutesScene";
import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { createSyncClient } from "@minutewell/dev/testing/testSyncClient";
import { addItem, editItem } from "@minutewell/domain/actionItem/itemCommands";
import { create } from "@minutewell/domain/change/change";
import { invitePeople } from "@minutewell/domain/meeting/invitees";
import { removeMemberEndpoint } from "@minutewell/protocol/account/departureEndpoints";
import { expect, onTestFinished, test } from "vitest";

import { readLikelyOwners, readPossibleOwners } from "./ownerRepository";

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

test.each(["removed", "deleted"])(
  "the guest record of a member who was %s is neither offered nor accepted as an owner",
  async (how) => {
    const backend = openMemoryBackend();
    onTestFinished(backend.close);
    const { ana, dev, device, id, act } = await openMinutesScene(backend);
    const guest = { name: "Dev from sales", email: dev.user.email };
    const guestId = crypto.randomUUID();
    await act((editor) =>
      editor.change([
        create("person", guestId, { ...guest, creatorId: editor.personId }),
      ]),
    );
    await act(invitePeople, id, [{ id: guestId }]);
    await device.syncNow();
    if (how === "deleted") await createSyncClient(backend, dev).deleteAccount();
    else
      await backend
        .client(ana.token)
        .call(removeMemberEndpoint, { params: { userId: dev.user.id } });
    await device.syncNow();

    for (const read of [readLikelyOwners, readPossibleOwners]) {
      const owners = await read(device.reader, id, device.personId);
      expect(owners.map(({ name }) => name)).toEqual([
        "Ana",
        "Ben",
        "Cleo",
        "Gia",
      ]);
    }
    const item = { meetingId: id, title: "Call", dueDate: "2027-02-09" };
    const itemId = await act(addItem, { ...item, ownerId: device.personId });
    for (const ownerId of [guestId, dev.user.personId]) {
      await expect(act(addItem, { ...item, ownerId })).rejects.toThrow(
        "ownerHasLeft",
      );
      await expect(act(editItem, itemId, { ownerId })).rejects.toThrow(
        "ownerHasLeft",
      );
    }
  },
);
