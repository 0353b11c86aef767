import { SECOND } from "@minutewell/domain/time/duration";
import {
  formatCountdown,
  phaseOf,
  remainingSeconds,
  type TimerPhase,
} from "@minutewell/domain/timer/countdown";
import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";

import { useTick } from "../../hooks/useTick";
import { useWorkspace } from "../../session/WorkspaceContext";

export const phaseTones = {
  running: "accent",
  lastMinute: "amber",
  overtime: "red",
} as const;

/** Renders its caller each second, so keep that small. */
export function useCountdown(position: TimerPosition): {
  now: number;
  digits: string;
  phase: TimerPhase;
} {
  const now = useTick(useWorkspace().clock, SECOND, position.timer.startedAt);
  const remaining = remainingSeconds(position, now);
  return { now, digits: formatCountdown(remaining), phase: phaseOf(remaining) };
}
