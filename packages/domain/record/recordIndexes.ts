import type { EntityName } from "./entityDefinition";
import type { FieldsOf, RecordOf } from "./entityRegistry";

type IndexOn<E extends EntityName> = {
  entity: E;
  /** Groups records by this field; a list field puts a record in several groups. */
  by?: keyof FieldsOf<E>;
  /** Orders a group by this whole number or ASCII text, then by id. */
  sort?: keyof FieldsOf<E>;
  /** Holds only records whose fields have one of these values. */
  where?: { [Field in keyof FieldsOf<E>]?: readonly FieldsOf<E>[Field][] };
};

/** Every way in which records are looked up, on a device and on the server. */
export const recordIndexes = {
  people: { entity: "person" },
  membersEver: { entity: "person", where: { creatorId: [null] } },
  peopleOfUser: { entity: "person", by: "userId" },
  peopleWithEmail: { entity: "person", by: "email" },
  peopleKnownByName: { entity: "person", by: "name", where: { email: [null] } },

  series: { entity: "series" },
  inviteesOfSeries: { entity: "seriesInvitee", by: "seriesId" },
  topicsOfSeries: { entity: "seriesTopic", by: "seriesId", sort: "order" },

  kpis: { entity: "kpi" },
  kpisOfSeries: { entity: "kpi", by: "seriesId", sort: "order" },
  valuesOfKpi: {
    entity: "kpiValue",
    by: "kpiId",
    sort: "meetingStartAt",
    where: { removed: [false] },
  },
  valuesOfMeeting: { entity: "kpiValue", by: "meetingId" },

  meetingsWithStatus: {
    entity: "meeting",
    by: "status",
    sort: "startAt",
    where: { deleted: [false] },
  },
  meetingsOfCreator: { entity: "meeting", by: "creatorId" },
  meetingsOfSeries: { entity: "meeting", by: "seriesId", sort: "startAt" },
  slotsOfSeries: { entity: "meeting", by: "seriesId", sort: "slot" },
  unendedMeetingsOfSeries: {
    entity: "meeting",
    by: "seriesId",
    sort: "startAt",
    where: {
      status: ["scheduled", "live"],
      cancelled: [false],
      deleted: [false],
    },
  },
  heldMeetingsOfSeries: {
    entity: "meeting",
    by: "seriesId",
    sort: "startAt",
    where: { status: ["live", "ended"], deleted: [false] },
  },

  participantsOfMeeting: {
    entity: "participant",
    by: "meetingId",
    sort: "order",
  },
  participationsOfPerson: { entity: "participant", by: "personId" },
  topicsOfMeeting: { entity: "agendaTopic", by: "meetingId", sort: "order" },
  notesOfMeeting: { entity: "noteBlock", by: "meetingId", sort: "createdAt" },
  attachmentsOfMeeting: {
    entity: "attachment",
    by: "meetingId",
    sort: "createdAt",
  },

  itemsOfMeeting: { entity: "actionItem", by: "meetingIds", sort: "createdAt" },
  itemsOfCreator: { entity: "actionItem", by: "creatorId" },
  openItemsOfOwner: {
    entity: "actionItem",
    by: "ownerId",
    sort: "dueDate",
    where: { status: ["open"], removed: [false] },
  },
  openItems: {
    entity: "actionItem",
    sort: "dueDate",
    where: { status: ["open"], removed: [false] },
  },
  doneItemsOfOwner: {
    entity: "actionItem",
    by: "ownerId",
    sort: "doneAt",
    where: { status: ["done"], removed: [false] },
  },
  doneItems: {
    entity: "actionItem",
    sort: "doneAt",
    where: { status: ["done"], removed: [false] },
  },
  openItemsOfSeries: {
    entity: "actionItem",
    by: "seriesId",
    where: { status: ["open"], removed: [false] },
  },
} as const satisfies Record<
  string,
  { [E in EntityName]: IndexOn<E> }[EntityName]
>;

export type IndexName = keyof typeof recordIndexes;
export type IndexedRecord<I extends IndexName> = RecordOf<
  (typeof recordIndexes)[I]["entity"]
>;

export type AnyIndex = {
  entity: EntityName;
  by?: string;
  sort?: string;
  where?: Record<string, readonly unknown[]>;
};
