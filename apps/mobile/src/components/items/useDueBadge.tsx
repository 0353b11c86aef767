import { readDueItems } from "@minutewell/domain/actionItem/readDueItems";
import { type ReactNode, useId } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";

import { useFormats } from "../../contexts/FormatsContext";
import { useRecords } from "../../hooks/useRecords";
import { COUNT_LIMIT } from "../../repositories/itemRepository";
import { useWorkspace } from "../../session/WorkspaceContext";
import { formatCount } from "./formatCount";

type DueBadge = {
  /** Goes over the corner of the tab's icon. */
  mark: ReactNode;
  /** Has screen readers say the count after the tab's name. */
  tabProps: { accessibilityHint: string; "aria-describedby": string };
};

/** Counts what the user owes today or owed before. Null when that is nothing. */
export function useDueBadge(): DueBadge | null {
  const { t } = useTranslation("items");
  const { personId } = useWorkspace();
  const { today } = useFormats();
  const id = useId();
  const { data: due } = useRecords(["dueItems", today], (reader) =>
    readDueItems(reader, personId, today, COUNT_LIMIT),
  );
  if (!due?.length) return null;

  const shown = formatCount(due.length);
  const spoken = t("badge", { shown });
  return {
    tabProps: { accessibilityHint: spoken, "aria-describedby": id },
    mark: (
      <View
        id={id}
        aria-hidden
        aria-label={spoken}
        className="absolute -top-1.5 left-3.5 w-10 items-start"
      >
        <View className="h-[18px] min-w-[18px] items-center justify-center rounded-full border border-card bg-red px-1">
          <Text
            allowFontScaling={false}
            className="text-[10px] font-bold text-background"
          >
            {shown}
          </Text>
        </View>
      </View>
    ),
  };
}
