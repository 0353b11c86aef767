import type { ActionItem } from "@minutewell/domain/actionItem/actionItemSchema";
import { dueGroupOf } from "@minutewell/domain/actionItem/dueGroup";
import type { ItemFilter } from "@minutewell/domain/actionItem/readItemList";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";
import { useRecords } from "../../hooks/useRecords";
import { readListedItems } from "../../repositories/itemRepository";
import { useWorkspace } from "../../session/WorkspaceContext";
import { CardSlice } from "../common/Card";
import { Loaded } from "../common/Loaded";
import { LongList } from "../common/LongList";
import { ScrollArea } from "../common/ScrollArea";
import { Section } from "../common/Section";
import { useIsMe } from "../people/useIsMe";
import { usePerson } from "../people/usePerson";
import { PermissionBanner } from "../reminders/PermissionBanner";
import { NoRecords } from "../sync/NoRecords";
import { LinkedItemRow } from "./LinkedItemRow";

const PAGE_SIZE = 30;
const PADDING = { paddingHorizontal: 16, paddingBottom: 24 };
// Otherwise an item that comes back to the top lands out of sight.
const UNANCHORED = { disabled: true };

export function ItemList({ filter }: { filter: ItemFilter }): ReactNode {
  const { t } = useTranslation("items");
  const { personId } = useWorkspace();
  const { today, firstWeekday, dateWith } = useFormats();
  const [limit, setLimit] = useState(PAGE_SIZE);
  // Every row asks for these. Read ahead of the list, they spare each row a second render.
  useIsMe();
  usePerson(personId);
  const listed = useRecords(
    ["listedItems", filter, limit],
    (reader) => readListedItems(reader, personId, filter, limit),
    { keepPrevious: true },
  );

  function headingOf(item: ActionItem | undefined): string {
    if (!item) return "";
    return item.doneAt === null
      ? t(`group.${dueGroupOf(item.dueDate, today, firstWeekday)}`)
      : dateWith(item.doneAt, { month: "long", year: "numeric" });
  }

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
          ListHeaderComponent={
            filter.side === "iOwe" && filter.status === "open"
              ? PermissionBanner
              : null
          }
          keyExtractor={({ item }) => item.id}
          contentContainerStyle={PADDING}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={UNANCHORED}
          onEndReachedThreshold={1}
          onEndReached={() => rows.length === limit && setLimit(limit * 2)}
          renderItem={({ item: { item, meeting }, index }) => {
            const heading = headingOf(item);
            const first = heading !== headingOf(rows[index - 1]?.item);
            const last = heading !== headingOf(rows[index + 1]?.item);
            const late = heading === t("group.overdue");
            return (
              <>
                {first && (
                  <Section title={heading} tone={late ? "red" : "muted"} />
                )}
                <CardSlice first={first} last={last}>
                  <LinkedItemRow item={item} meeting={meeting} />
                </CardSlice>
              </>
            );
          }}
        />
      )}
    </Loaded>
  );
}
