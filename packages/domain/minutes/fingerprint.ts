import { derivedId } from "../record/derivedId";
import type { Minutes } from "./readMinutes";

/**
 * Changes when the minutes are corrected, but not when an item is completed or
 * carried on. It is stored in the clear, so notes count by revision, not by text.
 */
export function fingerprintOf(minutes: Minutes): string {
  const { meeting, invitees, topics, items, kpis, attachments } = minutes;
  const notes = [
    ...minutes.decisions,
    ...topics.flatMap((topic) => topic.notes),
    ...minutes.otherNotes,
    ...minutes.parkedNotes,
  ];
  const facts = [
    [meeting.title],
    ...invitees.map(({ participant: { id, attended } }) => [id, attended]),
    ...topics.map(({ id, title, parked }) => [id, title, parked]),
    ...notes.map((note) => [note.id, note.revision, note.topicId, note.parked]),
    ...items.map((item) => [item.id, item.title, item.ownerId, item.dueDate]),
    ...kpis.map(({ kpi, value }) => [kpi.id, Number(value)]),
    ...attachments.map(({ id, fileName }) => [id, fileName]),
  ];
  return derivedId("minutes", facts.map(String).sort().join("\n"));
}
