import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import { hasRule, placeOf } from "@minutewell/domain/series/occurrence";
import { firstDateOf } from "@minutewell/domain/series/recurrence";
import { dateAt } from "@minutewell/domain/time/wallClock";
import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Repeat from "lucide-react-native/icons/repeat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";
import type { SeriesView } from "../../repositories/seriesRepository";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { useRepeatWords } from "./useRepeatWords";

type Props = { meeting: Meeting; view: SeriesView };

/** The series' name and its rule in words. It opens the series' KPIs. */
export function SeriesLink({
  meeting,
  view: { series, repeat },
}: Props): ReactNode {
  const { t } = useTranslation("series");
  const navigation = useNavigation();
  const { timeZone } = useFormats();
  const { describe } = useRepeatWords();

  function ruleInWords(): string {
    if (!hasRule(series)) return t("words.calendar");
    if (!repeat) return t("words.last");
    const rule = describe(
      repeat,
      placeOf(meeting, series),
      firstDateOf(series),
    );
    // The series' Monday may be Sunday here.
    const sameDay =
      dateAt(meeting.startAt, timeZone) ===
      dateAt(meeting.startAt, series.timeZone);
    const city = series.timeZone.replace(/.*\//, "").replace(/_/g, " ");
    return sameDay ? rule : t("words.zone", { rule, city });
  }

  return (
    <Touchable
      className="-mb-1.5 min-h-11 max-w-full flex-row items-center gap-1.5 self-start py-1"
      accessibilityHint={t("opensKpis")}
      onPress={() => navigation.navigate("SeriesKpis", { seriesId: series.id })}
    >
      <Icon icon={Repeat} tone="accent" size={15} />
      <Text variant="caption" tone="muted" className="shrink">
        <Text variant="label" tone="accent">
          {series.title}
        </Text>
        {` · ${ruleInWords()}`}
      </Text>
      <Icon icon={ChevronRight} tone="muted" size={15} />
    </Touchable>
  );
}
