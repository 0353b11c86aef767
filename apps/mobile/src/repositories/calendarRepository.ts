import { importWindow } from "@minutewell/domain/calendar/calendarEvent";
import { readStartingIn } from "@minutewell/domain/meeting/meetingLists";
import type { RecordReader } from "@minutewell/domain/record/recordReader";

/**
 * What an import depends on besides its events: the user's address, and the
 * meetings that an event may turn out to be. Null until the user's own record has arrived.
 */
export async function readImportOutline(
  reader: RecordReader,
  personId: string,
  now: number,
): Promise<string[] | null> {
  const self = await reader.get("person", personId);
  if (!self) return null;
  const meetings = (await readStartingIn(reader, importWindow(now)))
    .filter(({ deviceOnly }) => !deviceOnly)
    .map(({ id, title, startAt }) => `${id} ${startAt} ${title}`);
  return [self.email ?? "", ...meetings.sort()];
}
