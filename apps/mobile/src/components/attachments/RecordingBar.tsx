import { SECOND } from "@minutewell/domain/time/duration";
import { formatSeconds } from "@minutewell/domain/timer/countdown";
import type { RunningRecording } from "@minutewell/sync/files/meetingRecorder";
import CircleStop from "lucide-react-native/icons/circle-stop";
import Mic from "lucide-react-native/icons/mic";
import MicOff from "lucide-react-native/icons/mic-off";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { usePorts } from "../../contexts/PortsContext";
import { useIsCramped } from "../../hooks/useIsCramped";
import { useTick } from "../../hooks/useTick";
import { useWorkspace } from "../../session/WorkspaceContext";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

/** Says on every screen that the microphone is on. */
export function RecordingBar(): ReactNode {
  const { recorder } = useWorkspace().files;
  const running = useStore(recorder.running);
  return running && <Bar running={running} onStop={recorder.stop} />;
}

function Bar({
  running,
  onStop,
}: {
  running: RunningRecording;
  onStop(): void;
}): ReactNode {
  const { t } = useTranslation("attachments");
  const { clock, screenWake } = usePorts();
  useTick(clock, SECOND / 2);
  // Where recording in the background is not allowed, a locked screen would pause it.
  useEffect(() => screenWake.hold(), [screenWake]);
  const cramped = useIsCramped();
  const { seconds, paused } = running.read();
  return (
    <View className="flex-row items-center gap-2.5 bg-red-tint pl-4">
      <Icon icon={paused ? MicOff : Mic} tone="red" size={17} />
      <Text
        variant={cramped ? "tag" : "strong"}
        tone="red"
        tabular
        className="flex-1"
      >
        {t(paused ? "recording.paused" : "recording.running")} ·{" "}
        {formatSeconds(Math.floor(seconds))}
      </Text>
      <Touchable
        aria-label={t("recording.stop")}
        className="min-h-11 flex-row items-center gap-1.5 px-4"
        onPress={onStop}
      >
        <Icon icon={CircleStop} tone="red" size={cramped ? 28 : 17} />
        {!cramped && (
          <Text variant="strong" tone="red">
            {t("recording.stopShort")}
          </Text>
        )}
      </Touchable>
    </View>
  );
}
