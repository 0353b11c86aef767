import { createMemoryDatabase } from "@minutewell/dev/memory/server/memoryDatabase";
import { createMemoryTables } from "@minutewell/dev/memory/server/memoryTables";
import { sample } from "@minutewell/dev/testing/sampleWrites";
import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { createSyncClient } from "@minutewell/dev/testing/testSyncClient";
import { update } from "@minutewell/domain/change/change";
import {
  editNote,
  removeNote,
  setNoteParked,
  switchNoteKind,
} from "@minutewell/domain/note/noteCommands";
import { UNREADABLE_BODY } from "@minutewell/domain/note/unreadableBody";
import { RuleError } from "@minutewell/domain/ruleError";
import { expect, test } from "vitest";

import { openScene } from "../testing/syncScene";

// A bare client's notes have the sealed form, and open with no key.

test("a note that fails to decrypt breaks nothing, and its text cannot be overwritten", async () => {
  const { backend, logins, ana, meetingId, write, notes } = await openScene();
  const ben = createSyncClient(backend, logins[1]);
  const garbled = sample.note({ id: meetingId }, ben, { createdAt: 0 });
  await ben.write(garbled);
  const { bodyCiphertext } = await ben.get("noteBlock", garbled.id);
  await write(ana, "Fine");
  await ana.syncNow();
  expect(await notes(ana)).toEqual([UNREADABLE_BODY, "Fine"]);

  const note = await ana.reader.require("noteBlock", garbled.id);
  for (const command of [
    (editor) => editNote(editor, note, { kind: "note", body: "Guess" }),
    (editor) => switchNoteKind(editor, note.id, "decision"),
    (editor) => removeNote(editor, note),
  ]) {
    await expect(ana.edit(command)).rejects.toThrow(RuleError);
  }
  await ana.edit((editor) => setNoteParked(editor, note.id, true));
  await ana.syncNow();
  expect(await ben.get("noteBlock", note.id)).toMatchObject({
    bodyCiphertext,
    parked: true,
  });
});

test("it is not uploaded to a restored server, as a note or as an edit", async () => {
  const tables = createMemoryTables();
  const database = createMemoryDatabase(tables);
  const scene = await openScene(openMemoryBackend({ database }));
  const { backend, logins, ana, meetingId, write, notes } = scene;
  const id = await write(ana, "In the backup");
  await ana.syncNow();
  const restore = tables.backUp();
  await createSyncClient(backend, logins[0]).write(
    sample.note({ id: meetingId }, ana),
    update("noteBlock", id, { body: "Garbled" }),
  );
  await write(ana, "Fine");
  await ana.syncNow();

  ana.ports.network.setOnline(false);
  restore();
  await database.clocks.renewEpochs();
  ana.ports.network.setOnline(true);
  await ana.until(({ step }) => step === "offer");
  await ana.answerOffer(true);
  await ana.syncNow();
  expect(await notes(ana)).toEqual(["In the backup", "Fine"]);
});
