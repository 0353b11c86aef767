import type { RecordReader } from "../record/recordReader";

export type MeetingContents = Record<
  "topics" | "notes" | "files" | "values" | "items",
  number
>;

/** What a meeting holds. Deleting it takes all but the action items. */
export async function countContents(
  reader: RecordReader,
  meetingId: string,
): Promise<MeetingContents> {
  const query = { key: meetingId };
  const count = (
    records: { id: string; removed?: boolean; deleted?: boolean }[],
  ): number =>
    records.filter(({ removed, deleted }) => !removed && !deleted).length;
  return {
    topics: count(await reader.list("topicsOfMeeting", query)),
    notes: count(await reader.list("notesOfMeeting", query)),
    files: count(await reader.list("attachmentsOfMeeting", query)),
    values: count(await reader.list("valuesOfMeeting", query)),
    items: count(await reader.list("itemsOfMeeting", query)),
  };
}
