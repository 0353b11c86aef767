import type { Kpi } from "@minutewell/domain/kpi/kpiSchema";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRecords } from "../../../hooks/useRecords";
import {
  readLatestValues,
  SCORECARD_LENGTH,
} from "../../../repositories/kpiRepository";
import { Card } from "../../common/Card";
import { Chip } from "../../common/Chip";
import { Loaded } from "../../common/Loaded";
import { KpiChart } from "../chart/KpiChart";
import { LatestValue } from "./LatestValue";

const SPANS = [SCORECARD_LENGTH, 52, undefined];

export function TrendCard({ kpi }: { kpi: Kpi }): ReactNode {
  const { t } = useTranslation("kpis");
  const [span, setSpan] = useState(SPANS[0]);
  // Measured while the values load, so that the chart is drawn ahead of the list below it.
  const [width, setWidth] = useState(0);
  const query = useRecords(
    ["kpiValues", kpi.id, span],
    // One more than is drawn tells whether a longer span is worth offering.
    (reader) => readLatestValues(reader, kpi.id, { limit: span && span + 1 }),
    { keepPrevious: true },
  );

  return (
    <Card className="min-h-72 p-3.5">
      <View
        className="grow gap-3"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Loaded query={query}>
          {(values) => (
            <>
              <LatestValue kpi={kpi} values={values} />
              <KpiChart
                kpi={kpi}
                values={span ? values.slice(-span) : values}
                width={width}
              />
              {values.length > SCORECARD_LENGTH && (
                <View
                  role="radiogroup"
                  aria-label={t("chart.span")}
                  className="-my-1 flex-row flex-wrap justify-center gap-x-1.5"
                >
                  {SPANS.map((count) => (
                    <Chip
                      key={String(count)}
                      role="radio"
                      label={
                        count ? t("chart.last", { count }) : t("chart.all")
                      }
                      selected={count === span}
                      onPress={() => setSpan(count)}
                    />
                  ))}
                </View>
              )}
            </>
          )}
        </Loaded>
      </View>
    </Card>
  );
}
