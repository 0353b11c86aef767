import { update } from "../change/change";
import type { Editor } from "../change/editor";
import { holdTimer, jumpToTopic, leaveTopic } from "./moveTimer";

/** The result is what `bringTopicBack` takes to undo it. */
export async function parkTopic(
  editor: Editor,
  topicId: string,
): Promise<{ wasCurrent: boolean }> {
  const wasCurrent = await leaveTopic(editor, topicId);
  await editor.change([update("agendaTopic", topicId, { parked: true })]);
  return { wasCurrent };
}

export async function bringTopicBack(
  editor: Editor,
  topicId: string,
  { wasCurrent } = { wasCurrent: false },
): Promise<void> {
  const { meetingId } = await editor.require("agendaTopic", topicId);
  await holdTimer(editor, meetingId);
  await editor.change([update("agendaTopic", topicId, { parked: false })]);
  if (wasCurrent) await jumpToTopic(editor, topicId);
}
