import type { AgendaTopic } from "@minutewell/domain/agenda/agendaTopicSchema";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "../common/Chip";
import { TopicMenu } from "../notes/TopicMenu";

type Props = {
  topics: AgendaTopic[];
  topicId: string | null;
  onChange(topicId: string | null): void;
};

/** Where the draft will go, when that is not simply the running topic. */
export function DraftTopic({ topics, topicId, onChange }: Props): ReactNode {
  const { t } = useTranslation("live");
  const [choosing, setChoosing] = useState(false);
  const topic = topics.find(({ id, removed }) => id === topicId && !removed);
  return (
    <View className="-mt-1.5 flex-row pb-1">
      <Chip
        label={t("composer.under", { title: topic?.title ?? t("notes.other") })}
        iconAfter={ChevronDown}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <TopicMenu
          topics={topics}
          topicId={topicId}
          onPick={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}
