import { groupBy } from "@minutewell/domain/groupBy";
import { readStartingIn } from "@minutewell/domain/meeting/meetingLists";
import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import type { RecordReader } from "@minutewell/domain/record/recordReader";

/**
 * What an import depends on besides its events: the user's address, and the
 * meetings that an event may turn out to be. Null until the user's own record has arrived.
 */
export async function readImportOutline(
  reader: RecordReader,
  personId: string,
  eventStarts: number[],
): Promise<string[] | null> {
  const self = await reader.get("person", personId);
  if (!self) return null;
  if (eventStarts.length === 0) return [];
  const meetings = await readStartingIn(reader, {
    from: Math.min(...eventStarts),
    before: Math.max(...eventStarts) + 1,
  });
  const byStart = groupBy(meetings, ({ startAt }) => startAt);

  // Adopting an event leaves the outline as it is, so that no import slows the start of a meeting.
  const isOwnEvent = ({ source, creatorId, cancelled }: Meeting): boolean =>
    source === "device" && creatorId === personId && !cancelled;
  const lines = [...new Set(eventStarts)]
    .map((startAt): Meeting[] => byStart.get(startAt) ?? [])
    .filter((group) => group.length > 1 || !group.every(isOwnEvent))
    .flat()
    .filter(({ deviceOnly }) => !deviceOnly)
    .map(({ id, title, cancelled }) => `${id} ${cancelled} ${title}`);
  return [self.email ?? "", ...lines.sort()];
}
