import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import SkipBack from "lucide-react-native/icons/skip-back";
import SkipForward from "lucide-react-native/icons/skip-forward";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useReadOnly } from "../../session/useSyncStatus";
import { Button } from "../common/Button";
import { IconButton } from "../common/IconButton";
import { TimerFace, TimerLine } from "./TimerFace";
import { useTimerActions } from "./useTimerActions";

type Props = {
  position: TimerPosition;
  /** One line high, to leave room for a keyboard. */
  compact: boolean;
};

/** The buttons are made here, outside the face, so that a tick does not render them again. */
export function TimerCard({ position, compact }: Props): ReactNode {
  const { t } = useTranslation("live");
  const readOnly = useReadOnly();
  const actions = useTimerActions(position);
  const { timer, place, agenda } = position;
  const next = {
    label: t("timer.next"),
    disabled: readOnly || place + 1 >= agenda.length,
    onPress: actions.next,
  };
  const pause = (
    <IconButton
      outlined={!compact}
      disabled={readOnly}
      icon={timer.paused ? Play : Pause}
      label={t(timer.paused ? "timer.resume" : "timer.pause")}
      onPress={actions.pause}
    />
  );

  if (compact) {
    return (
      <TimerLine position={position}>
        {pause}
        <IconButton icon={SkipForward} {...next} />
      </TimerLine>
    );
  }
  return (
    <TimerFace position={position}>
      <View className="flex-row items-center gap-2.5">
        <IconButton
          outlined
          icon={SkipBack}
          label={t("timer.previous")}
          disabled={readOnly || place < 1}
          onPress={actions.previous}
        />
        {pause}
        <Button className="flex-1" iconAfter={SkipForward} {...next} />
      </View>
    </TimerFace>
  );
}
