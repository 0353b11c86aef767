import { readRaisedItems } from "@minutewell/domain/meeting/readRaisedItems";
import { readNotes } from "@minutewell/domain/note/readNotes";
import type { ReactNode } from "react";

import { useRecords } from "../../hooks/useRecords";
import type { PanelProps } from "../../navigation/panel";
import { Loaded } from "../common/Loaded";
import { NoteStreamList } from "../notes/NoteStreamList";

export function NotesPanel({ meeting, position }: PanelProps): ReactNode {
  const query = useRecords(["meetingEntries", meeting.id], async (reader) => {
    const [notes, items] = await Promise.all([
      readNotes(reader, meeting.id),
      readRaisedItems(reader, meeting.id),
    ]);
    return [...notes.filter(({ parked }) => !parked), ...items].sort(
      (a, b) => a.createdAt - b.createdAt,
    );
  });
  return (
    <Loaded query={query}>
      {(entries) => <NoteStreamList position={position} entries={entries} />}
    </Loaded>
  );
}
