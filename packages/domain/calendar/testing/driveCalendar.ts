import { addTopics } from "../../agenda/agendaCommands";
import { readCarriedItems } from "../../carryOver/readCarriedItems";
import type { Command } from "../../change/editor";
import { readInvitees } from "../../meeting/invitees";
import { readUpcoming } from "../../meeting/meetingLists";
import type { RecordReader } from "../../record/recordReader";
import { type CalendarEvent, importWindow } from "../calendarEvent";
import type { CalendarMemory, CalendarPass } from "../calendarPass";
import { importCalendar } from "../importCalendar";

type Run = <Result>(command: Command<Result>) => Promise<Result>;

/** One calendar: each call imports its events, remembering the call before. */
export function connectCalendar(run: Run, always: Partial<CalendarPass> = {}) {
  let memory: CalendarMemory | null = null;
  return async (events: CalendarEvent[], pass: Partial<CalendarPass> = {}) => {
    memory = await run((editor) =>
      importCalendar(editor, {
        source: "device",
        window: importWindow(editor.now),
        events,
        complete: true,
        memory,
        timeZone: "UTC",
        untitled: "Untitled event",
        ...always,
        ...pass,
      }),
    );
  };
}

export function movedBy(shift: number, event: CalendarEvent): CalendarEvent {
  const { startAt, endAt } = event;
  return { ...event, startAt: startAt + shift, endAt: endAt + shift };
}

/** Meetings go by names such as `02-08T10:00 Planning`, or the start of one. */
export function driveMeetings(device: {
  reader: RecordReader;
  edit: Run;
  clock: { now(): number };
}) {
  const { reader, edit, clock } = device;
  const all = async () =>
    (await readUpcoming(reader, 0, 500)).meetings.map((meeting) => ({
      meeting,
      name: `${new Date(meeting.startAt).toISOString().slice(5, 16)} ${meeting.title}`,
    }));
  async function find(start: string) {
    const found = (await all()).find(({ name }) => name.startsWith(start));
    if (!found) throw new Error(`No meeting at ${start}`);
    return found.meeting;
  }

  return {
    find,
    rows: async () => (await all()).map(({ name }) => name),
    async addTopic(start: string, title: string) {
      const { id } = await find(start);
      await edit((editor) =>
        addTopics(editor, id, [{ title, plannedMinutes: 5 }]),
      );
    },
    async agenda(start: string) {
      const { id: key } = await find(start);
      const topics = await reader.list("topicsOfMeeting", { key });
      return topics.map(({ title }) => title);
    },
    async people(start: string) {
      const invitees = await readInvitees(reader, (await find(start)).id);
      return invitees.map(({ person }) => person.name);
    },
    async carried(start: string) {
      const meeting = await find(start);
      const items = await readCarriedItems(reader, meeting, clock.now());
      return items.map(({ item }) => item.title);
    },
  };
}
