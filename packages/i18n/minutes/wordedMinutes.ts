import type { ActionItem } from "@minutewell/domain/actionItem/actionItemSchema";
import type { AuthoredNote } from "@minutewell/domain/note/readNotes";

export type Status = { label: string; tone: "green" | "amber" | "red" };

export type MinutesLine = {
  /** The id of the record that the line is about, if there is one. */
  key: string;
  /** May span lines. */
  text: string;
  detail?: string;
  status?: Status;
  /** For a view that lets the line be corrected. */
  note?: AuthoredNote;
  item?: ActionItem;
  /** The part of `detail` that such a view cannot tell from the record. */
  context?: string;
};

export type MinutesSection = {
  /** A topic's id, or else the kind. */
  key: string;
  kind:
    | "attendees"
    | "decisions"
    | "items"
    | "kpis"
    | "topic"
    | "notes"
    | "parking"
    | "attachments";
  heading: string;
  detail?: string;
  /** Only a topic can be without. */
  lines: MinutesLine[];
};

/** Minutes as plain text, for any renderer. Nothing in it is escaped. */
export type WordedMinutes = {
  title: string;
  when: string;
  outcome: Status;
  sections: MinutesSection[];
};
