import {
  nextTopic,
  pauseTimer,
  previousTopic,
  resumeTimer,
} from "@minutewell/domain/timer/moveTimer";
import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";

import { useCommand } from "../../hooks/useCommand";

export function useTimerActions({
  meeting,
  timer,
}: TimerPosition): Record<
  "next" | "previous" | "pause",
  () => Promise<unknown>
> {
  const run = useCommand();
  const toggle = timer.paused ? resumeTimer : pauseTimer;
  return {
    next: () => run((editor) => nextTopic(editor, meeting.id)),
    previous: () => run((editor) => previousTopic(editor, meeting.id)),
    pause: () => run((editor) => toggle(editor, meeting.id)),
  };
}
