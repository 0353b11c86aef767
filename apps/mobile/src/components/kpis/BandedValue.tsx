import { bandOf } from "@minutewell/domain/kpi/kpiRules";
import type { Kpi } from "@minutewell/domain/kpi/kpiSchema";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../common/Text";
import { BandBadge } from "./BandBadge";
import { useKpiWords } from "./useKpiWords";

type Props = { kpi: Kpi; value: string };

export function BandedValue({ kpi, value }: Props): ReactNode {
  const words = useKpiWords();
  return (
    <View className="max-w-[65%] flex-row flex-wrap items-center justify-end gap-x-2.5 py-2">
      <Text variant="strong" tabular className="max-w-full text-right">
        {words.value(kpi, value)}
      </Text>
      <BandBadge band={bandOf(kpi, value)} />
    </View>
  );
}
