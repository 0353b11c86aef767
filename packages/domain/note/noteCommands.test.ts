import { expect, test } from "vitest";

import { startTestMeeting } from "../timer/testing/testMeeting";
import {
  addNote,
  dismissVersion,
  editNote,
  removeNote,
  restoreVersion,
  switchNoteKind,
} from "./noteCommands";

async function withNote() {
  const meeting = await startTestMeeting();
  const add = (body) =>
    meeting.act(addNote, {
      meetingId: meeting.id,
      topicId: null,
      kind: "note",
      body,
    });
  const noteId = await add("Launch May");
  return {
    ...meeting,
    add,
    read: () => meeting.reader.require("noteBlock", noteId),
  };
}

test("a note has 1 to 20,000 characters, when added and when edited", async () => {
  const { act, add, read } = await withNote();
  await add("😀".repeat(20_000));
  await expect(add("x".repeat(20_001))).rejects.toThrow("noteTooLong");
  await expect(add(" \n")).rejects.toThrow("noteRequired");
  await expect(
    act(editNote, await read(), { kind: "note", body: " " }),
  ).rejects.toThrow("noteRequired");
});

test("removing clears the text, and Undo writes it back", async () => {
  const { act, read } = await withNote();
  await act(switchNoteKind, (await read()).id, "decision");
  const seen = await read();
  const removed = await act(removeNote, seen);
  expect(removed).toMatchObject({ removed: true, body: "" });
  await act(editNote, removed, seen);
  expect(await read()).toMatchObject({
    removed: false,
    kind: "decision",
    body: "Launch May",
    replaced: [],
  });
});

test.each([
  ["restored", (note) => [restoreVersion, note], "Launch June"],
  ["dismissed", (note) => [dismissVersion, note.id], "Launch July"],
])(
  "the losing side of two crossed edits can be %s",
  async (_, choose, body) => {
    const { act, read } = await withNote();
    const seen = await read();
    await act(editNote, seen, { kind: "note", body: "Launch June" });
    await act(editNote, seen, { kind: "note", body: "Launch July" });
    const crossed = await read();
    expect(crossed).toMatchObject({
      body: "Launch July",
      replaced: [{ body: "Launch June" }],
    });

    await act(...choose(crossed), crossed.replaced[0]);
    expect(await read()).toMatchObject({ body, replaced: [] });
  },
);

test("removing a note takes only the versions that were on screen", async () => {
  const { act, read } = await withNote();
  const first = await read();
  await act(editNote, first, { kind: "decision", body: "Launch June" });
  await act(editNote, first, { kind: "note", body: "Launch July" });

  const removed = await act(removeNote, { ...(await read()), replaced: [] });
  expect(await read()).toMatchObject({
    kind: "decision",
    body: "Launch June",
    removed: false,
    replaced: [],
  });

  await act(editNote, removed, { kind: "note", body: "Launch July" });
  expect((await read()).replaced).toMatchObject([{ body: "Launch June" }]);
  await act(removeNote, await read());
  expect(await read()).toMatchObject({ removed: true, replaced: [] });
});
