import type { AgendaTopic } from "@minutewell/domain/agenda/agendaTopicSchema";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import Repeat from "lucide-react-native/icons/repeat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Sortable from "react-native-sortables";

import { Badge } from "../common/Badge";
import { FoundMark } from "../common/FoundMark";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { RowBody } from "../common/RowBody";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { topicRepeats, useSeriesView } from "../series/useSeriesView";

type Props = {
  topic: AgendaTopic;
  onEdit(topic: AgendaTopic): void;
  onMenu(topic: AgendaTopic): void;
};

export function TopicRow({ topic, onEdit, onMenu }: Props): ReactNode {
  const { t } = useTranslation(["agenda", "common", "series"]);
  const repeats = topicRepeats(topic, useSeriesView(topic.meetingId).data);
  const { title, parked, plannedMinutes } = topic;
  const length = parked
    ? t("topic.parked")
    : t("common:minutes", { count: plannedMinutes });

  return (
    <View className="flex-row items-center border-b border-line bg-card">
      <Sortable.Handle>
        <View className="h-[52px] w-11 items-center justify-center web:cursor-grab web:touch-none">
          <Icon icon={GripVertical} tone="muted" size={18} />
        </View>
      </Sortable.Handle>
      <Touchable
        aria-label={[title, length, repeats && t("series:topic.repeats")]
          .filter(Boolean)
          .join(", ")}
        className="min-h-[52px] flex-1 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1 py-2.5"
        onPress={() => onEdit(topic)}
      >
        <RowBody needs={88}>
          <Text tone={parked ? "muted" : "ink"}>{title}</Text>
        </RowBody>
        {repeats && <Icon icon={Repeat} tone="muted" size={14} />}
        <Badge label={length} />
      </Touchable>
      <IconButton
        icon={Ellipsis}
        tone="muted"
        small
        label={t("common:optionsFor", { name: title })}
        onPress={() => onMenu(topic)}
      />
      <FoundMark id={topic.id} />
    </View>
  );
}
