import type { AgendaTopic } from "../agenda/agendaTopicSchema";
import { create, update, type Write } from "../change/change";
import type { Editor } from "../change/editor";
import type { RecordReader } from "../record/recordReader";
import { reservedId } from "../record/reservedId";
import { readUnbegun } from "./occurrence";
import {
  addMissingCopies,
  isStandingInvitee,
  readStanding,
  requireOwnSeries,
} from "./standing";

const SHARED_FIELDS = ["title", "plannedMinutes", "order"] as const;

/** "Repeat every meeting" is on by default until the series' first meeting starts. */
export async function topicsRepeatByDefault(
  reader: RecordReader,
  seriesId: string,
): Promise<boolean> {
  const query = { key: seriesId, limit: 1 };
  return (await reader.list("heldMeetingsOfSeries", query)).length === 0;
}

function standingWrites(
  seriesId: string,
  topic: AgendaTopic,
  appliesFrom: number,
): Write[] {
  const { order, title, plannedMinutes } = topic;
  const fields = { order, title, plannedMinutes, appliesFrom };
  if (topic.seriesTopicId) {
    return [
      update("seriesTopic", topic.seriesTopicId, { ...fields, removed: false }),
    ];
  }
  const seriesTopicId = reservedId({ roomId: seriesId }, topic.id);
  return [
    create("seriesTopic", seriesTopicId, { seriesId, ...fields }),
    update("agendaTopic", topic.id, { seriesTopicId }),
  ];
}

/** Puts a topic on the later agendas of its series, or takes it off them. */
export async function setTopicRepeats(
  editor: Editor,
  topicId: string,
  repeats: boolean,
): Promise<void> {
  const topic = await editor.require("agendaTopic", topicId);
  const meeting = await editor.require("meeting", topic.meetingId);
  const { id: seriesId } = await requireOwnSeries(editor, meeting);
  const appliesFrom = meeting.startAt + 1;
  if (repeats) {
    await passOn(
      editor,
      seriesId,
      standingWrites(seriesId, topic, appliesFrom),
      appliesFrom,
    );
  } else if (topic.seriesTopicId) {
    await editor.change([
      update("seriesTopic", topic.seriesTopicId, {
        removed: true,
        appliesFrom,
      }),
    ]);
  }
}

/**
 * Runs an edit of a meeting's agenda. Before an occurrence begins, what the edit
 * does to a repeating topic holds for the later meetings too, and new topics
 * repeat if `repeatNew` or the default says so.
 */
export async function editStandingAgenda<Result>(
  editor: Editor,
  meetingId: string,
  edit: () => Promise<Result>,
  repeatNew?: boolean,
): Promise<Result> {
  const { seriesId, status, startAt } = await editor.require(
    "meeting",
    meetingId,
  );
  if (
    !seriesId ||
    status !== "scheduled" ||
    !(await isStandingInvitee(editor, seriesId, editor.personId))
  ) {
    return edit();
  }
  const readTopics = (): Promise<AgendaTopic[]> =>
    editor.list("topicsOfMeeting", { key: meetingId });
  const before = new Map(
    (await readTopics()).map((topic) => [topic.id, topic]),
  );

  const result = await edit();

  const newOnesRepeat =
    repeatNew ?? (await topicsRepeatByDefault(editor, seriesId));
  const { topics: standing } = await readStanding(editor, seriesId);
  const appliesFrom = startAt + 1;
  const writes = (await readTopics()).flatMap((topic) => {
    const old = before.get(topic.id);
    if (!old)
      return newOnesRepeat ? standingWrites(seriesId, topic, appliesFrom) : [];
    const source = standing.find(({ id }) => id === topic.seriesTopicId);
    const changed = SHARED_FIELDS.filter(
      (field) => topic[field] !== old[field],
    );
    if (!source || changed.length === 0) return [];
    const fields = Object.fromEntries(
      changed.map((field) => [field, topic[field]]),
    );
    return update("seriesTopic", source.id, { ...fields, appliesFrom });
  });
  if (writes.length > 0) await passOn(editor, seriesId, writes, appliesFrom);
  return result;
}

async function passOn(
  editor: Editor,
  seriesId: string,
  writes: Write[],
  from: number,
): Promise<void> {
  await editor.change(writes);
  await addMissingCopies(
    editor,
    seriesId,
    await readUnbegun(editor, seriesId, from),
  );
}
