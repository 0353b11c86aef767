import {
  nextTopic,
  pauseTimer,
  previousTopic,
  resumeTimer,
} from "@minutewell/domain/timer/moveTimer";
import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";

import { useCommand } from "../../hooks/useCommand";

/** They return no promise, or a button would ignore the next tap until this one is stored. */
export function useTimerActions({
  meeting,
  timer,
}: TimerPosition): Record<"next" | "previous" | "pause", () => void> {
  const run = useCommand();
  const toggle = timer.paused ? resumeTimer : pauseTimer;
  return {
    next: () => void run((editor) => nextTopic(editor, meeting.id)),
    previous: () => void run((editor) => previousTopic(editor, meeting.id)),
    pause: () => void run((editor) => toggle(editor, meeting.id)),
  };
}
