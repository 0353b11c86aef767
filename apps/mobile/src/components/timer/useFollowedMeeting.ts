import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";
import { type StoreApi, useStore } from "zustand";

import { useKeptStore } from "../../hooks/useKeptStore";
import { useRecords } from "../../hooks/useRecords";
import { readFollowedPosition } from "../../repositories/liveRepository";

type LastOpened = { meetingId: string | null };

export function useLastOpened(): StoreApi<LastOpened> {
  return useKeptStore<LastOpened>("lastLiveMeeting", { meetingId: null });
}

/** The live meeting that the return bar and the timer's cues are about. */
export function useFollowedMeeting(): TimerPosition | null {
  const { meetingId } = useStore(useLastOpened());
  const { data } = useRecords(["followedMeeting", meetingId], (reader) =>
    readFollowedPosition(reader, meetingId),
  );
  return data ?? null;
}
