import { openTestDevice } from "@minutewell/dev/testing/testDevice";
import { expect, test } from "vitest";

import { create } from "../change/change";
import { invitePeople } from "../meeting/invitees";
import { createMeeting } from "../meeting/meetingCommands";
import { addNote } from "../note/noteCommands";
import { dueGroupsOn } from "./dueGroup";
import {
  addItem,
  editItem,
  setItemDone,
  setItemRemoved,
  turnItemBackIntoNote,
  turnNoteIntoItem,
} from "./itemCommands";
import { readItemList } from "./readItemList";

/** Ana organises the meeting. All three act on one store. */
async function openMeeting() {
  const ana = await openTestDevice();
  async function join(name, email = null) {
    const personId = ana.ids.next();
    await ana.edit((editor) =>
      editor.change([create("person", personId, { name, email })]),
    );
    return {
      personId,
      edit: (command) => ana.edit((editor) => command({ ...editor, personId })),
    };
  }
  const meetingId = await ana.edit((editor) =>
    createMeeting(editor, { title: "Leadership", startAt: 1, endAt: 2 }),
  );
  return {
    ana,
    ben: await join("Ben", "ben@example.com"),
    cleo: await join("Cleo"),
    join,
    meetingId,
    give: (by, { personId: ownerId }, title, dueDate = "2027-02-09") =>
      by.edit((editor) =>
        addItem(editor, { meetingId, title, ownerId, dueDate }),
      ),
    async titles({ personId }, filter, limit = 50) {
      const items = await readItemList(
        ana.reader,
        personId,
        { status: "open", ...filter },
        limit,
      );
      return items.map(({ title }) => title);
    },
  };
}

test.each([
  [" ", "2027-02-09", "titleRequired"],
  ["Call", null, "dueDateRequired"],
  ["Call", "2027-02-30", "invalidValue"],
])("an item %j due %j is refused", async (title, dueDate, code) => {
  const { ana, give } = await openMeeting();
  await expect(give(ana, ana, title, dueDate)).rejects.toThrow(code);
});

test("only the creator or the owner reassigns, while anyone redates", async () => {
  const { ana, ben, cleo, give } = await openMeeting();
  const id = await give(ben, cleo, "Quote");
  const edit = (by, fields) =>
    by.edit((editor) => editItem(editor, id, fields));

  await expect(edit(ana, { ownerId: ana.personId })).rejects.toThrow(
    "reassignNotAllowed",
  );
  await edit(ana, { dueDate: "2027-03-01" });
  await edit(cleo, { ownerId: ana.personId });
  await expect(edit(cleo, { ownerId: cleo.personId })).rejects.toThrow(
    "reassignNotAllowed",
  );
  await edit(ben, { ownerId: ben.personId });
  expect(await ana.reader.get("actionItem", id)).toMatchObject({
    ownerId: ben.personId,
    dueDate: "2027-03-01",
  });
});

test("a note turns into an item, and back", async () => {
  const { ana, meetingId, titles } = await openMeeting();
  const text = { kind: "decision", body: "Post both\nroles" };
  const noteId = await ana.edit((editor) =>
    addNote(editor, { meetingId, topicId: null, ...text }),
  );
  const readNote = () => ana.reader.get("noteBlock", noteId);
  const note = await readNote();

  const input = {
    title: note.body,
    ownerId: ana.personId,
    dueDate: "2027-02-09",
  };
  const itemId = await ana.edit((editor) =>
    turnNoteIntoItem(editor, note, input),
  );
  expect(await titles(ana, { side: "iOwe" })).toEqual(["Post both roles"]);
  expect(await readNote()).toMatchObject({ removed: true });

  await ana.edit((editor) => turnItemBackIntoNote(editor, itemId, note));
  expect(await titles(ana, { side: "iOwe" })).toEqual([]);
  expect(await readNote()).toMatchObject({ ...text, removed: false });
});

test("an item is owed to its creator and to the organiser, but never to its owner", async () => {
  const { ana, ben, cleo, give, titles } = await openMeeting();
  await give(ben, cleo, "Quote", "2027-02-12");
  await give(ana, ben, "Roles", "2027-02-10");
  await give(cleo, ana, "Budget");
  await give(ana, ana, "Insurance");

  expect(await titles(ana, { side: "iOwe" })).toEqual(["Budget", "Insurance"]);
  expect(await titles(ana, { side: "owedToMe" })).toEqual(["Roles", "Quote"]);
  expect(await titles(ben, { side: "owedToMe" })).toEqual(["Quote"]);
  expect(await titles(ben, { side: "owedToMe" }, 1)).toEqual(["Quote"]);
  expect(await titles(ana, { side: "iOwe", otherId: cleo.personId })).toEqual([
    "Budget",
  ]);
  expect(await titles(cleo, { side: "iOwe", otherId: ana.personId })).toEqual([
    "Quote",
  ]);
});

test("what an organiser takes on in a one-to-one is owed to the other person", async () => {
  const { ana, ben, cleo, meetingId, give, titles } = await openMeeting();
  const invite = ({ personId: id }) =>
    ana.edit((editor) => invitePeople(editor, meetingId, [{ id }]));
  const owedToBen = () => titles(ana, { side: "iOwe", otherId: ben.personId });
  await give(ana, ana, "Raise");

  await invite(ben);
  expect(await owedToBen()).toEqual(["Raise"]);
  await invite(cleo);
  expect(await owedToBen()).toEqual([]);
});

test("the person filter takes guests with one address for one person", async () => {
  const { ana, ben, cleo, join, give, titles } = await openMeeting();
  await give(ana, ben, "Roles", "2027-02-12");
  await give(ana, await join("B. Okafor", "ben@example.com"), "Quote");
  await give(ana, cleo, "Offices");
  expect(
    await titles(ana, { side: "owedToMe", otherId: ben.personId }),
  ).toEqual(["Quote", "Roles"]);
});

test("done items are listed latest first, and removed ones nowhere", async () => {
  const { ana, give, titles } = await openMeeting();
  const [a, b, c] = [
    await give(ana, ana, "A"),
    await give(ana, ana, "B"),
    await give(ana, ana, "C"),
  ];
  await ana.edit(async (editor) => {
    await setItemDone(editor, a, 1_000);
    await setItemDone(editor, b, 2_000);
    await setItemRemoved(editor, c, true);
  });
  expect(await titles(ana, { side: "iOwe" })).toEqual([]);
  expect(await titles(ana, { side: "iOwe", status: "done" })).toEqual([
    "B",
    "A",
  ]);

  await ana.edit(async (editor) => {
    await setItemDone(editor, a, null);
    await setItemRemoved(editor, c, false);
  });
  expect(await titles(ana, { side: "iOwe" })).toEqual(["A", "C"]);
});

test.each([
  ["2027-02-09", 1, "overdue"],
  ["2027-02-10", 1, "today"],
  ["2027-02-14", 1, "thisWeek"],
  ["2027-02-14", 0, "later"],
  ["2027-02-15", 1, "later"],
])(
  "on Wednesday the 10th, %s with weeks from day %i is %s",
  (date, firstWeekday, group) => {
    expect(dueGroupsOn("2027-02-10", firstWeekday)(date)).toBe(group);
  },
);
