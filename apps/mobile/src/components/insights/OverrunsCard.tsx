import {
  minutesLost,
  type TopicOverrun,
} from "@minutewell/domain/insights/readSeriesInsights";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../common/Text";
import { InsightCard } from "./InsightCard";

export function OverrunsCard({
  overruns,
}: {
  overruns: TopicOverrun[];
}): ReactNode {
  const { t } = useTranslation("insights");
  const most = Math.max(...overruns.map(minutesLost));
  return (
    <InsightCard title={t("overruns.title")}>
      {overruns.length === 0 && <Text>{t("overruns.none")}</Text>}
      {overruns.map((topic) => (
        <View key={topic.id} accessible className="gap-1">
          <Text>{topic.title}</Text>
          <View className="h-1.5 rounded-full bg-sunken">
            <View
              className="h-1.5 min-w-1.5 rounded-full bg-accent"
              style={{ width: `${(100 * minutesLost(topic)) / most}%` }}
            />
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="caption" tone="muted" tabular className="shrink">
              {t("overruns.times", {
                over: topic.timesOver,
                count: topic.timesHeld,
              })}
            </Text>
            <Text variant="caption" tone="muted" tabular className="shrink">
              {t("overruns.average", { count: topic.minutesOver })}
            </Text>
          </View>
        </View>
      ))}
    </InsightCard>
  );
}
