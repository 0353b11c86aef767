import { openTestEngine } from "@minutewell/dev/testing/testEngine";
import { createSyncClient } from "@minutewell/dev/testing/testSyncClient";
import { editNote } from "@minutewell/domain/note/noteCommands";
import { readNotes } from "@minutewell/domain/note/readNotes";
import { removeMemberEndpoint } from "@minutewell/protocol/account/departureEndpoints";
import { expect, test } from "vitest";

import { closing, openScene } from "../testing/syncScene";

/** Ana, left alone with a note of Ben's that they both edited, is about to join Cleo. */
async function openMove() {
  const scene = await openScene();
  const { backend, logins, ana, ben } = scene;
  const id = await scene.write(ben, "First");
  const rewrite = (device, body) =>
    device.edit(async (editor) =>
      editNote(editor, await editor.require("noteBlock", id), {
        kind: "note",
        body,
      }),
    );
  for (const device of [ben, ana]) await device.syncNow();
  ana.ports.network.setOnline(false);
  await rewrite(ben, "Ben's");
  await ben.syncNow();
  await rewrite(ana, "Ana's");
  ana.ports.network.setOnline(true);
  const client = createSyncClient(backend, logins[0]);
  await client.api.call(removeMemberEndpoint, {
    params: { userId: logins[1].user.id },
  });
  await ana.syncNow();

  const [host] = await backend.createTeam(["Cleo Lind"]);
  async function openDevice(credentials) {
    const device = await closing(openTestEngine(backend, credentials));
    await device.syncNow();
    return device;
  }
  const join = async () => (await client.join(host.user)).credentials;
  return { ...scene, host, rewrite, join, openDevice };
}

test("notes reach the new company whole and private, with no help from a device", async () => {
  const { ben, host, meetingId, notes, join, openDevice } = await openMove();
  const tablet = await openDevice(await join());
  const cleo = await openDevice(host);

  expect(await readNotes(tablet.reader, meetingId)).toMatchObject([
    { body: "Ana's", authorName: "Ben Okafor", replaced: [{ body: "Ben's" }] },
  ]);
  expect(await notes(cleo)).toEqual([]);
  expect(await cleo.reader.get("person", ben.personId)).toBeUndefined();
});

test("a device's unsent edits follow it to the new company", async () => {
  const { logins, ana, meetingId, write, rewrite, join, openDevice } =
    await openMove();
  ana.ports.network.setOnline(false);
  await rewrite(ana, "Corrected");
  await write(ana, "Unsent");
  const joined = await join();
  const moved = await closing(ana.restart(joined));
  moved.ports.network.setOnline(true);
  expect(await moved.syncNow()).toBe(true);

  for (const { reader } of [moved, await openDevice(joined)]) {
    expect(await readNotes(reader, meetingId)).toMatchObject([
      { body: "Corrected", replaced: [{ body: "Ben's" }] },
      { body: "Unsent" },
    ]);
    expect(await reader.get("company", logins[0].company.id)).toBeUndefined();
  }
});
