import { bandOf } from "@minutewell/domain/kpi/kpiRules";
import { formatKpiChange } from "@minutewell/domain/kpi/kpiText";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormats } from "../../../contexts/FormatsContext";
import type { Trend } from "../../../repositories/kpiRepository";
import { Text } from "../../common/Text";
import { BandBadge } from "../BandBadge";
import { useKpiWords } from "../useKpiWords";

const LONGEST_HERO = 4;

export function LatestValue({ kpi, values }: Trend): ReactNode {
  const { t } = useTranslation("kpis");
  const { locale, shortDate } = useFormats();
  const words = useKpiWords();
  const [latest, previous] = [values.at(-1), values.at(-2)];
  if (!latest) {
    return (
      <Text variant="heading" tone="muted">
        {t("chart.empty")}
      </Text>
    );
  }

  const figure = words.value(kpi, latest.value);
  const change =
    previous && formatKpiChange(kpi, previous.value, latest.value, locale);
  const date = shortDate((previous ?? latest).meetingStartAt);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <View className="max-w-full flex-row flex-wrap items-center gap-x-2.5">
        <Text
          variant={figure.length > LONGEST_HERO ? "title" : "hero"}
          tabular
          className="max-w-full"
        >
          {figure}
        </Text>
        <BandBadge band={bandOf(kpi, latest.value)} />
      </View>
      <Text variant="caption" tone="muted" tabular className="max-w-full">
        {previous
          ? t(change ? "chart.change" : "chart.unchanged", { change, date })
          : date}
      </Text>
    </View>
  );
}
