import {
  type ItemFilter,
  readItemList,
} from "@minutewell/domain/actionItem/readItemList";
import { writeCsv } from "@minutewell/domain/exporting/csv";
import type { RecordReader } from "@minutewell/domain/record/recordReader";
import { dateAt } from "@minutewell/domain/time/wallClock";
import type { TFunction } from "i18next";

const columns = [
  "title",
  "owner",
  "email",
  "due",
  "status",
  "done",
  "meeting",
  "creator",
  "created",
] as const;

type Request = {
  personId: string;
  filter: ItemFilter;
  locale: string;
  timeZone: string;
  t: TFunction<"items">;
};

export async function writeItemsCsv(
  reader: RecordReader,
  { personId, filter, locale, timeZone, t }: Request,
): Promise<string> {
  const items = await readItemList(reader, personId, filter, Infinity);
  const people = await reader.getMany(
    "person",
    items.flatMap(({ ownerId, creatorId }) => [ownerId, creatorId]),
  );
  const origins = await reader.getMany(
    "meeting",
    items.map(({ originMeetingId }) => originMeetingId),
  );

  const rows = items.map((item) => {
    const origin = origins.get(item.originMeetingId);
    const cells = {
      title: item.title,
      owner: people.get(item.ownerId)?.name,
      email: people.get(item.ownerId)?.email,
      due: item.dueDate,
      status: t(`status.${item.status}`),
      done: item.doneAt === null ? null : dateAt(item.doneAt, timeZone),
      meeting: origin?.deleted ? null : origin?.title,
      creator: people.get(item.creatorId)?.name,
      created: dateAt(item.createdAt, timeZone),
    };
    return columns.map((column) => cells[column] ?? null);
  });
  return writeCsv([columns.map((name) => t(`csv.${name}`)), ...rows], locale);
}
