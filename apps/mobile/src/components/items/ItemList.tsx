import type { ActionItem } from "@minutewell/domain/actionItem/actionItemSchema";
import { dueGroupsOn } from "@minutewell/domain/actionItem/dueGroup";
import type { ItemFilter } from "@minutewell/domain/actionItem/readItemList";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactNode, useState } from "react";

import { useFormats } from "../../contexts/FormatsContext";
import { useRecords } from "../../hooks/useRecords";
import {
  COUNT_LIMIT,
  readListedItems,
} from "../../repositories/itemRepository";
import { useWorkspace } from "../../session/WorkspaceContext";
import { CardSlice } from "../common/Card";
import { Loaded } from "../common/Loaded";
import { LongList } from "../common/LongList";
import { ScrollArea } from "../common/ScrollArea";
import { Section } from "../common/Section";
import { PermissionBanner } from "../reminders/PermissionBanner";
import { NoRecords } from "../sync/NoRecords";
import { LinkedItemRow } from "./LinkedItemRow";
import { useItemLineKit } from "./useItemLineKit";

const PAGE_SIZE = 30;
const PADDING = { paddingHorizontal: 16, paddingBottom: 24 };

export function ItemList({ filter }: { filter: ItemFilter }): ReactNode {
  const kit = useItemLineKit();
  const { t } = kit;
  const { personId } = useWorkspace();
  const { today, firstWeekday, dateWith } = useFormats();
  // Open items are counted anyway, and one read serves both.
  const [limit, setLimit] = useState(
    filter.status === "open" ? COUNT_LIMIT : PAGE_SIZE,
  );
  const listed = useRecords(
    ["listedItems", filter, limit],
    (reader) => readListedItems(reader, personId, filter, limit),
    { keepPrevious: true },
  );

  const groupOf = dueGroupsOn(today, firstWeekday);
  function groupKeyOf(item: ActionItem | undefined): string {
    if (!item) return "";
    return item.doneAt === null
      ? groupOf(item.dueDate)
      : dateWith(item.doneAt, { month: "long", year: "numeric" });
  }

  function renderHeading(item: ActionItem): ReactNode {
    if (item.doneAt !== null) return <Section title={groupKeyOf(item)} />;
    const group = groupOf(item.dueDate);
    const tone = group === "overdue" ? "red" : "muted";
    return <Section title={t(`group.${group}`)} tone={tone} />;
  }
  const reminds = filter.side === "iOwe" && filter.status === "open";

  if (listed.data?.length === 0) {
    const { side, status, otherId } = filter;
    const hint = status === "done" ? "doneHint" : side;
    return (
      <ScrollArea contentContainerClassName="grow">
        <NoRecords
          icon={CircleCheck}
          title={t(`empty.${status}`)}
          body={t(`empty.${otherId ? "filtered" : hint}`)}
        />
      </ScrollArea>
    );
  }
  return (
    <Loaded query={listed}>
      {(rows) => (
        <LongList
          data={rows}
          keyExtractor={({ item }) => item.id}
          contentContainerStyle={PADDING}
          onEndReachedThreshold={1}
          onEndReached={() => rows.length === limit && setLimit(limit * 2)}
          renderItem={({ item: row, index }) => {
            const key = groupKeyOf(row.item);
            const first = key !== groupKeyOf(rows[index - 1]?.item);
            const last = key !== groupKeyOf(rows[index + 1]?.item);
            return (
              <>
                {/* As the list's header, it would have rows drawn that far out of view. */}
                {index === 0 && reminds && <PermissionBanner />}
                {first && renderHeading(row.item)}
                <CardSlice first={first} last={last}>
                  <LinkedItemRow {...row} kit={kit} />
                </CardSlice>
              </>
            );
          }}
        />
      )}
    </Loaded>
  );
}
