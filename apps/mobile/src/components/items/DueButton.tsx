import type { ActionItem } from "@minutewell/domain/actionItem/actionItemSchema";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";

import { useFormats } from "../../contexts/FormatsContext";
import { Badge } from "../common/Badge";
import { Touchable } from "../common/Touchable";
import type { ItemLineKit } from "./useItemLineKit";

type Props = Pick<ItemLineKit, "t"> & { item: ActionItem; onPress(): void };

export function DueButton({ item, t, onPress }: Props): ReactNode {
  const { today, shortDate } = useFormats();
  const { title, dueDate, status } = item;
  const overdue = status === "open" && dueDate < today;
  const dueToday = status === "open" && dueDate === today;
  const date = dueDate === today ? t("common:today") : shortDate(dueDate);
  return (
    <Touchable
      aria-label={t(overdue ? "row.redateOverdue" : "row.redate", {
        title,
        date,
      })}
      className="min-h-11 min-w-11 shrink justify-center"
      onPress={onPress}
    >
      <Badge
        label={date}
        icon={overdue ? CircleAlert : undefined}
        tone={overdue ? "red" : dueToday ? "amber" : "muted"}
        className="min-w-14"
      />
    </Touchable>
  );
}
