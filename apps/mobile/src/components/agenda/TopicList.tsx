import { moveTopic } from "@minutewell/domain/agenda/agendaCommands";
import type { AgendaTopic } from "@minutewell/domain/agenda/agendaTopicSchema";
import { type ReactNode, useCallback, useReducer, useState } from "react";
import type { ScrollView } from "react-native";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable, {
  type SortableGridDragEndParams,
} from "react-native-sortables";

import { useCommand } from "../../hooks/useCommand";
import { Menu } from "../common/Menu";
import { TopicDialog } from "./TopicDialog";
import { TopicRow } from "./TopicRow";
import { useTopicMenu } from "./useTopicMenu";

type Props = { topics: AgendaTopic[]; scrollRef: AnimatedRef<ScrollView> };

export function TopicList({ topics, scrollRef }: Props): ReactNode {
  const run = useCommand();
  const [edited, setEdited] = useState<AgendaTopic>();
  const [inMenu, setInMenu] = useState<AgendaTopic>();
  const menuOf = useTopicMenu(topics, setEdited);
  // The grid keeps the order that was dropped, so it starts afresh if that was not stored.
  const [attempt, resetGrid] = useReducer((count: number) => count + 1, 0);

  async function drop({
    key,
    toIndex,
  }: SortableGridDragEndParams<AgendaTopic>): Promise<void> {
    const target = topics[toIndex];
    if (!target || target.id === key) return;
    if (!(await run((editor) => moveTopic(editor, key, target.id))))
      resetGrid();
  }

  const renderItem = useCallback(
    ({ item }: { item: AgendaTopic }) => (
      <TopicRow topic={item} onEdit={setEdited} onMenu={setInMenu} />
    ),
    [],
  );

  return (
    <>
      <Sortable.Grid
        key={attempt}
        data={topics}
        renderItem={renderItem}
        scrollableRef={scrollRef}
        customHandle
        overDrag="none"
        dragActivationDelay={0}
        // A drag still takes two frames to begin, and a quick hand has moved by then.
        dragActivationFailOffset={Number.POSITIVE_INFINITY}
        enableActiveItemSnap={false}
        activeItemScale={1}
        inactiveItemOpacity={0.6}
        itemEntering={null}
        itemExiting={null}
        onDragEnd={drop}
      />
      {inMenu && (
        <Menu
          title={inMenu.title}
          items={menuOf(inMenu)}
          onClose={() => setInMenu(undefined)}
        />
      )}
      {edited && (
        <TopicDialog topic={edited} onClose={() => setEdited(undefined)} />
      )}
    </>
  );
}
