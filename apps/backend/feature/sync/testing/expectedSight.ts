import { readWholeCompany } from "@minutewell/domain/company/wholeCompany";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import {
  type AnyRecord,
  type RecordOf,
  recordKey,
} from "@minutewell/domain/record/entityRegistry";

import type { Repositories } from "../../../port/database";
import type { FeedOwner } from "../../record/feedRepository";
import { createRecordCache } from "../../record/recordCache";
import { openCompanyState } from "../../record/recordSources";

/** Every stored record of a company, by `entity/id`. */
export async function readStored(database: Repositories, companyId: string) {
  const state = openCompanyState(database, companyId, createRecordCache());
  const whole = await readWholeCompany(state);
  whole.set("company", [
    ...(await state.stored.getMany("company", [companyId])).values(),
  ]);
  return new Map(
    [...whole].flatMap(([entity, records]) =>
      records.map((record) => [recordKey(entity, record.id), record] as const),
    ),
  );
}

/** What a user may see, worked out from scratch and without the server's access rules. */
export function expectedSight(
  stored: Map<string, AnyRecord>,
  { userId }: Pick<FeedOwner, "userId">,
) {
  const seen = new Map<string, AnyRecord>();
  const all = <E extends EntityName>(entity: E) =>
    [...stored].flatMap(([key, record]) =>
      key.startsWith(`${entity}/`) ? [record as RecordOf<E>] : [],
    );
  function see<E extends EntityName>(
    entity: E,
    may: (record: RecordOf<E>) => boolean,
  ) {
    const records = all(entity).filter(may);
    for (const record of records)
      seen.set(recordKey(entity, record.id), record);
    return records;
  }
  const isMe = (id: string | null) =>
    stored.get(`person/${id}`)?.userId === userId;
  const invitesMe = (row: { personId: string; removed: boolean }) =>
    isMe(row.personId) && !row.removed;

  const invitations = all("participant").filter(invitesMe);
  const meetings = see(
    "meeting",
    ({ id, creatorId }) =>
      isMe(creatorId) || invitations.some((row) => row.meetingId === id),
  );
  const inMyMeeting = (part: { meetingId: string }) =>
    seen.has(`meeting/${part.meetingId}`);
  const participants = see("participant", inMyMeeting);
  for (const entity of [
    "agendaTopic",
    "noteBlock",
    "attachment",
    "kpiValue",
  ] as const) {
    see(entity, inMyMeeting);
  }
  const items = see(
    "actionItem",
    ({ ownerId, creatorId, meetingIds }) =>
      isMe(ownerId) ||
      isMe(creatorId) ||
      meetingIds.some((meetingId) => inMyMeeting({ meetingId })),
  );

  const standing = all("seriesInvitee").filter(invitesMe);
  see(
    "series",
    ({ id, creatorId }) =>
      isMe(creatorId) || standing.some((row) => row.seriesId === id),
  );
  const inMySeries = (part: { seriesId: string }) =>
    seen.has(`series/${part.seriesId}`);
  const invitees = see("seriesInvitee", inMySeries);
  see("seriesTopic", inMySeries);
  see("series", ({ id }) => meetings.some(({ seriesId }) => seriesId === id));
  see("kpi", inMySeries);

  const named = [
    ...[...participants, ...invitees].map(({ personId }) => personId),
    ...items.map(({ ownerId }) => ownerId),
  ];
  see(
    "person",
    ({ id, creatorId }) =>
      !creatorId || isMe(id) || isMe(creatorId) || named.includes(id),
  );
  see("company", () => true);
  return seen;
}
