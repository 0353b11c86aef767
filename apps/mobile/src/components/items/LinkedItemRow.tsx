import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";

import { meetingScreens } from "../../navigation/meetingScreens";
import type { ListedItem } from "../../repositories/itemRepository";
import { ItemLine } from "./ItemLine";
import type { ItemLineKit } from "./useItemLineKit";

export const LinkedItemRow = memo(function LinkedItemRow({
  meeting,
  ...line
}: ListedItem & { kit: ItemLineKit }): ReactNode {
  const navigation = useNavigation();
  if (!meeting) return <ItemLine {...line} />;

  const count = line.item.meetingIds.length - 1;
  // Every open item of a series is carried once, as soon as its meeting ends.
  const carried =
    count > 1 &&
    line.kit.t(count === 2 ? "row.carriedTwice" : "row.carried", { count });
  return (
    <ItemLine
      {...line}
      caption={carried ? `${meeting.title} · ${carried}` : meeting.title}
      onOpen={() =>
        navigation.navigate(meetingScreens[meeting.status], {
          meetingId: meeting.id,
        })
      }
    />
  );
});
