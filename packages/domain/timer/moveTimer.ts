import type { AgendaTopic } from "../agenda/agendaTopicSchema";
import { update } from "../change/change";
import type { Editor } from "../change/editor";
import {
  elapsedSeconds,
  readTimerPosition,
  spentSeconds,
  successorOf,
  type TimerPosition,
  timerOn,
} from "./timerPosition";

/** No topic stands for the scheduled length; an undefined one for nowhere to go. */
type Target = { topic: AgendaTopic | null | undefined; paused?: boolean };

/** Banks the time so far and goes to the target. It may be dropped whole, so it carries nothing else. */
async function moveTimer(
  editor: Editor,
  meetingId: string,
  targetOf: (position: TimerPosition) => Target,
  at = editor.now,
): Promise<void> {
  const meeting = await editor.require("meeting", meetingId);
  if (meeting.status !== "live") return;
  const position = await readTimerPosition(editor, meeting);
  const { topic, paused = false } = targetOf(position);
  const stays = topic === position.topic;
  const isStored = position.timer === meeting.timer;
  if (topic === undefined) return;
  if (stays && isStored && paused === position.timer.paused) return;

  const timer = { ...timerOn(meeting, topic, at), paused };
  if (stays) timer.bankedSeconds = elapsedSeconds(position.timer, at);
  await editor.change([
    update("meeting", meetingId, { timer }, { from: meeting.timerRevision }),
    ...position.topics.flatMap((each) => {
      const actualSeconds = spentSeconds(position, each, at);
      return actualSeconds === each.actualSeconds
        ? []
        : update("agendaTopic", each.id, { actualSeconds });
    }),
  ]);
}

export function nextTopic(editor: Editor, meetingId: string): Promise<void> {
  return moveTimer(editor, meetingId, ({ agenda, place }) => ({
    topic: agenda[place + 1],
  }));
}

export function previousTopic(
  editor: Editor,
  meetingId: string,
): Promise<void> {
  return moveTimer(editor, meetingId, ({ agenda, place }) => ({
    topic: agenda[place - 1],
  }));
}

export async function jumpToTopic(
  editor: Editor,
  topicId: string,
): Promise<void> {
  const { meetingId } = await editor.require("agendaTopic", topicId);
  await moveTimer(editor, meetingId, ({ agenda }) => ({
    topic: agenda.find(({ id }) => id === topicId),
  }));
}

export function pauseTimer(
  editor: Editor,
  meetingId: string,
  at = editor.now,
): Promise<void> {
  return moveTimer(
    editor,
    meetingId,
    ({ topic }) => ({ topic, paused: true }),
    at,
  );
}

export function resumeTimer(editor: Editor, meetingId: string): Promise<void> {
  return moveTimer(editor, meetingId, ({ topic }) => ({ topic }));
}

/** Takes the timer off a topic that is about to leave the agenda, and says whether it was on it. */
export async function leaveTopic(
  editor: Editor,
  topicId: string,
): Promise<boolean> {
  const { meetingId } = await editor.require("agendaTopic", topicId);
  let wasCurrent = false;
  await moveTimer(editor, meetingId, ({ topics, timer }) => {
    wasCurrent = timer.topicId === topicId;
    const topic = wasCurrent ? successorOf(topics, topicId) : undefined;
    return { topic, paused: timer.paused };
  });
  return wasCurrent;
}

/** Stores a handover that so far was only worked out, so that the old topic's return does not reverse it. */
export function holdTimer(editor: Editor, meetingId: string): Promise<void> {
  return moveTimer(editor, meetingId, ({ topic, timer }) => ({
    topic,
    paused: timer.paused,
  }));
}
