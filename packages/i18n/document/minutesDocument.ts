import type { MinutesSection, WordedMinutes } from "../minutes/wordedMinutes";
import type { Wording } from "../minutes/wordMinutes";
import type { DocumentSection, WordedDocument } from "./wordedDocument";

const forms: { [Kind in MinutesSection["kind"]]?: DocumentSection["form"] } = {
  attendees: "prose",
  kpis: "figures",
};

export function minutesDocument(
  { sections, ...head }: WordedMinutes,
  t: Wording["t"],
): WordedDocument {
  return {
    ...head,
    label: t("title"),
    sections: sections.flatMap<DocumentSection>(
      ({ kind, ...content }, place) => {
        const nested = kind === "topic";
        const section = { ...content, nested, form: forms[kind] ?? "bullets" };
        return nested && sections[place - 1]?.kind !== kind
          ? [
              { heading: t("sections.topic"), form: "prose", lines: [] },
              section,
            ]
          : section;
      },
    ),
  };
}
