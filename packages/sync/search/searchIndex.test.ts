import { sample } from "@minutewell/dev/testing/sampleWrites";
import { openTestDevice } from "@minutewell/dev/testing/testDevice";
import { update } from "@minutewell/domain/change/change";
import { editNote, removeNote } from "@minutewell/domain/note/noteCommands";
import { participantId } from "@minutewell/domain/people/participantSchema";
import { prefixRange } from "@minutewell/domain/record/indexKeys";
import { termsOf } from "@minutewell/domain/search/searchQuery";
import { DAY } from "@minutewell/domain/time/duration";
import fc from "fast-check";
import { expect, it } from "vitest";

import { openReplica } from "../replica/replica";
import { openScene } from "../testing/syncScene";

const store = (device, ...writes) =>
  device.edit((editor) => editor.change(writes));

async function find(device, typed, kind?) {
  const found = await device.search.find({ terms: termsOf(typed), kind }, 99);
  return found.meetings.flatMap(({ passages }) =>
    passages.map(({ text }) => text),
  );
}

async function dump({ recordStores }) {
  const rows = await recordStores.open("local");
  return JSON.stringify(await rows.scan(prefixRange(""))).toLowerCase();
}

async function openMeeting() {
  const device = await openTestDevice();
  const meeting = sample.meeting(device, { title: "Café review" });
  const note = sample.note(meeting, device, { body: "The cafe\nis busy" });
  await store(
    device,
    meeting,
    sample.topic(meeting, { title: "Cafe menu" }),
    note,
    sample.note(meeting, device, { kind: "decision", body: "Open a CAFÉ" }),
    sample.item(meeting, device, { title: "Paint the café" }),
  );
  return {
    device,
    meeting,
    note: { ...note.fields, id: note.id, revision: null },
  };
}

it("finds every kind of text, and all terms within one passage", async () => {
  const { device } = await openMeeting();
  expect(await find(device, "cafe")).toEqual([
    "Café review",
    "Cafe menu",
    "The cafe\nis busy",
    "Open a CAFÉ",
    "Paint the café",
  ]);
  expect(await find(device, "cafe", "decision")).toEqual(["Open a CAFÉ"]);
  expect(await find(device, '"cafe is"')).toEqual(["The cafe\nis busy"]);
  expect(await find(device, "busy menu")).toEqual([]);
});

it("pages from the newest meeting, and reads no record for an absent word", async () => {
  const device = await openTestDevice();
  const meetings = Array.from({ length: 25 }, (_, day) =>
    sample.meeting(device, { title: `Day ${day}`, startAt: (day + 1) * DAY }),
  );
  await store(device, ...meetings);
  expect(await find(device, "day")).toHaveLength(25);

  const moved = { startAt: 30 * DAY, endAt: 31 * DAY };
  await store(device, update("meeting", meetings[3].id, moved));
  expect(await device.search.find({ terms: ["day"] }, 2)).toMatchObject({
    meetings: [{ meetingId: meetings[3].id }, { meetingId: meetings[24].id }],
    hasMore: true,
  });

  const subjects = new Set();
  await device.search.find({ terms: ["night"] }, 2, subjects);
  expect(subjects.size).toBe(1);
});

it("finds a note by any part of it, in any script", async () => {
  const { device, meeting } = await openMeeting();
  const anyText = fc.string({ unit: "grapheme", minLength: 1 });
  await fc.assert(
    fc.asyncProperty(anyText, async (part) => {
      const note = sample.note(meeting, device, { body: `<(${part})>` });
      await store(device, note);
      const { body } = await device.reader.require("noteBlock", note.id);
      expect(await find(device, part)).toContain(body);
    }),
    { numRuns: 50 },
  );
});

it("wipes replaced and removed text in the write that removes it", async () => {
  const { device, note } = await openMeeting();
  await find(device, "busy");
  await device.edit((editor) =>
    editNote(editor, note, { kind: "note", body: "It is quiet" }),
  );
  expect(await dump(device)).not.toContain("busy");
  expect(await find(device, "quiet")).toEqual(["It is quiet"]);

  await device.edit(async (editor) =>
    removeNote(editor, await editor.require("noteBlock", note.id)),
  );
  expect(await dump(device)).not.toContain("quiet");
  expect(await find(device, "quiet")).toEqual([]);
});

it("finds only the items of a deleted meeting", async () => {
  const { device, meeting } = await openMeeting();
  await find(device, "cafe");
  await store(device, update("meeting", meeting.id, { deleted: true }));
  expect(await find(device, "cafe")).toEqual(["Paint the café"]);
});

it("finds what another tab has written and indexed", async () => {
  const { device, meeting } = await openMeeting();
  const otherTab = await openReplica(device, { ...device, storeName: "local" });
  expect(await find(device, "terrace")).toEqual([]);
  await store(otherTab, sample.note(meeting, device, { body: "A terrace" }));
  await otherTab.search.prepare();
  expect(await find(device, "terrace")).toEqual(["A terrace"]);
});

it("finds a teammate's note until access to its meeting is lost", async () => {
  const { ana, ben, meetingId, write } = await openScene();
  await write(ana, "Salary bands");
  await ana.syncNow();
  await ben.syncNow();
  expect(await find(ben, "salary")).toEqual(["Salary bands"]);
  expect(await dump(ben.ports)).toContain("salary");

  const bensPlace = participantId(meetingId, ben.personId);
  await store(ana, update("participant", bensPlace, { removed: true }));
  await ana.syncNow();
  await ben.syncNow();
  expect(await dump(ben.ports)).not.toContain("salary");
  expect(await find(ben, "salary")).toEqual([]);
});

it("finds an edit made to a filled entry while others still wait", async () => {
  const device = await openTestDevice();
  const meetings = Array.from({ length: 15 }, () => sample.meeting(device));
  await store(device, ...meetings);
  expect(await device.search.fillSome()).toBe(true);

  await store(device, sample.note(meetings[0], device, { body: "Oslo" }));
  expect(await find(device, "oslo")).toEqual(["Oslo"]);
});

it("keeps finding the meetings that share a shelf with an edited or deleted one", async () => {
  const device = await openTestDevice();
  const [renamed, deleted, kept] = ["Oslo 1", "Oslo 2", "Oslo 3"].map(
    (title, place) => ({
      ...sample.meeting(device, { title }),
      id: `00000000-0000-7000-8000-000000000${place}ab`,
    }),
  );
  await store(device, renamed, deleted, kept);
  expect(await find(device, "oslo")).toHaveLength(3);

  await store(device, update("meeting", renamed.id, { title: "Bergen" }));
  await store(device, update("meeting", deleted.id, { deleted: true }));
  expect(await find(device, "oslo")).toEqual(["Oslo 3"]);
  expect(await find(device, "bergen")).toEqual(["Bergen"]);
});
