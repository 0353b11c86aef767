import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { usePorts } from "../../contexts/PortsContext";
import { Spoken } from "../common/Spoken";
import { useCountdown } from "./useCountdown";
import { useFollowedMeeting } from "./useFollowedMeeting";

/** On whatever screen is open: a tap at one minute and at zero, and words for a screen reader. */
export function TimerCues(): ReactNode {
  const position = useFollowedMeeting();
  return position && <Cues position={position} />;
}

function Cues({ position }: { position: TimerPosition }): ReactNode {
  const { t } = useTranslation("live");
  const { haptics } = usePorts();
  const { phase } = useCountdown(position);
  const { id, title } = position.topic ?? position.meeting;
  const before = useRef({ id, phase });

  useEffect(() => {
    const ranInto = before.current.id === id && before.current.phase !== phase;
    before.current = { id, phase };
    if (ranInto && phase !== "running") {
      haptics.play(phase === "overtime" ? "alarm" : "warning");
    }
  }, [haptics, id, phase]);

  const state = position.timer.paused ? "paused" : phase;
  return <Spoken message={t(`spoken.${state}`, { title })} />;
}
