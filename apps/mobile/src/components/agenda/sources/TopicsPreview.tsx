import { type NewTopic, plannedTotal } from "@minutewell/domain/agenda/agenda";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../common/Text";

export function TopicsPreview({
  topics,
}: {
  topics: readonly NewTopic[];
}): ReactNode {
  const { t } = useTranslation(["agenda", "common"]);
  const summary = t("preview.summary", {
    count: topics.length,
    minutes: plannedTotal(topics),
  });
  return (
    // Focusable, so that a keyboard can scroll a long list.
    <View
      role="group"
      aria-label={t("preview.label")}
      tabIndex={0}
      className="gap-2 rounded-[14px] bg-sunken p-3.5"
    >
      <Text variant="label" tone="muted">
        {summary}
      </Text>
      {topics.map(({ title, plannedMinutes }, place) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: these topics have no ids yet
        <View key={place} className="flex-row items-baseline gap-3">
          <Text className="min-w-0 flex-1">{title}</Text>
          <Text variant="caption" tone="muted" tabular>
            {t("common:minutes", { count: plannedMinutes })}
          </Text>
        </View>
      ))}
    </View>
  );
}
