import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import type {
  MeetingPassages,
  Passage,
} from "@minutewell/domain/search/passages";

export type ResultRow = {
  key: string;
  meeting: Meeting | null;
  /** Null in the row that heads a meeting's card. */
  passage: Passage | null;
  last: boolean;
};

/** A card for each meeting. A match in its title shows in the card's heading. */
export function resultRows(meetings: MeetingPassages[]): ResultRow[] {
  return meetings.flatMap(({ meetingId, meeting, passages }) =>
    [null, ...passages.filter(({ kind }) => kind !== "title")].map(
      (passage, place, all) => ({
        key: passage?.id ?? meetingId,
        meeting,
        passage,
        last: place === all.length - 1,
      }),
    ),
  );
}
