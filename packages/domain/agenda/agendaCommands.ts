import { create, update } from "../change/change";
import { changedFields } from "../change/changedFields";
import type { Editor } from "../change/editor";
import { reorder } from "../change/reorder";
import { limits } from "../limits";
import { RuleError } from "../ruleError";
import { editStandingAgenda } from "../series/standingAgenda";
import { type NewTopic, readTopics } from "./agenda";

/** Appends topics and returns their ids. `repeats` overrides the series' default. */
export async function addTopics(
  editor: Editor,
  meetingId: string,
  topics: readonly NewTopic[],
  repeats?: boolean,
): Promise<string[]> {
  await checkRoom(editor, meetingId, topics.length);
  const earlier = await editor.list("topicsOfMeeting", { key: meetingId });
  const first = (earlier.at(-1)?.order ?? -1) + 1;
  const writes = topics.map(({ title, plannedMinutes }, index) =>
    create("agendaTopic", editor.newId(), {
      meetingId,
      order: first + index,
      title,
      plannedMinutes,
    }),
  );
  await editStandingAgenda(
    editor,
    meetingId,
    () => editor.change(writes),
    repeats,
  );
  return writes.map(({ id }) => id);
}

export async function editTopic(
  editor: Editor,
  topicId: string,
  { title, plannedMinutes }: Partial<NewTopic>,
): Promise<void> {
  const topic = await editor.require("agendaTopic", topicId);
  const fields = changedFields(topic, { title, plannedMinutes });
  if (!fields) return;
  await editStandingAgenda(editor, topic.meetingId, () =>
    editor.change([update("agendaTopic", topicId, fields)]),
  );
}

/** Moves a topic to where another one is now. */
export async function moveTopic(
  editor: Editor,
  topicId: string,
  targetId: string,
): Promise<void> {
  const { meetingId } = await editor.require("agendaTopic", topicId);
  // Removed topics keep their place, for Undo.
  const topics = await editor.list("topicsOfMeeting", { key: meetingId });
  const writes = reorder(topics, topicId, targetId).map(({ id, order }) =>
    update("agendaTopic", id, { order }),
  );
  await editStandingAgenda(editor, meetingId, () => editor.change(writes));
}

/** Its notes stay. */
export async function removeTopic(
  editor: Editor,
  topicId: string,
): Promise<void> {
  await editor.change([update("agendaTopic", topicId, { removed: true })]);
}

export async function restoreTopic(
  editor: Editor,
  topicId: string,
): Promise<void> {
  const { meetingId } = await editor.require("agendaTopic", topicId);
  await checkRoom(editor, meetingId, 1);
  await editor.change([update("agendaTopic", topicId, { removed: false })]);
}

async function checkRoom(
  editor: Editor,
  meetingId: string,
  more: number,
): Promise<void> {
  const { length } = await readTopics(editor, meetingId);
  if (length + more > limits.topicsPerMeeting) {
    throw new RuleError("tooManyTopics");
  }
}
