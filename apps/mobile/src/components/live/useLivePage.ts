import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";
import { useIsFocused } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { usePorts } from "../../contexts/PortsContext";
import { usePageTitle } from "../../hooks/usePageTitle";
import { useRecords } from "../../hooks/useRecords";
import type { PageProps } from "../../navigation/routes";
import { readMeetingPosition } from "../../repositories/liveRepository";
import { useLastOpened } from "../timer/useFollowedMeeting";

export function useLivePage({ route, navigation }: PageProps<"Live">): {
  query: UseQueryResult<TimerPosition | null>;
  position: TimerPosition | null;
} {
  const { meetingId } = route.params;
  const { screenWake } = usePorts();
  const lastOpened = useLastOpened();
  const focused = useIsFocused();
  const query = useRecords(["meetingPosition", meetingId], (reader) =>
    readMeetingPosition(reader, meetingId),
  );
  const { status, title } = query.data?.meeting ?? {};

  // A meeting that someone else ends stays open, so nobody loses what they are typing.
  const [seenLiveId, setSeenLiveId] = useState<string>();
  if (status === "live" && seenLiveId !== meetingId) setSeenLiveId(meetingId);
  const stays = seenLiveId === meetingId;

  useEffect(() => {
    if (!status || stays) return;
    navigation.replace(status === "ended" ? "Minutes" : "Meeting", {
      meetingId,
    });
  }, [navigation, meetingId, status, stays]);

  usePageTitle(title);

  useEffect(() => {
    if (!focused || status !== "live") return;
    lastOpened.setState({ meetingId });
    return screenWake.hold();
  }, [focused, status, meetingId, lastOpened, screenWake]);

  return { query, position: (stays && query.data) || null };
}
