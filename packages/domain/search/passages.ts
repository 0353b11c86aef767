import type { Meeting } from "../meeting/meetingSchema";
import type { EntityName } from "../record/entityDefinition";
import type { AnyRecord, RecordOf } from "../record/entityRegistry";
import type { RecordReader } from "../record/recordReader";

export type PassageKind = "title" | "topic" | "note" | "decision" | "item";

/** The text that a record can be found by. */
export type Passage = {
  id: string;
  meetingId: string;
  kind: PassageKind;
  text: string;
  parked?: boolean;
  /** What dates the results: their meeting, or else their item. */
  at?: number;
};

const passageRules: {
  [E in EntityName]?: (record: RecordOf<E>) => Passage;
} = {
  meeting({ id, title, startAt }) {
    return { id, meetingId: id, kind: "title", text: title, at: startAt };
  },
  agendaTopic({ id, meetingId, title, parked }) {
    return { id, meetingId, kind: "topic", text: title, parked };
  },
  noteBlock({ id, meetingId, kind, body, parked }) {
    return { id, meetingId, kind, text: body, parked };
  },
  // However often it is carried over, an item is found once: where it began.
  actionItem({ id, originMeetingId: meetingId, title, createdAt }) {
    return { id, meetingId, kind: "item", text: title, at: createdAt };
  },
};

export function passageOf(
  entity: EntityName,
  record: AnyRecord | null | undefined,
): Passage | undefined {
  if (!record || record.removed || record.deleted) return undefined;
  return passageRules[entity]?.(record as never);
}

export type MeetingPassages = {
  meetingId: string;
  /** Null for items whose meeting was deleted, or is not the user's to see. */
  meeting: Meeting | null;
  passages: Passage[];
};

export async function readPassages(
  reader: RecordReader,
  meetingId: string,
): Promise<MeetingPassages> {
  const [meeting, topics, notes, items] = await Promise.all([
    reader.get("meeting", meetingId),
    reader.list("topicsOfMeeting", { key: meetingId }),
    reader.list("notesOfMeeting", { key: meetingId }),
    reader.list("itemsOfMeeting", { key: meetingId }),
  ]);
  const passages = [
    passageOf("meeting", meeting),
    ...topics.map((topic) => passageOf("agendaTopic", topic)),
    ...notes.map((note) => passageOf("noteBlock", note)),
    ...items.map((item) => passageOf("actionItem", item)),
  ].filter((passage): passage is Passage => passage?.meetingId === meetingId);
  return {
    meetingId,
    meeting: meeting && !meeting.deleted ? meeting : null,
    passages,
  };
}
