import type { AgendaTopic } from "@minutewell/domain/agenda/agendaTopicSchema";
import Circle from "lucide-react-native/icons/circle";
import CircleDot from "lucide-react-native/icons/circle-dot";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Menu } from "../common/Menu";

type Props = {
  topics: AgendaTopic[];
  topicId: string | null;
  onPick(topicId: string | null): unknown;
  onClose(): void;
};

export function TopicMenu({
  topics,
  topicId,
  onPick,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation("live");
  const choices = topics
    .filter(({ removed }) => !removed)
    .map(({ id, title }, index) => ({ id, label: `${index + 1}. ${title}` }));
  return (
    <Menu
      title={t("composer.chooseTopic")}
      items={[...choices, { id: null, label: t("notes.other") }].map(
        ({ id, label }) => ({
          label,
          icon: id === topicId ? CircleDot : Circle,
          onPress: () => onPick(id),
        }),
      )}
      onClose={onClose}
    />
  );
}
