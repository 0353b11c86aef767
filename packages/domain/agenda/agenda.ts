import type { Meeting } from "../meeting/meetingSchema";
import type { RecordReader } from "../record/recordReader";
import { MINUTE } from "../time/duration";
import type { AgendaTopic } from "./agendaTopicSchema";

export const DEFAULT_TOPIC_MINUTES = 5;

export type NewTopic = Pick<AgendaTopic, "title" | "plannedMinutes">;

/** All in minutes. */
export type Plan = { planned: number; scheduled: number; over: number };

/** A meeting's topics in order, parked ones included. */
export async function readTopics(
  reader: RecordReader,
  meetingId: string,
): Promise<AgendaTopic[]> {
  const topics = await reader.list("topicsOfMeeting", { key: meetingId });
  return topics.filter(({ removed }) => !removed);
}

/** Parked topics leave the total. */
export function plannedTotal(
  topics: readonly (NewTopic & { parked?: boolean })[],
): number {
  return topics.reduce(
    (total, topic) => total + (topic.parked ? 0 : topic.plannedMinutes),
    0,
  );
}

export function scheduledMinutes({
  startAt,
  endAt,
}: Pick<Meeting, "startAt" | "endAt">): number {
  return Math.round((endAt - startAt) / MINUTE);
}

export function planOf(meeting: Meeting, topics: readonly AgendaTopic[]): Plan {
  const planned = plannedTotal(topics);
  const scheduled = scheduledMinutes(meeting);
  return { planned, scheduled, over: Math.max(0, planned - scheduled) };
}
