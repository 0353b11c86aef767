import { planOf } from "@minutewell/domain/agenda/agenda";
import type { Agenda } from "@minutewell/domain/exporting/readAgenda";
import { MINUTE } from "@minutewell/domain/time/duration";
import type { TFunction } from "i18next";

import type { Formats } from "../formats";
import { joinFacts } from "../joinFacts";
import { wordPeriod } from "../minutes/wordMinutes";
import type { DocumentSection, WordedDocument } from "./wordedDocument";

export function agendaDocument(
  { meeting, invitees, topics, openItems }: Agenda,
  t: TFunction<["exporting", "minutes", "common"]>,
  formats: Formats,
): WordedDocument {
  let startAt = meeting.startAt;
  const timetable = topics.flatMap(({ title, plannedMinutes, parked }) => {
    if (parked) return [];
    const length = t("common:minutes", { count: plannedMinutes });
    const detail = joinFacts(formats.time(startAt), length);
    startAt += plannedMinutes * MINUTE;
    return { text: title, detail };
  });

  const sections: DocumentSection[] = [
    {
      heading: t("agenda.invitees"),
      form: "prose",
      lines: [{ text: invitees.map(({ person }) => person.name).join(", ") }],
    },
    {
      heading: t("minutes:sections.topic"),
      detail: t("agenda.planned", planOf(meeting, topics)),
      form: "numbered",
      lines: timetable,
    },
    {
      heading: t("agenda.openItems"),
      form: "bullets",
      lines: openItems.map(({ title, ownerName, dueDate }) => ({
        text: title,
        detail: joinFacts(
          ownerName,
          t("minutes:due", { date: formats.shortDate(dueDate) }),
        ),
      })),
    },
    {
      heading: t("minutes:sections.parking"),
      form: "bullets",
      lines: topics.flatMap(({ title, parked }) =>
        parked ? { text: title } : [],
      ),
    },
  ];
  return {
    label: t("agenda.label"),
    title: meeting.title,
    when: wordPeriod(meeting.startAt, meeting.endAt, formats),
    sections: sections.filter(({ lines }) => lines.length > 0),
  };
}
