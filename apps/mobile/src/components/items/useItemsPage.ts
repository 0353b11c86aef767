import type {
  ItemFilter,
  ItemSide,
} from "@minutewell/domain/actionItem/readItemList";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";

import { useRecords } from "../../hooks/useRecords";
import type { TabRoutes } from "../../navigation/routes";
import {
  type OpenCounts,
  readOpenCounts,
} from "../../repositories/itemRepository";
import { useWorkspace } from "../../session/WorkspaceContext";

export type ItemsPageProps = BottomTabScreenProps<TabRoutes, "Items">;

export type ItemsView = {
  filter: ItemFilter;
  counts: Record<ItemSide, OpenCounts | undefined>;
  refine(change: Partial<ItemFilter>): void;
};

function useOpenCounts(side: ItemSide): OpenCounts | undefined {
  const { personId } = useWorkspace();
  return useRecords(["openCounts", side], (reader) =>
    readOpenCounts(reader, personId, side),
  ).data;
}

export function useItemsPage({ route, navigation }: ItemsPageProps): ItemsView {
  // The filter lives in the URL, where anything can be typed.
  const { side, status, otherId } = route.params ?? {};
  const filter: ItemFilter = {
    side: side === "owedToMe" ? side : "iOwe",
    status: status === "done" ? status : "open",
    otherId,
  };

  return {
    filter,
    counts: {
      iOwe: useOpenCounts("iOwe"),
      owedToMe: useOpenCounts("owedToMe"),
    },
    refine(change) {
      const given = Object.entries({ ...filter, ...change }).filter(
        ([, value]) => value !== undefined,
      );
      navigation.replaceParams(Object.fromEntries(given));
    },
  };
}
