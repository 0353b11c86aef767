import CalendarDays from "lucide-react-native/icons/calendar-days";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";
import { Chip } from "../common/Chip";
import { DateDialog } from "../common/DateDialog";
import { ChipRow, type ChipRowProps } from "./ChipRow";
import { useDueShortcuts } from "./useDueShortcuts";

type Props = ChipRowProps & {
  meetingId: string;
  value: string | null;
  onChange(date: string): void;
};

export function DueChips({
  meetingId,
  value,
  onChange,
  ...row
}: Props): ReactNode {
  const { t } = useTranslation("items");
  const { weekdayDate } = useFormats();
  const [picking, setPicking] = useState(false);
  // One line of a phone has room for two beside "Pick date".
  const shortcuts = useDueShortcuts(meetingId).slice(0, row.wraps ? 3 : 2);
  const picked = shortcuts.some(({ date }) => date === value) ? null : value;

  return (
    <>
      <ChipRow label={t("due.label")} {...row}>
        {shortcuts.map(({ date, label }) => (
          <Chip
            key={date}
            role="radio"
            label={label}
            selected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
        <Chip
          label={picked ? weekdayDate(picked) : t("due.pick")}
          icon={picked ? CalendarDays : undefined}
          selected={Boolean(picked)}
          onPress={() => setPicking(true)}
        />
      </ChipRow>
      {picking && (
        <DateDialog
          title={t("due.title")}
          value={value}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
