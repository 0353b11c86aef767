import { sampleInvitees, weekly } from "@minutewell/dev/app/sampleCalendars";
import { describe, expect, test } from "vitest";

import { addItem, setItemDone } from "../actionItem/itemCommands";
import { DAY, HOUR } from "../time/duration";
import { endMeeting } from "../timer/endMeeting";
import { startMeeting } from "../timer/startMeeting";
import { movedBy } from "./testing/driveCalendar";
import {
  mondays,
  openCalendarDevice,
  pipeline,
} from "./testing/openCalendarDevice";

const [first, second, third, fourth] = mondays;
const forgetOrigin = (event) => ({ ...event, originalStartAt: event.startAt });

describe.each(["phone", "cloud"])("from the %s", (source) => {
  async function openWith(events) {
    const device = await openCalendarDevice();
    await device[source](events);
    return { ...device, read: device[source] };
  }

  test.each([
    ["an occurrence", [first, movedBy(4 * HOUR, second), third, fourth]],
    [
      "an occurrence without its original start",
      [first, forgetOrigin(movedBy(4 * HOUR, second)), third, fourth],
    ],
    [
      "a series under a new id",
      weekly({ ...movedBy(4 * HOUR, first), id: "43" }, 4),
    ],
  ])("moving %s keeps the agenda", async (_, moved) => {
    const { read, addTopic, agenda, find, rows } = await openWith(mondays);
    await addTopic("02-08", "Budget");
    const { id, seriesId } = await find("02-08");
    await read(moved);

    expect(await rows()).toHaveLength(4);
    expect((await find("02-08T14:00")).id).toBe(id);
    expect(await agenda("02-08")).toEqual(["Budget"]);
    expect((await find("02-22")).seriesId).toBe(seriesId);
  });

  test("a missing event is cancelled only by a complete pass, and stays listed if it holds work", async () => {
    const { read, addTopic, find, rows } = await openWith([pipeline, second]);
    await addTopic("02-03", "Forecast");
    await read([second], { complete: false });
    expect((await find("02-03")).cancelled).toBe(false);

    await read([]);
    expect(await rows()).toEqual(["02-03T11:00 Pipeline"]);
    expect((await find("02-03")).cancelled).toBe(true);
  });

  test("an event postponed past the window returns with its agenda", async () => {
    const { read, addTopic, agenda, find, clock } = await openWith([pipeline]);
    await addTopic("02-03", "Forecast");
    await read([]);
    clock.advance(20 * DAY);
    await read([]);
    await read([movedBy(42 * DAY, pipeline)]);
    expect(await agenda("03-17")).toEqual(["Forecast"]);
    expect((await find("03-17")).cancelled).toBe(false);
  });

  test("an occurrence that enters the window is no move of a cancelled one, and joins the series after a renaming", async () => {
    const { read, addTopic, agenda, find, clock } = await openWith(mondays);
    await addTopic("02-22", "Budget");
    clock.advance(7 * DAY);
    const weeks = weekly({ ...first, title: "Plans" }, 6);
    await read([weeks[1], weeks[2], weeks[5]]);

    const { cancelled, seriesId } = await find("02-22");
    expect(cancelled).toBe(true);
    expect((await find("03-08T10:00 Plans")).seriesId).toBe(seriesId);
    expect(await agenda("03-08")).toEqual(["Budget"]);
  });

  test("each occurrence has the invitees of its own event", async () => {
    const { addTopic, people } = await openWith([
      first,
      { ...second, invitees: sampleInvitees("Cleo") },
      third,
    ]);
    await addTopic("02-01", "Budget");
    expect(await people("02-08")).toEqual(["Ana Ruiz", "Cleo"]);
    expect(await people("02-15")).toEqual(["Ana Ruiz", "Ben Okafor"]);
  });

  test("open items pass a cancelled occurrence and an ended one", async () => {
    const { read, edit, find, carried, personId } = await openWith(mondays);
    const [{ id: meetingId }, early] = [
      await find("02-01"),
      await find("02-15"),
    ];
    await edit((editor) => startMeeting(editor, early.id));
    await edit((editor) => endMeeting(editor, early.id));
    await edit(async (editor) => {
      await startMeeting(editor, meetingId);
      const item = { meetingId, ownerId: personId, dueDate: "2027-02-05" };
      await addItem(editor, { ...item, title: "Quote" });
      await addItem(editor, { ...item, title: "Roles" });
      const doneId = await addItem(editor, { ...item, title: "Room" });
      await setItemDone(editor, doneId, editor.now);
    });
    await edit((editor) => endMeeting(editor, meetingId));
    expect(await carried("02-08")).toEqual(["Quote", "Roles"]);

    await read([first, { ...second, status: "cancelled" }, third, fourth]);
    expect(await carried("02-22")).toEqual(["Quote", "Roles"]);
  });
});
