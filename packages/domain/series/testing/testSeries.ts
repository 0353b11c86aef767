import { v7 } from "uuid";

import { addItem, setItemDone } from "../../actionItem/itemCommands";
import { readTopics } from "../../agenda/agenda";
import { addTopics } from "../../agenda/agendaCommands";
import { readCarriedItems } from "../../carryOver/readCarriedItems";
import { create, update, type Write } from "../../change/change";
import { isUnlisted } from "../../meeting/holdsWork";
import { readInvitedIds } from "../../people/invitedIds";
import { participantId } from "../../people/participantSchema";
import { MINUTE } from "../../time/duration";
import { instantAt, wallClockAt } from "../../time/wallClock";
import { endMeeting } from "../../timer/endMeeting";
import { startMeeting } from "../../timer/startMeeting";
import { editFollowing } from "../editFollowing";
import { generateOccurrences } from "../generateOccurrences";
import { type Repeat, repeatEvery } from "../repeat";
import { repeatMeeting } from "../repeatMeeting";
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
  async function meetings() {
    const listed = [];
    for (const one of await reader.list("meetingsOfSeries", {
      key: seriesId,
    })) {
      if (!one.deleted && !(await isUnlisted(reader, one))) listed.push(one);
    }
    return listed;
  }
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
    start: (id: string) => edit((editor) => startMeeting(editor, id)),
    end: (id: string) => edit((editor) => endMeeting(editor, id)),
    async hold(id: string) {
      await this.start(id);
      await this.end(id);
    },
    remove: (id: string) => change(update("meeting", id, { deleted: true })),
    addTopic: (meetingId: string, title: string) =>
      edit(async (editor) =>
        String(
          await addTopics(editor, meetingId, [{ title, plannedMinutes: 5 }]),
        ),
      ),
    addItem: (meetingId: string, title: string) =>
      edit((editor) =>
        addItem(editor, {
          meetingId,
          topicId: null,
          title,
          ownerId: ben,
          dueDate: "2027-02-12",
        }),
      ),
    complete: (id: string) =>
      edit((editor) => setItemDone(editor, id, editor.now)),
    reopen: (id: string) => edit((editor) => setItemDone(editor, id, null)),
    agenda: async (id: string) =>
      (await readTopics(reader, id)).map(({ title }) => title),
    people: (id: string) => readInvitedIds(reader, "participantsOfMeeting", id),
    async carried(id: string) {
      const meeting = await reader.require("meeting", id);
      const items = await readCarriedItems(reader, meeting, store.now());
      return items.map(({ item }) => item.title);
    },
  };
}
