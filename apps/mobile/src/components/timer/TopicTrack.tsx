import type { TimerPhase } from "@minutewell/domain/timer/countdown";
import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";
import { clsx } from "clsx";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

const colours = {
  running: { current: "bg-accent", ahead: "bg-line" },
  lastMinute: { current: "bg-amber", ahead: "bg-card" },
  overtime: { current: "bg-red", ahead: "bg-card" },
} as const;

// With more topics than this, the gaps would take the whole width.
const MOST_SEPARATED = 30;

type Props = { position: TimerPosition; phase: TimerPhase };

/** The agenda as a bar, each topic as wide as its minutes. */
export const TopicTrack = memo(({ position, phase }: Props): ReactNode => {
  const { agenda, place } = position;
  const { current, ahead } = colours[phase];
  return (
    <View
      aria-hidden
      className="h-1.5 flex-row"
      style={{ gap: agenda.length > MOST_SEPARATED ? 0 : 3 }}
    >
      {agenda.map(({ id, plannedMinutes, actualSeconds }, index) => {
        const other = actualSeconds > 0 ? "bg-muted" : ahead;
        return (
          <View
            key={id}
            className={clsx("rounded-full", index === place ? current : other)}
            style={{ flex: plannedMinutes }}
          />
        );
      })}
    </View>
  );
});
