import type { Attachment } from "@minutewell/domain/attachment/attachmentSchema";
import { formatSeconds } from "@minutewell/domain/timer/countdown";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, View } from "react-native";

import { Button } from "../common/Button";
import { Dialog } from "../common/Dialog";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { usePlayer } from "./usePlayer";

const SKIP = 15;

type Props = { recording: Attachment; onClose(): void };

export function PlayerDialog({ recording, onClose }: Props): ReactNode {
  const { t } = useTranslation("attachments");
  const { playing, seconds, duration, failed, toggle, seekTo } =
    usePlayer(recording);
  return (
    <Dialog title={recording.fileName} onClose={onClose}>
      {failed && (
        <Text role="alert" tone="red">
          {t("player.failed")}
        </Text>
      )}
      <View>
        <Track
          played={duration && Math.min(1, seconds / duration)}
          onSeek={(share) => seekTo(share * duration)}
        />
        <View className="-mt-2 flex-row justify-between">
          <Text variant="caption" tone="muted" tabular>
            {formatSeconds(Math.round(seconds))}
          </Text>
          <Text variant="caption" tone="muted" tabular>
            {duration > 0 && formatSeconds(Math.round(duration))}
          </Text>
        </View>
      </View>
      <View className="flex-row gap-2.5">
        <IconButton
          outlined
          icon={RotateCcw}
          label={t("player.back", { seconds: SKIP })}
          onPress={() => seekTo(seconds - SKIP)}
        />
        <Button
          className="flex-1"
          icon={playing ? Pause : Play}
          label={t(playing ? "player.pause" : "player.play")}
          onPress={toggle}
        />
        <IconButton
          outlined
          icon={RotateCw}
          label={t("player.forward", { seconds: SKIP })}
          onPress={() => seekTo(seconds + SKIP)}
        />
      </View>
    </Dialog>
  );
}

/** Both values are shares of the whole. Without touch, the skip buttons do its job. */
function Track({
  played,
  onSeek,
}: {
  played: number;
  onSeek(share: number): void;
}): ReactNode {
  const [width, setWidth] = useState(1);
  const seek = ({ nativeEvent }: GestureResponderEvent): void =>
    onSeek(nativeEvent.locationX / width);
  return (
    <View
      aria-hidden
      pointerEvents="box-only"
      className="h-11 justify-center"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={seek}
      onResponderMove={seek}
    >
      <View className="h-1.5 overflow-hidden rounded-full bg-line">
        <View
          className="h-full rounded-full bg-accent"
          style={{ width: `${played * 100}%` }}
        />
      </View>
    </View>
  );
}
