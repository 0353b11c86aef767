import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { usePorts } from "../../contexts/PortsContext";
import { Text } from "../common/Text";
import { useAnnouncement } from "../common/useAnnouncement";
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

  const message = t(`spoken.${phase}`, { title });
  useAnnouncement(message);
  if (Platform.OS !== "web") return null;
  return (
    <View
      aria-live="polite"
      className="absolute h-px w-px overflow-hidden opacity-0"
    >
      <Text>{message}</Text>
    </View>
  );
}
