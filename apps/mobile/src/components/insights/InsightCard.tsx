import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../common/Card";
import { Text } from "../common/Text";

export const fills = {
  amber: "bg-amber",
  green: "bg-green",
  muted: "bg-muted",
  red: "bg-red",
} as const;

export type LegendEntry = {
  label: string;
  count: number;
  tone: keyof typeof fills;
};

type Props = {
  title: string;
  figure?: string;
  legend?: LegendEntry[];
  children: ReactNode;
};

export function InsightCard({
  title,
  figure,
  legend,
  children,
}: Props): ReactNode {
  const { t } = useTranslation("insights");
  return (
    <Card className="max-w-full grow basis-72 gap-3 p-3.5">
      <View>
        <Text variant="label" tone="muted" level={3}>
          {title}
        </Text>
        {figure ? (
          <Text variant="title" tabular>
            {figure}
          </Text>
        ) : null}
      </View>
      {children}
      {legend && (
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          {legend.map(({ label, count, tone }) => (
            <View key={label} className="flex-row items-center gap-1.5">
              <View className={`h-2 w-2 rounded-full ${fills[tone]}`} />
              <Text variant="caption" tone="muted" tabular>
                {t("legend", { label, count })}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
