import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import type { RecordReader } from "@minutewell/domain/record/recordReader";

import { useFormats } from "../../contexts/FormatsContext";
import { useRecords } from "../../hooks/useRecords";
import { useWorkspace } from "../../session/WorkspaceContext";

/** What `read` finds for a meeting of a series; nothing while it loads, or for a single meeting. */
export function useOccurrenceRead<Data extends object | null>(
  name: string,
  meetingId: string,
  read: (reader: RecordReader, meeting: Meeting, now: number) => Promise<Data>,
): Data | null | undefined {
  const { clock } = useWorkspace();
  const { today } = useFormats();
  return useRecords([name, meetingId, today], async (reader) => {
    const meeting = await reader.get("meeting", meetingId);
    return meeting?.seriesId ? read(reader, meeting, clock.now()) : null;
  }).data;
}
