import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";
import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import Pause from "lucide-react-native/icons/pause";
import Radio from "lucide-react-native/icons/radio";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { tintClasses } from "../common/tones";
import { phaseTones, useCountdown } from "./useCountdown";
import { useFollowedMeeting } from "./useFollowedMeeting";

/** Leads back to a running meeting, if there is one. */
export function ReturnBar(): ReactNode {
  const position = useFollowedMeeting();
  return position && <Bar position={position} />;
}

function Bar({ position }: { position: TimerPosition }): ReactNode {
  const { t } = useTranslation("live");
  const navigation = useNavigation();
  const { digits, phase } = useCountdown(position);
  const { meeting, topic, timer } = position;
  const tone = phaseTones[phase];
  return (
    <Touchable
      aria-label={t("returnTo", { title: meeting.title })}
      className={clsx(
        "min-h-11 flex-row items-center gap-2.5 px-4",
        tintClasses[tone],
      )}
      onPress={() =>
        navigation.navigate("Live", { meetingId: meeting.id }, { pop: true })
      }
    >
      <Icon icon={timer.paused ? Pause : Radio} tone={tone} size={17} />
      <Text variant="strong" tone={tone} numberOfLines={1} className="flex-1">
        {topic ? `${meeting.title} · ${topic.title}` : meeting.title}
      </Text>
      <Text variant="strong" tone={tone} tabular>
        {digits}
      </Text>
    </Touchable>
  );
}
