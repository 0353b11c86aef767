import type { ActionItem } from "@minutewell/domain/actionItem/actionItemSchema";
import type { AgendaTopic } from "@minutewell/domain/agenda/agendaTopicSchema";
import { groupByTopic } from "@minutewell/domain/minutes/groupByTopic";
import type { AuthoredNote } from "@minutewell/domain/note/readNotes";
import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";

export type Entry = AuthoredNote | ActionItem;

export type StreamRow = { key: string; topic: AgendaTopic | null } & (
  | { type: "heading" | "hint" }
  | { type: "entry"; entry: Entry; first: boolean; last: boolean }
);

/** All that was written so far in agenda order, with a place for the running topic even while it is empty. */
export function streamRows(
  { topics, topic: current }: TimerPosition,
  entries: Entry[],
): StreamRow[] {
  const groups = groupByTopic(topics, entries).filter(
    ({ topic, entries }) => entries.length > 0 || topic?.id === current?.id,
  );
  return groups.flatMap(({ topic, entries }) => {
    const rows: StreamRow[] = entries.map((entry, index) => ({
      type: "entry",
      key: entry.id,
      topic,
      entry,
      first: index === 0,
      last: index === entries.length - 1,
    }));
    if (rows.length === 0) rows.push({ type: "hint", key: "hint", topic });
    // Alone, the running topic is named by the timer above it.
    if (groups.length > 1)
      rows.unshift({ type: "heading", key: topic?.id ?? "other", topic });
    return rows;
  });
}
