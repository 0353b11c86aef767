import { addItem } from "@minutewell/domain/actionItem/itemCommands";
import { removeTopic } from "@minutewell/domain/agenda/agendaCommands";
import { setAttendance } from "@minutewell/domain/attendance/attendance";
import { create } from "@minutewell/domain/change/change";
import { addKpis, logKpiValue } from "@minutewell/domain/kpi/kpiCommands";
import { readInvitees } from "@minutewell/domain/meeting/invitees";
import { readMinutes } from "@minutewell/domain/minutes/readMinutes";
import {
  addNote,
  removeNote,
  setNoteParked,
} from "@minutewell/domain/note/noteCommands";
import { UNREADABLE_BODY } from "@minutewell/domain/note/unreadableBody";
import { openTestSeries } from "@minutewell/domain/series/testing/testSeries";
import { endMeeting } from "@minutewell/domain/timer/endMeeting";
import { nextTopic } from "@minutewell/domain/timer/moveTimer";
import { parkTopic } from "@minutewell/domain/timer/parkTopic";
import { startTestMeeting } from "@minutewell/domain/timer/testing/testMeeting";
import { expect, test } from "vitest";

import { createFormats } from "../formats";
import { createI18n } from "../i18n";
import { wordMinutes } from "./wordMinutes";

const locale = "en-GB";
const wording = {
  t: createI18n().getFixedT(null, ["minutes", "kpis"]),
  formats: createFormats({
    locale,
    timeZone: "Europe/Berlin",
    today: "2027-02-08",
  }),
  locale,
};

async function outline({ reader }, id, now = 0) {
  const { title, when, outcome, sections } = wordMinutes(
    await readMinutes(reader, id, now),
    wording,
  );
  const join = (...parts) => parts.filter(Boolean).join(" | ");
  return [
    join(title, when, outcome.label),
    ...sections.flatMap(({ heading, detail, lines }) => [
      join(`# ${heading}`, detail),
      ...lines.map((line) => join(line.text, line.detail, line.status?.label)),
    ]),
  ];
}

test("minutes hold all that was recorded, and never audio", async () => {
  const meeting = await startTestMeeting(
    { Sales: 5, Hiring: 10, Office: 5, Dropped: 1 },
    [
      { name: "Ben", email: "ben@example.com" },
      { name: "Cleo", email: "cleo@example.com" },
    ],
  );
  const { id, topic, act, wait, reader, edit, personId } = meeting;
  const note = (title, body, kind = "note") =>
    act(addNote, { meetingId: id, topicId: topic[title], kind, body });
  const ben = (await readInvitees(reader, id))[1].person;

  await act(setAttendance, id, [ben.id], true);
  await note("Sales", "Pipeline is up");
  await act(setNoteParked, await note("Sales", "New logo?"), true);
  await act(
    removeNote,
    await reader.require("noteBlock", await note("Sales", "Typo")),
  );
  await note("Dropped", "Outlives its topic");
  await act(removeTopic, topic.Dropped);
  wait(380);
  await act(nextTopic, id);
  await note("Hiring", "Hire two", "decision");
  await act(addItem, {
    meetingId: id,
    title: "Post both roles",
    ownerId: ben.id,
    dueDate: "2027-02-12",
  });
  await act(parkTopic, topic.Office);
  await edit((editor) =>
    editor.change(
      Object.entries({ photo: "Whiteboard.jpg", audio: "Recording 1" }).map(
        ([kind, fileName]) =>
          create("attachment", editor.newId(), {
            meetingId: id,
            kind,
            fileName,
            mimeType: "a/b",
            sizeBytes: 1,
            creatorId: personId,
            createdAt: editor.now,
          }),
      ),
    ),
  );
  wait(540);
  await act(endMeeting, id);
  wait(9_000);

  expect(await outline(meeting, id)).toEqual([
    "Leadership weekly | Monday, 8 February 2027 · 10:00 – 10:15 | On time · 15 of 30 min",
    "# Attendees",
    "Ana Ruiz, Ben | Absent: Cleo",
    "# Decisions",
    "Hire two | Hiring",
    "# Action items",
    "Post both roles | Ben · due 12 Feb",
    "# Sales | 6 of 5 min",
    "Pipeline is up",
    "# Hiring | 9 of 10 min",
    "# Other notes",
    "Outlives its topic",
    "# Parking lot",
    "Office",
    "New logo?",
    "# Attachments",
    "Whiteboard.jpg",
  ]);
  expect((await readMinutes(reader, id, 0)).recipients).toEqual([
    { name: "Ben", email: "ben@example.com" },
  ]);
});

test.each([
  [true, 35, "On time · started early · 35 of 30 min"],
  [false, 25, "Ran over · started late · 25 of 30 min"],
])(
  "an outcome that its length contradicts says why",
  async (onTime, length, label) => {
    const { reader, id } = await startTestMeeting();
    const minutes = {
      ...(await readMinutes(reader, id, 0)),
      onTime,
      actualSeconds: length * 60,
    };
    expect(wordMinutes(minutes, wording).outcome.label).toBe(label);
  },
);

test("ending early keeps the whole agenda, as the preview showed it", async () => {
  const meeting = await startTestMeeting();
  meeting.wait(20);
  const preview = await outline(meeting, meeting.id, meeting.clock.now());
  await meeting.act(endMeeting, meeting.id);

  expect(await outline(meeting, meeting.id)).toEqual(preview);
  expect(preview.slice(3)).toEqual([
    "# Sales | <1 of 5 min",
    "# Hiring | Not reached",
    "# Office | Not reached",
  ]);
});

test("a series' minutes list the logged KPIs, and items that were carried in or out", async () => {
  const series = await openTestSeries();
  const [first, second] = [await series.on("02-01"), await series.on("02-08")];
  await series.start(first);
  await series.addItem(first, "Send the quote");
  await series.edit(async (editor) => {
    const targets = {
      valueType: "percent",
      currency: null,
      yellowTarget: "50",
      greenTarget: "80",
      higherIsBetter: true,
    };
    const [kpiId] = await addKpis(editor, series.seriesId, [
      { name: "Replies", ...targets },
      { name: "Not logged", ...targets },
    ]);
    await logKpiValue(editor, { kpiId, meetingId: first }, "0");
  });
  await series.end(first);

  expect((await outline(series, first)).slice(3)).toEqual([
    "# Action items",
    expect.stringMatching(/^Send the quote .*due 12 Feb$/),
    "# KPIs",
    "Replies | 0% | Red",
  ]);
  expect((await outline(series, second)).at(-1)).toMatch(
    /due 12 Feb · from 1 Feb$/,
  );
});

test("a note that failed to decrypt is marked as left out", async () => {
  const { id, act, reader } = await startTestMeeting();
  await act(addNote, {
    meetingId: id,
    topicId: null,
    kind: "decision",
    body: "Hire",
  });
  const list = async (index, query) =>
    (await reader.list(index, query)).map((record) =>
      record.body ? { ...record, body: UNREADABLE_BODY } : record,
    );
  expect(await outline({ reader: { ...reader, list } }, id)).toContain(
    "[Left out: a note that could not be decrypted]",
  );
});
