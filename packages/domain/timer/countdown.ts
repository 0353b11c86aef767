import { MINUTE, SECOND } from "../time/duration";
import { elapsedSeconds, type TimerPosition } from "./timerPosition";

export type TimerPhase = "running" | "lastMinute" | "overtime";

/** Negative in overtime. */
export function remainingSeconds(
  { meeting, topic, timer }: TimerPosition,
  now: number,
): number {
  const planned = topic
    ? topic.plannedMinutes * MINUTE
    : meeting.endAt - meeting.startAt;
  return Math.round(planned / SECOND) - elapsedSeconds(timer, now);
}

export function phaseOf(remaining: number): TimerPhase {
  if (remaining > 60) return "running";
  return remaining > 0 ? "lastMinute" : "overtime";
}

/** When the running topic's time is up, or was. */
export function timeUpAt(position: TimerPosition): number {
  const { startedAt } = position.timer;
  return startedAt + remainingSeconds(position, startedAt) * SECOND;
}

/** When the meeting ends if this topic and the later ones take the time they have left. */
export function projectedFinish(position: TimerPosition, now: number): number {
  const { agenda, place, timer } = position;
  const timeUp = timer.paused
    ? now + remainingSeconds(position, now) * SECOND
    : timeUpAt(position);
  const later = agenda
    .slice(place + 1)
    .map(
      (topic) => topic.plannedMinutes * MINUTE - topic.actualSeconds * SECOND,
    )
    .reduce((sum, left) => sum + Math.max(0, left), 0);
  // The scheduled length is not a topic: topics added since then fill it.
  return place < 0
    ? Math.max(timeUp, now + later)
    : Math.max(timeUp, now) + later;
}

/** `4:05`, and beyond an hour `1:04:05`. */
export function formatSeconds(total: number): string {
  const pad = (part: number): string => String(part % 60).padStart(2, "0");
  const minutes = Math.floor(total / 60);
  return total > 3600
    ? `${Math.floor(minutes / 60)}:${pad(minutes)}:${pad(total)}`
    : `${minutes}:${pad(total)}`;
}

/** `4:05` left, or `+0:10` over. */
export function formatCountdown(remaining: number): string {
  return `${remaining < 0 ? "+" : ""}${formatSeconds(Math.abs(remaining))}`;
}
