import type { ActionItem } from "@minutewell/domain/actionItem/actionItemSchema";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "../common/Chip";
import { DateDialog } from "../common/DateDialog";
import { useDueShortcuts } from "./useDueShortcuts";
import { useItemActions } from "./useItemActions";

type Props = { item: ActionItem; onClose(): void };

export function RedateDialog({ item, onClose }: Props): ReactNode {
  const { t } = useTranslation("items");
  const { redate } = useItemActions(item);
  const shortcuts = useDueShortcuts(item.meetingId);
  return (
    <DateDialog
      title={t("due.change")}
      value={item.dueDate}
      onPick={redate}
      onClose={onClose}
    >
      <View className="flex-row flex-wrap gap-x-1.5">
        {shortcuts.map(({ date, label }) => (
          <Chip
            key={date}
            label={label}
            onPress={() => {
              onClose();
              return redate(date);
            }}
          />
        ))}
      </View>
    </DateDialog>
  );
}
