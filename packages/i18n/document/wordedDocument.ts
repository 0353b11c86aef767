import type { MinutesLine, Status } from "../minutes/wordedMinutes";

export type DocumentLine = Pick<MinutesLine, "text" | "detail" | "status">;

export type DocumentSection = {
  heading: string;
  detail?: string;
  /** Stands under the last section that is not. */
  nested?: boolean;
  form: "prose" | "bullets" | "numbered" | "figures";
  lines: DocumentLine[];
};

/** Minutes or an agenda, ready to leave the app. Nothing in it is escaped. */
export type WordedDocument = {
  /** What kind of document it is, in words. */
  label: string;
  title: string;
  when: string;
  outcome?: Status;
  sections: DocumentSection[];
};
