import type { ReactNode } from "react";

import { useRecords } from "../../hooks/useRecords";
import {
  type MeetingDetail,
  readMeetingDetail,
} from "../../repositories/meetingRepository";
import { useWorkspace } from "../../session/WorkspaceContext";
import { MeetingAbsent } from "./MeetingAbsent";

type Props = {
  meetingId: string;
  children(detail: MeetingDetail): ReactNode;
};

/** The screen of a meeting that is loading, unreadable or gone; otherwise its children. */
export function WithMeeting({ meetingId, children }: Props): ReactNode {
  const { personId } = useWorkspace();
  const query = useRecords(["meetingDetail", meetingId], (reader) =>
    readMeetingDetail(reader, meetingId, personId),
  );
  if (query.isSuccess && query.data) return children(query.data);
  return <MeetingAbsent query={query} />;
}
