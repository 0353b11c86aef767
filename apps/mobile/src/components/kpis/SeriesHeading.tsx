import type { Series } from "@minutewell/domain/series/seriesSchema";
import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { useWithWhom } from "../people/useWithWhom";
import { AddKpiButton } from "./AddKpiButton";

/** A series' title, which opens its page, beside "+ KPI". */
export function SeriesHeading({ series }: { series: Series }): ReactNode {
  const navigation = useNavigation();
  const seriesId = series.id;
  const withWhom = useWithWhom("inviteesOfSeries", series);
  return (
    <View className="flex-row items-center gap-4">
      <Touchable
        className="min-h-11 flex-1 flex-row items-center gap-1 py-2"
        onPress={() => navigation.navigate("SeriesKpis", { seriesId })}
      >
        <Text variant="strong" className="shrink">
          {series.title}
          {withWhom && (
            <Text variant="caption" tone="muted">{` · ${withWhom}`}</Text>
          )}
        </Text>
        <Icon icon={ChevronRight} tone="muted" size={16} />
      </Touchable>
      <AddKpiButton seriesId={seriesId} />
    </View>
  );
}
