import { scaleChart } from "@minutewell/domain/kpi/chartScale";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsWide } from "../../../hooks/useIsWide";
import type { Trend } from "../../../repositories/kpiRepository";
import { Text } from "../../common/Text";
import { ChartDrawing } from "./ChartDrawing";
import { useChartSummary } from "./useChartSummary";

export function KpiChart({ kpi, values }: Trend): ReactNode {
  const { t } = useTranslation("kpis");
  const [width, setWidth] = useState(0);
  const height = useIsWide() ? 280 : 210;
  const scale = scaleChart(kpi, values);

  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label={useChartSummary(kpi, scale)}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <ChartDrawing kpi={kpi} scale={scale} width={width} height={height} />
        )}
      </View>
      {scale.points.some(({ offScale }) => offScale) && (
        <Text variant="caption" tone="muted">
          {t("chart.offScale")}
        </Text>
      )}
    </View>
  );
}
