import { type NewTopic, plannedTotal } from "./agenda";
import { topicMinutesSchema } from "./agendaTopicSchema";

const STEPS = [5, 1];

function scale(
  topics: readonly NewTopic[],
  minutes: number,
  step: number,
): NewTopic[] {
  const factor = minutes / plannedTotal(topics);
  // Rounding where each topic ends, rather than its length, keeps the total exact.
  const endOf = (count: number): number =>
    step * Math.round((plannedTotal(topics.slice(0, count)) * factor) / step);
  return topics.map(({ title }, index) => ({
    title,
    plannedMinutes: endOf(index + 1) - endOf(index),
  }));
}

/** Stretches or shrinks topics to fill the minutes, in fives if it can. Unchanged if they cannot fit. */
export function fitTopics(
  topics: readonly NewTopic[],
  minutes: number,
): readonly NewTopic[] {
  return (
    STEPS.filter((step) => minutes % step === 0)
      .map((step) => scale(topics, minutes, step))
      .find((fitted) =>
        fitted.every(
          ({ plannedMinutes }) =>
            topicMinutesSchema.safeParse(plannedMinutes).success,
        ),
      ) ?? topics
  );
}
