import type { Write } from "../change/change";
import type { Editor } from "../change/editor";
import type { RecordReader } from "../record/recordReader";
import type {
  CalendarEvent,
  CalendarSource,
  CalendarWindow,
} from "./calendarEvent";

/** What a calendar last said. Only a difference from it is written, so a stale calendar undoes nothing. */
export type Seen = { title: string; addresses: string[] };

export type Pairing = Seen & {
  meetingId: string;
  seriesKey: string | null;
  startAt: number;
  endAt: number;
  /** The meeting has been seen as more than a device's own copy of the event. */
  shared: boolean;
  /** The event has left the calendar. */
  gone: boolean;
};

/** What one import of a calendar hands to the next. Plain JSON. */
export type CalendarMemory = {
  /** The end of the last window that was read completely. */
  readBefore: number;
  events: Record<string, Pairing>;
  series: Record<string, Seen & { seriesId: string }>;
};

/** One reading of one calendar. */
export type CalendarPass = {
  source: CalendarSource;
  window: CalendarWindow;
  events: readonly CalendarEvent[];
  /** Every event of the window is there, so a missing one has been deleted. */
  complete: boolean;
  memory: CalendarMemory | null;
  /** The user's, for new series. */
  timeZone: string;
  /** The title of an event that has none. */
  untitled: string;
  /** On the server: all records, since the user may not create one that is hidden from them. */
  company?: RecordReader;
};

export type Importer = CalendarPass & {
  editor: Editor;
  /** Null without an account. */
  ownAddress: string | null;
  ownIds: string[];
  isMe(personId: string): boolean;
  /** The people found so far, by address. */
  personIds: Map<string, string>;
  /** What creates each series that is new, by its id. It is written with the meetings. */
  newSeries: Map<string, Write[]>;
};
