import type { AgendaTopic } from "@minutewell/domain/agenda/agendaTopicSchema";
import { formatSeconds } from "@minutewell/domain/timer/countdown";
import { jumpToTopic } from "@minutewell/domain/timer/moveTimer";
import { clsx } from "clsx";
import Check from "lucide-react-native/icons/check";
import Circle from "lucide-react-native/icons/circle";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Play from "lucide-react-native/icons/play";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCommand } from "../../hooks/useCommand";
import { FoundMark } from "../common/FoundMark";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { RowBody } from "../common/RowBody";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

type Props = {
  topic: AgendaTopic;
  current: boolean;
  onMenu(topic: AgendaTopic): void;
};

export const LiveTopicRow = memo(
  ({ topic, current, onMenu }: Props): ReactNode => {
    const { t } = useTranslation(["live", "common"]);
    const run = useCommand();
    const { id, title, plannedMinutes, actualSeconds } = topic;
    const visited = !current && actualSeconds > 0;
    const tone = current ? "accent" : "muted";
    return (
      <View
        className={clsx(
          "flex-row items-center",
          current ? "bg-accent-tint" : "bg-card",
        )}
      >
        <Touchable
          aria-label={t(current ? "agenda.current" : "agenda.goTo", { title })}
          className="min-h-12 flex-1 flex-row items-center"
          onPress={() => run((editor) => jumpToTopic(editor, id))}
        >
          <View className="w-11 items-center">
            <Icon
              icon={current ? Play : visited ? Check : Circle}
              tone={tone}
              size={17}
            />
          </View>
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2 py-2.5">
            <RowBody needs={80}>
              <Text tone={current ? "accent" : "ink"}>{title}</Text>
            </RowBody>
            <Text variant="caption" tone={tone} tabular>
              {visited
                ? formatSeconds(actualSeconds)
                : t("common:minutes", { count: plannedMinutes })}
            </Text>
          </View>
        </Touchable>
        <IconButton
          label={t("common:optionsFor", { name: title })}
          icon={Ellipsis}
          tone="muted"
          small
          onPress={() => onMenu(topic)}
        />
        <FoundMark id={id} />
      </View>
    );
  },
);
