import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { meetingScreens } from "../../navigation/meetingScreens";
import type { ListedItem } from "../../repositories/itemRepository";
import { ItemRow } from "./ItemRow";

export const LinkedItemRow = memo(function LinkedItemRow({
  item,
  meeting,
}: ListedItem): ReactNode {
  const { t } = useTranslation("items");
  const navigation = useNavigation();
  if (!meeting) return <ItemRow item={item} />;

  const count = item.meetingIds.length - 1;
  const carried = t(count === 2 ? "row.carriedTwice" : "row.carried", {
    count,
  });
  return (
    <ItemRow
      item={item}
      // Every open item of a series is carried once, as soon as its meeting ends.
      caption={count > 1 ? `${meeting.title} · ${carried}` : meeting.title}
      onOpen={() =>
        navigation.navigate(meetingScreens[meeting.status], {
          meetingId: meeting.id,
        })
      }
    />
  );
});
