import type { Minutes } from "@minutewell/domain/minutes/readMinutes";
import { SECOND } from "@minutewell/domain/time/duration";
import { endMeeting } from "@minutewell/domain/timer/endMeeting";
import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { useCommand } from "../../hooks/useCommand";
import { useTick } from "../../hooks/useTick";
import { useWorkspace } from "../../session/WorkspaceContext";
import { useSendMinutes } from "../delivery/useSendMinutes";
import { useForgottenSince } from "../timer/useForgottenSince";
import { useMinutes } from "./useMinutes";
import { useShowMinutes } from "./useShowMinutes";

const STEP = 10 * SECOND;

export function useEndSheet(position: TimerPosition): {
  query: UseQueryResult<Minutes | null>;
  /** Offered for a meeting that was left running. */
  backdating: { time: string; on: boolean; set(on: boolean): void } | null;
  /** Null where there is nobody to send to, or no account to send with. */
  endAndSend: (() => Promise<void>) | null;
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

  const send = useSendMinutes(id);
  const { account } = useWorkspace();
  const query = useMinutes(id, backdatedTo ?? stepped);
  // While the preview loads, so that the buttons do not change places under a thumb.
  const maySend = account && query.data?.recipients.length !== 0;

  async function end(then?: () => Promise<void>): Promise<void> {
    if (!(await run((editor) => endMeeting(editor, id, backdatedTo)))) return;
    await then?.();
    showMinutes();
  }

  return {
    query,
    backdating: forgotten && { time: forgotten.time, on, set },
    endAndSend: maySend ? () => end(send) : null,
    end: () => end(),
  };
}
