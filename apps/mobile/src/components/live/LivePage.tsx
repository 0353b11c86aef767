import type { ReactNode } from "react";

import type { PageProps } from "../../navigation/routes";
import { Loaded } from "../common/Loaded";
import { Screen } from "../common/Screen";
import { BackHeader } from "../common/ScreenHeader";
import { LiveMeeting } from "./LiveMeeting";
import { MeetingGone } from "./MeetingGone";
import { useLivePage } from "./useLivePage";

export function LivePage(props: PageProps<"Live">): ReactNode {
  const { query, position } = useLivePage(props);
  if (position)
    return <LiveMeeting key={position.meeting.id} position={position} />;
  return (
    <Screen header={<BackHeader />}>
      <Loaded query={query}>{(found) => !found && <MeetingGone />}</Loaded>
    </Screen>
  );
}
