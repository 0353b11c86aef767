import type { FollowThrough } from "@minutewell/domain/insights/readSeriesInsights";
import { numberFormat } from "@minutewell/domain/number/notation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormats } from "../../contexts/FormatsContext";
import { Text } from "../common/Text";
import { fills, InsightCard, type LegendEntry } from "./InsightCard";

export function FollowThroughCard({
  onTime,
  late,
  overdue,
}: FollowThrough): ReactNode {
  const { t } = useTranslation("insights");
  const { locale } = useFormats();
  const total = onTime + late + overdue;
  if (total === 0) {
    return (
      <InsightCard title={t("items.title")}>
        <Text>{t("items.none")}</Text>
      </InsightCard>
    );
  }

  const parts: LegendEntry[] = [
    { label: t("items.onTime"), count: onTime, tone: "green" },
    { label: t("items.late"), count: late, tone: "muted" },
    { label: t("items.overdue"), count: overdue, tone: "red" },
  ];
  return (
    <InsightCard
      title={t("items.title")}
      figure={numberFormat(locale, { style: "percent" }).format(onTime / total)}
      legend={parts}
    >
      <View aria-hidden className="h-3 flex-row gap-[3px]">
        {parts
          .filter(({ count }) => count > 0)
          .map(({ tone, count }) => (
            <View
              key={tone}
              className={`rounded-full ${fills[tone]}`}
              style={{ flex: count }}
            />
          ))}
      </View>
    </InsightCard>
  );
}
