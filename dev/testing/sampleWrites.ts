import { create, type Write } from "@minutewell/domain/change/change";
import { kpiValueId } from "@minutewell/domain/kpi/kpiSchema";
import { participantId } from "@minutewell/domain/people/participantSchema";
import {
  type FieldsOf,
  recordKey,
} from "@minutewell/domain/record/entityRegistry";
import { seriesInviteeId } from "@minutewell/domain/series/seriesSchema";
import { HOUR } from "@minutewell/domain/time/duration";
import { v7 } from "uuid";

type Someone = { personId: string };
type Named = { id: string };

const START = Date.parse("2027-02-08T10:00:00Z");

export const keyOf = ({ entity, id }: Pick<Write, "entity" | "id">) =>
  recordKey(entity, id);

/** The least that creates a valid record of each entity. */
export const sample = {
  guest(by: Someone, fields?: Partial<FieldsOf<"person">>) {
    const personId = v7();
    const write = create("person", personId, {
      name: "Gia",
      creatorId: by.personId,
      ...fields,
    });
    return { ...write, personId };
  },
  series: (by: Someone) =>
    create("series", v7(), {
      title: "Leadership",
      creatorId: by.personId,
      source: "manual",
      timeZone: "UTC",
      lengthMinutes: 60,
    }),
  invitee: (series: Named, { personId }: Someone, order = 0) =>
    create("seriesInvitee", seriesInviteeId(series.id, personId), {
      seriesId: series.id,
      personId,
      order,
    }),
  standingTopic: (series: Named) =>
    create("seriesTopic", v7(), {
      seriesId: series.id,
      order: 0,
      title: "Sales",
      plannedMinutes: 5,
    }),
  kpi: (series: Named) =>
    create("kpi", v7(), {
      seriesId: series.id,
      order: 0,
      name: "Leads",
      valueType: "number",
      yellowTarget: "50",
      greenTarget: "80",
      higherIsBetter: true,
    }),
  meeting: (
    by: Someone,
    { startAt = START, ...fields }: Partial<FieldsOf<"meeting">> = {},
  ) =>
    create("meeting", v7(), {
      source: "manual",
      creatorId: by.personId,
      title: "Planning",
      startAt,
      endAt: startAt + HOUR,
      ...fields,
    }),
  participant: (meeting: Named, { personId }: Someone, order = 0) =>
    create("participant", participantId(meeting.id, personId), {
      meetingId: meeting.id,
      personId,
      order,
    }),
  topic: (meeting: Named, fields?: Partial<FieldsOf<"agendaTopic">>) =>
    create("agendaTopic", v7(), {
      meetingId: meeting.id,
      order: 0,
      title: "Budget",
      plannedMinutes: 5,
      ...fields,
    }),
  note: (
    meeting: Named,
    by: Someone,
    fields?: Partial<FieldsOf<"noteBlock">>,
  ) =>
    create("noteBlock", v7(), {
      meetingId: meeting.id,
      kind: "note",
      body: "Launch May",
      authorId: by.personId,
      createdAt: START,
      ...fields,
    }),
  item: (
    meeting: Named,
    by: Someone,
    fields?: Partial<FieldsOf<"actionItem">>,
  ) =>
    create("actionItem", v7(), {
      meetingId: meeting.id,
      originMeetingId: meeting.id,
      meetingIds: [meeting.id],
      title: "Call the vendor",
      ownerId: by.personId,
      creatorId: by.personId,
      createdAt: START,
      dueDate: "2027-02-09",
      ...fields,
    }),
  attachment: (
    meeting: Named,
    by: Someone,
    fields?: Partial<FieldsOf<"attachment">>,
  ) =>
    create("attachment", v7(), {
      meetingId: meeting.id,
      kind: "file",
      fileName: "plan.pdf",
      mimeType: "application/pdf",
      sizeBytes: 10,
      creatorId: by.personId,
      createdAt: START,
      ...fields,
    }),
  value: (kpi: Named, meeting: Named) =>
    create("kpiValue", kpiValueId(kpi.id, meeting.id), {
      meetingStartAt: START,
      kpiId: kpi.id,
      meetingId: meeting.id,
      value: "65.5",
      band: "yellow",
    }),
};

/** One record of every entity that a device can create, parents first. */
export function sampleOfEverything(by: Someone) {
  const person = sample.guest(by);
  const series = sample.series(by);
  const seriesTopic = sample.standingTopic(series);
  const kpi = sample.kpi(series);
  const meeting = sample.meeting(by, { seriesId: series.id });
  const agendaTopic = sample.topic(meeting, { seriesTopicId: seriesTopic.id });
  const topicId = agendaTopic.id;
  return {
    person,
    series,
    seriesInvitee: sample.invitee(series, person),
    seriesTopic,
    kpi,
    meeting,
    participant: sample.participant(meeting, person),
    agendaTopic,
    noteBlock: sample.note(meeting, by, { topicId }),
    actionItem: sample.item(meeting, by, { topicId, seriesId: series.id }),
    attachment: sample.attachment(meeting, by),
    kpiValue: sample.value(kpi, meeting),
  };
}
