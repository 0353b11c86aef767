import type {
  MinutesLine,
  MinutesSection,
} from "@minutewell/i18n/minutes/wordedMinutes";

export type MinutesRow = { key: string; section: MinutesSection } & (
  | { type: "heading" }
  | { type: "topic"; first: boolean; last: boolean }
  | { type: "line"; first: boolean; last: boolean; line: MinutesLine }
);

/** Each section is a card under its heading, except that the topics share one. */
export function minutesRows(sections: MinutesSection[]): MinutesRow[] {
  return sections.flatMap((section, place) => {
    const { key, kind, lines } = section;
    const isTopic = kind === "topic";
    const opens = sections[place - 1]?.kind !== kind;
    const closes = sections[place + 1]?.kind !== kind;
    const rows: MinutesRow[] = lines.map((line, index) => ({
      type: "line",
      key: `${kind}/${line.key}`,
      section,
      line,
      first: !isTopic && index === 0,
      last: closes && index === lines.length - 1,
    }));
    if (isTopic)
      rows.unshift({
        type: "topic",
        key,
        section,
        first: opens,
        last: closes && rows.length === 0,
      });
    if (opens) rows.unshift({ type: "heading", key: kind, section });
    return rows;
  });
}
