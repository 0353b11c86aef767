import type { Plan } from "@minutewell/domain/agenda/agenda";
import type { AgendaTopic } from "@minutewell/domain/agenda/agendaTopicSchema";
import type { ReactNode } from "react";
import { View } from "react-native";

// With more topics than this, the gaps would take the whole bar.
const MOST_GAPS = 30;

type Props = { topics: readonly AgendaTopic[]; plan: Plan };

/** Each topic's share of the meeting, then the time still free. What does not fit is amber. */
export function PlanBar({ topics, plan }: Props): ReactNode {
  let free = plan.scheduled;
  const parts = topics
    .filter(({ parked }) => !parked)
    .map(({ id, plannedMinutes }) => {
      const fitting = Math.min(free, plannedMinutes);
      free -= fitting;
      return { id, plannedMinutes, fitting };
    });

  return (
    <View
      aria-hidden
      className="mb-3 mt-0.5 h-1.5 flex-row"
      style={{ gap: parts.length > MOST_GAPS ? 0 : 3 }}
    >
      {parts.map(({ id, plannedMinutes, fitting }) => (
        <View
          key={id}
          className="flex-row overflow-hidden rounded-full"
          style={{ flex: plannedMinutes }}
        >
          <View className="bg-accent" style={{ flex: fitting }} />
          <View
            className="bg-amber"
            style={{ flex: plannedMinutes - fitting }}
          />
        </View>
      ))}
      {free > 0 && (
        <View className="rounded-full bg-line" style={{ flex: free }} />
      )}
    </View>
  );
}
