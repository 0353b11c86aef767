import { bandOf } from "@minutewell/domain/kpi/kpiRules";
import { clsx } from "clsx";
import Plus from "lucide-react-native/icons/plus";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormats } from "../../contexts/FormatsContext";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { tintClasses } from "../common/tones";
import { bandTones } from "./BandBadge";
import type { ValueSlot } from "./logging/ValueDialog";
import { useKpiWords } from "./useKpiWords";

type Props = ValueSlot & { onEdit(slot: ValueSlot): void };

export const ScoreCell = memo(function ScoreCell({
  onEdit,
  ...slot
}: Props): ReactNode {
  const { t } = useTranslation("kpis");
  const { shortDate } = useFormats();
  const words = useKpiWords();
  const { kpi, value, meetingStartAt } = slot;
  const shown = value !== null && {
    figure: words.value(kpi, value),
    band: words.band(kpi, value),
    tone: bandTones[bandOf(kpi, value)],
  };

  return (
    <Touchable
      aria-label={t("scorecard.cell", {
        name: kpi.name,
        date: shortDate(meetingStartAt),
        value: shown ? `${shown.figure}, ${shown.band}` : t("notLogged"),
      })}
      className="min-w-16 flex-1 items-center justify-center px-[3px]"
      onPress={() => onEdit(slot)}
    >
      {shown ? (
        <View
          className={clsx(
            "w-full items-center rounded-[10px] px-1.5 py-1.5",
            tintClasses[shown.tone],
          )}
        >
          <Text variant="label" tone={shown.tone} tabular>
            {shown.figure}
          </Text>
          <Text variant="caption" tone={shown.tone}>
            {shown.band}
          </Text>
        </View>
      ) : (
        <Icon icon={Plus} tone="muted" size={16} />
      )}
    </Touchable>
  );
});
