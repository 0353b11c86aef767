import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import type { RecordReader } from "@minutewell/domain/record/recordReader";
import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";
import type { ComponentType } from "react";

export type PanelName =
  "notes" | "agenda" | "items" | "people" | "kpis" | "parking" | "files";

export type PanelProps = { meeting: Meeting; position: TimerPosition };

/** A tab on a phone, and a part of a side column in a wide window. */
export type Panel = {
  name: PanelName;
  /** Brings its own `Section` headings. What surrounds it scrolls. */
  Content: ComponentType<PanelProps>;
  column: "left" | "right";
  appliesTo?(meeting: Meeting): boolean;
  /** Follows the name on the tab, unless it is zero or empty. */
  readCount?(reader: RecordReader, meeting: Meeting): Promise<number | string>;
};
