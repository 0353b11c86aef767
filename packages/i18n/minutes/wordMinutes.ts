import { formatKpiValue } from "@minutewell/domain/kpi/kpiText";
import type {
  Minutes,
  MinutesTopic,
} from "@minutewell/domain/minutes/readMinutes";
import type { AuthoredNote } from "@minutewell/domain/note/readNotes";
import { UNREADABLE_BODY } from "@minutewell/domain/note/unreadableBody";
import type { TFunction } from "i18next";

import type { Formats } from "../formats";
import { joinFacts } from "../joinFacts";
import type {
  MinutesLine,
  MinutesSection,
  Status,
  WordedMinutes,
} from "./wordedMinutes";

export type Wording = {
  t: TFunction<["minutes", "kpis"]>;
  formats: Formats;
  locale: string;
};
type Length = Pick<Minutes, "plannedMinutes" | "actualSeconds">;

export function wordMinutes(minutes: Minutes, wording: Wording): WordedMinutes {
  const { t, formats } = wording;
  const { meeting, startedAt, endedAt, topics } = minutes;
  const discussed = topics.filter(
    ({ parked, notes }) => !parked || notes.length > 0,
  );

  function section(
    kind: Exclude<MinutesSection["kind"], "topic">,
    lines: MinutesLine[],
    heading: string = t(`sections.${kind}`),
  ): MinutesSection[] {
    return lines.length > 0 ? [{ key: kind, kind, heading, lines }] : [];
  }

  function decisionLine(note: AuthoredNote): MinutesLine {
    const context = topics.find(({ id }) => id === note.topicId)?.title;
    return { ...noteLine(note, wording), detail: context, context };
  }

  return {
    title: meeting.title,
    when: wordPeriod(startedAt, endedAt, formats),
    outcome: outcomeOf(minutes, wording),
    sections: [
      ...section("attendees", attendeeLines(minutes, wording)),
      ...section("decisions", minutes.decisions.map(decisionLine)),
      ...section("items", itemLines(minutes, wording)),
      ...section("kpis", kpiLines(minutes, wording)),
      ...discussed.map((topic) => topicSection(topic, wording)),
      ...section(
        "notes",
        minutes.otherNotes.map((note) => noteLine(note, wording)),
        t(discussed.length > 0 ? "otherNotes" : "sections.notes"),
      ),
      ...section("parking", [
        ...topics.flatMap(({ id, title, parked }) =>
          parked ? { key: id, text: title } : [],
        ),
        ...minutes.parkedNotes.map((note) => noteLine(note, wording)),
      ]),
      ...section(
        "attachments",
        minutes.attachments.map(({ id, fileName }) => ({
          key: id,
          text: fileName,
        })),
      ),
    ],
  };
}

export function wordPeriod(
  from: number,
  to: number,
  { fullDate, time }: Formats,
): string {
  return joinFacts(fullDate(from), `${time(from)} – ${time(to)}`);
}

function noteLine(note: AuthoredNote, { t }: Wording): MinutesLine {
  const text = note.body === UNREADABLE_BODY ? t("unreadableNote") : note.body;
  return { key: note.id, text, note };
}

function lengthOf(
  { plannedMinutes, actualSeconds }: Length,
  { t }: Wording,
): string {
  const actual = Math.round(actualSeconds / 60);
  return t(actual > 0 ? "length" : "shortLength", {
    actual,
    planned: plannedMinutes,
  });
}

function outcomeOf(minutes: Minutes, wording: Wording): Status {
  const { onTime, actualSeconds, plannedMinutes } = minutes;
  const { t } = wording;
  // Without the reason, "Ran over · 40 of 45 min" would read as a mistake.
  const startedLate = !onTime && actualSeconds < plannedMinutes * 60;
  const startedEarly =
    onTime && Math.round(actualSeconds / 60) > plannedMinutes;
  return {
    label: joinFacts(
      t(onTime ? "onTime" : "ranOver"),
      startedLate && t("startedLate"),
      startedEarly && t("startedEarly"),
      lengthOf(minutes, wording),
    ),
    tone: onTime ? "green" : "amber",
  };
}

function topicSection(topic: MinutesTopic, wording: Wording): MinutesSection {
  const { t } = wording;
  return {
    key: topic.id,
    kind: "topic",
    heading: topic.title,
    detail: topic.reached
      ? joinFacts(topic.parked && t("parked"), lengthOf(topic, wording))
      : t("notReached"),
    lines: topic.notes.map((note) => noteLine(note, wording)),
  };
}

function attendeeLines({ invitees }: Minutes, { t }: Wording): MinutesLine[] {
  const [present, names] = [true, false].map((attended) =>
    invitees
      .filter(({ participant }) => participant.attended === attended)
      .map(({ person }) => person.name)
      .join(", "),
  );
  return [
    {
      key: "present",
      text: present || t("noAttendees"),
      detail: names ? t("absent", { names }) : undefined,
    },
  ];
}

function itemLines(
  { items, meeting }: Minutes,
  { t, formats }: Wording,
): MinutesLine[] {
  return items.map((item) => {
    const context =
      item.originMeetingId === meeting.id
        ? undefined
        : t("carriedFrom", { date: formats.shortDate(item.createdAt) });
    const due = t("due", { date: formats.shortDate(item.dueDate) });
    const detail = joinFacts(
      item.ownerName,
      due,
      context,
      item.status === "done" && t("done"),
    );
    return { key: item.id, text: item.title, detail, context, item };
  });
}

function kpiLines({ kpis }: Minutes, { t, locale }: Wording): MinutesLine[] {
  return kpis.map(({ kpi, value, band }) => ({
    key: kpi.id,
    text: kpi.name,
    detail: formatKpiValue(kpi, value, locale),
    status: {
      label: t(`kpis:bands.${band}`),
      tone: band === "yellow" ? "amber" : band,
    },
  }));
}
