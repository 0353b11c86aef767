import type { ReactNode } from "react";

import type { PageProps } from "../../navigation/routes";
import { MeetingAbsent } from "../meeting/MeetingAbsent";
import { LiveMeeting } from "./LiveMeeting";
import { useLivePage } from "./useLivePage";

export function LivePage(props: PageProps<"Live">): ReactNode {
  const { query, position } = useLivePage(props);
  if (!position) return <MeetingAbsent query={query} />;
  return <LiveMeeting key={position.meeting.id} position={position} />;
}
