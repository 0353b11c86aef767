import { sample } from "@minutewell/dev/testing/sampleWrites";
import { update, type Write } from "@minutewell/domain/change/change";
import type { Editor } from "@minutewell/domain/change/editor";
import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import type {
  IndexedRecord,
  IndexName,
} from "@minutewell/domain/record/recordIndexes";
import { RuleError } from "@minutewell/domain/ruleError";
import { DAY } from "@minutewell/domain/time/duration";

type Scene = {
  me: Editor;
  meeting: Meeting;
  text: string;
  /** The address given to new guests. */
  newcomer: string;
  pick<I extends IndexName>(
    index: I,
    key?: string | null,
  ): Promise<IndexedRecord<I>>;
};

const someone = async ({ pick }: Scene) => ({
  personId: (await pick("people")).id,
});

const upsert = (write: Write, removed: boolean): Write[] => [
  write,
  { ...write, action: "update", fields: { removed } },
];

const seriesOf = ({ me, meeting }: Scene) =>
  me.require("series", meeting.seriesId ?? "");

const edits = {
  plan: ({ me }) => [sample.meeting(me)],
  rename: ({ meeting, text }) => [
    update("meeting", meeting.id, { title: text }),
  ],
  invite: async (scene) =>
    upsert(sample.participant(scene.meeting, await someone(scene)), false),
  uninvite: async ({ meeting, pick }) => [
    update(
      "participant",
      (await pick("participantsOfMeeting", meeting.id)).id,
      { removed: true },
    ),
  ],
  inviteGuest({ me, meeting, newcomer }) {
    const guest = sample.guest(me, { email: newcomer });
    return [guest, sample.participant(meeting, guest)];
  },
  addTopic: ({ meeting }) => [sample.topic(meeting)],
  attach: ({ me, meeting }) => [sample.attachment(meeting, me)],
  addNote: ({ me, meeting, text }) => [
    sample.note(meeting, me, { body: text }),
  ],
  async editNote({ meeting, pick, text }) {
    const { id, revision } = await pick("notesOfMeeting", meeting.id);
    return [update("noteBlock", id, { body: text }, { from: revision })];
  },
  async moveTimer({ me, meeting, pick }) {
    const topicId = (await pick("topicsOfMeeting", meeting.id)).id;
    const timer = {
      topicId,
      startedAt: me.now,
      bankedSeconds: 0,
      paused: false,
    };
    const fields = { timer, status: "live", startedAt: me.now } as const;
    return [
      update("meeting", meeting.id, fields, { from: meeting.timerRevision }),
    ];
  },
  async addItem(scene) {
    const topic = sample.topic(scene.meeting);
    const { personId: ownerId } = await someone(scene);
    return [
      topic,
      sample.item(scene.meeting, scene.me, { ownerId, topicId: topic.id }),
    ];
  },
  async reassign(scene) {
    const { id } = await scene.pick("itemsOfMeeting", scene.meeting.id);
    return [
      update("actionItem", id, { ownerId: (await someone(scene)).personId }),
    ];
  },
  end: ({ me, meeting }) => [
    update("meeting", meeting.id, { status: "ended", endedAt: me.now }),
  ],
  remove: ({ meeting }) => [update("meeting", meeting.id, { deleted: true })],
  repeat({ me, meeting }) {
    const series = sample.series(me);
    const seriesId = series.id;
    return [
      series,
      sample.kpi(series),
      update("meeting", meeting.id, { seriesId }),
      sample.meeting(me, { seriesId, startAt: meeting.startAt + 7 * DAY }),
    ];
  },
  async inviteToSeries(scene) {
    const invitee = sample.invitee(await seriesOf(scene), await someone(scene));
    const known = await scene.me.get("seriesInvitee", invitee.id);
    return upsert(invitee, known?.removed === false);
  },
  async addKpi(scene) {
    const series = await seriesOf(scene);
    return [sample.kpi(series), sample.standingTopic(series)];
  },
  logKpi: async ({ meeting, pick }) =>
    upsert(
      sample.value(await pick("kpisOfSeries", meeting.seriesId), meeting),
      false,
    ),
} satisfies Record<string, (scene: Scene) => Write[] | Promise<Write[]>>;

export const editKinds = Object.keys(edits) as (keyof typeof edits)[];

/** Edits whatever the device holds, whether or not its user has the right to. */
export async function editAtRandom(
  me: Editor,
  kind: keyof typeof edits,
  { choice, ...given }: Pick<Scene, "text" | "newcomer"> & { choice: number },
) {
  let left = choice;
  function choose<Option>(options: Option[]) {
    const chosen = options[left % options.length];
    if (!chosen) throw new RuleError("recordGone");
    left = Math.floor(left / options.length);
    return chosen;
  }
  const meetings = await Promise.all(
    ["scheduled", "live", "ended"].map((key) =>
      me.list("meetingsWithStatus", { key }),
    ),
  );
  const pick: Scene["pick"] = async (index, key) =>
    choose(await me.list(index, { key: key ?? undefined }));
  const meeting = choose(meetings.flat());
  await me.change(await edits[kind]({ ...given, me, meeting, pick }));
}
