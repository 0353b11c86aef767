import { scaleChart } from "@minutewell/domain/kpi/chartScale";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsWide } from "../../../hooks/useIsWide";
import type { Trend } from "../../../repositories/kpiRepository";
import { Text } from "../../common/Text";
import { ChartDrawing } from "./ChartDrawing";
import { useChartSummary } from "./useChartSummary";

/** `width` is 0 until it has been measured. */
type Props = Trend & { width: number };

export function KpiChart({ kpi, values, width }: Props): ReactNode {
  const { t } = useTranslation("kpis");
  const height = useIsWide() ? 280 : 210;
  const scale = scaleChart(kpi, values);

  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label={useChartSummary(kpi, scale)}
        style={{ height }}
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
