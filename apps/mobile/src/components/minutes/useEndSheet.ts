import type { Minutes } from "@minutewell/domain/minutes/readMinutes";
import { SECOND } from "@minutewell/domain/time/duration";
import { endMeeting } from "@minutewell/domain/timer/endMeeting";
import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { useCommand } from "../../hooks/useCommand";
import { useTick } from "../../hooks/useTick";
import { useWorkspace } from "../../session/WorkspaceContext";
import { useForgottenSince } from "../timer/useForgottenSince";
import { useMinutes } from "./useMinutes";
import { useShowMinutes } from "./useShowMinutes";

const STEP = 10 * SECOND;

export function useEndSheet(position: TimerPosition): {
  query: UseQueryResult<Minutes | null>;
  /** Offered for a meeting that was left running. */
  backdating: { time: string; on: boolean; set(on: boolean): void } | null;
  end(): Promise<void>;
} {
  const { id, endAt } = position.meeting;
  const run = useCommand();
  const showMinutes = useShowMinutes(id);
  const forgotten = useForgottenSince(position);
  const [on, set] = useState(true);
  const backdatedTo = on ? forgotten?.at : undefined;

  // The preview follows the clock in steps, one of which falls where the meeting turns late.
  const now = useTick(useWorkspace().clock, STEP, endAt);
  const stepStart = endAt + Math.floor((now - endAt) / STEP) * STEP;
  const stepped = Math.min(now, stepStart + 1);

  return {
    query: useMinutes(id, backdatedTo ?? stepped),
    backdating: forgotten && { time: forgotten.time, on, set },
    async end() {
      if (await run((editor) => endMeeting(editor, id, backdatedTo)))
        showMinutes();
    },
  };
}
