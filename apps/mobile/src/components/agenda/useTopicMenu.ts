import { moveTopic } from "@minutewell/domain/agenda/agendaCommands";
import type { AgendaTopic } from "@minutewell/domain/agenda/agendaTopicSchema";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import { useCommand } from "../../hooks/useCommand";
import type { MenuItem } from "../common/Menu";
import { useRemoveTopic } from "./useRemoveTopic";

const MOVES = [
  { name: "moveUp", icon: ArrowUp, step: -1 },
  { name: "moveDown", icon: ArrowDown, step: 1 },
] as const;

/** The menu of one of these topics: edit, move and remove. */
export function useTopicMenu(
  topics: readonly AgendaTopic[],
  onEdit: (topic: AgendaTopic) => void,
): (topic: AgendaTopic) => MenuItem[] {
  const { t } = useTranslation(["agenda", "common"]);
  const run = useCommand();
  const remove = useRemoveTopic();

  return (topic) => {
    const { id } = topic;
    const place = topics.findIndex((each) => each.id === id);
    return [
      { label: t("common:edit"), icon: Pencil, onPress: () => onEdit(topic) },
      ...MOVES.flatMap(({ name, icon, step }) => {
        const target = topics[place + step];
        if (!target) return [];
        return {
          label: t(`topic.${name}`),
          icon,
          onPress: () => run((editor) => moveTopic(editor, id, target.id)),
        };
      }),
      {
        label: t("common:remove"),
        icon: Trash,
        destructive: true,
        onPress: () => remove(topic),
      },
    ];
  };
}
