import { v7 } from "uuid";

import { readCarriedItems } from "../../carryOver/readCarriedItems";
import { create, update, type Write } from "../../change/change";
import { participantId } from "../../people/participantSchema";
import { MINUTE } from "../../time/duration";
import { instantAt, wallClockAt } from "../../time/wallClock";
import { editFollowing } from "../editFollowing";
import { generateOccurrences } from "../generateOccurrences";
import { type Repeat, repeatEvery } from "../repeat";
import { repeatMeeting } from "../repeatMeeting";
import { editStandingAgenda } from "../standingAgenda";
import { createTestStore, type TestStore } from "./testStore";

export const ZONE = "Europe/Berlin";
export const [ana, ben, cleo] = [v7(), v7(), v7()];

export function at(start: string) {
  const startAt = instantAt(start, ZONE);
  return { startAt, endAt: startAt + 45 * MINUTE };
}

export function invitation(meetingId: string, personId: string): Write {
  const order = [ana, ben, cleo].indexOf(personId);
  return create("participant", participantId(meetingId, personId), {
    meetingId,
    personId,
    order,
  });
}

/** Ana's series with Ben: unless told otherwise, Mondays at 10:00 in Berlin from 1 February 2027. */
export async function openTestSeries(
  repeat = repeatEvery("weekly"),
  start = "2027-02-01T10:00",
) {
  const store = createTestStore(ana, at(start).startAt - 60 * MINUTE);
  const id = v7();
  const seriesId = await store.edit(async (editor) => {
    await editor.change([
      create("meeting", id, {
        title: "Leadership",
        source: "manual",
        creatorId: ana,
        ...at(start),
      }),
      invitation(id, ana),
      invitation(id, ben),
    ]);
    return repeatMeeting(editor, id, repeat, ZONE);
  });
  return driveSeries(store, seriesId);
}

/** A device that has what `series` has now, and then goes its own way. */
export function goOffline(
  series: ReturnType<typeof driveSeries>,
  personId = ana,
) {
  const store = createTestStore(personId, series.now(), series.copyTables());
  return driveSeries(store, series.seriesId);
}

export function driveSeries(store: TestStore, seriesId: string) {
  const { reader, edit } = store;
  const change = (...writes: Write[]) =>
    edit((editor) => editor.change(writes));
  const meetings = async () =>
    (await reader.list("meetingsOfSeries", { key: seriesId })).filter(
      ({ deleted }) => !deleted,
    );
  const startOf = ({ startAt }: { startAt: number }) =>
    wallClockAt(startAt, ZONE).slice(5);

  return {
    ...store,
    seriesId,
    change,
    meetings,
    /** Such as `02-08T10:00`. */
    starts: async () => (await meetings()).map(startOf),
    /** The id of the meeting on a day such as `02-08`. */
    async on(day: string) {
      const meeting = (await meetings()).find((one) =>
        startOf(one).startsWith(day),
      );
      if (!meeting) throw new Error(`No meeting on ${day}`);
      return meeting.id;
    },
    generate: () => edit((editor) => generateOccurrences(editor, seriesId)),
    changeFollowing: (id: string, writes: Write[], repeat?: Repeat | null) =>
      edit((editor) =>
        editFollowing(editor, id, () => editor.change(writes), repeat),
      ),
    start: (id: string) =>
      edit((editor) =>
        editor.change([
          update(
            "meeting",
            id,
            {
              status: "live",
              startedAt: editor.now,
              timer: {
                topicId: null,
                startedAt: editor.now,
                bankedSeconds: 0,
                paused: false,
              },
            },
            { from: null },
          ),
        ]),
      ),
    end: (id: string) =>
      edit((editor) =>
        editor.change([
          update("meeting", id, { status: "ended", endedAt: editor.now }),
        ]),
      ),
    async hold(id: string) {
      await this.start(id);
      await this.end(id);
    },
    remove: (id: string) => change(update("meeting", id, { deleted: true })),
    addTopic: (meetingId: string, title: string) =>
      edit((editor) =>
        editStandingAgenda(editor, meetingId, async () => {
          const id = editor.newId();
          const order = (
            await editor.list("topicsOfMeeting", { key: meetingId })
          ).length;
          await editor.change([
            create("agendaTopic", id, {
              meetingId,
              title,
              order,
              plannedMinutes: 5,
            }),
          ]);
          return id;
        }),
      ),
    addItem: (meetingId: string, title: string) =>
      edit(async (editor) => {
        const id = editor.newId();
        await editor.change([
          create("actionItem", id, {
            meetingId,
            originMeetingId: meetingId,
            meetingIds: [meetingId],
            title,
            ownerId: ben,
            creatorId: ana,
            createdAt: editor.now,
            dueDate: "2027-02-12",
          }),
        ]);
        return id;
      }),
    complete: (id: string) =>
      edit((editor) =>
        editor.change([
          update("actionItem", id, { status: "done", doneAt: editor.now }),
        ]),
      ),
    reopen: (id: string) =>
      change(update("actionItem", id, { status: "open", doneAt: null })),
    agenda: async (key: string) =>
      (await reader.list("topicsOfMeeting", { key })).flatMap(
        ({ title, removed }) => (removed ? [] : title),
      ),
    people: async (key: string) =>
      (await reader.list("participantsOfMeeting", { key })).flatMap(
        ({ personId, removed }) => (removed ? [] : personId),
      ),
    async carried(id: string) {
      const meeting = await reader.require("meeting", id);
      const items = await readCarriedItems(reader, meeting, store.now());
      return items.map(({ item }) => item.title);
    },
  };
}
