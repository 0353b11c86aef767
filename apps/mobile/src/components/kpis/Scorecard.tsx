import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { useFormats } from "../../contexts/FormatsContext";
import { useTextScale } from "../../hooks/useTextScale";
import type { Scores } from "../../repositories/kpiRepository";
import { Card } from "../common/Card";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { ValueDialog, type ValueSlot } from "./logging/ValueDialog";
import { ScoreCell } from "./ScoreCell";
import { useKpiWords } from "./useKpiWords";

const DAY_AND_MONTH = { day: "numeric", month: "short" } as const;
const ROW = "border-t border-line";
const ROW_HEIGHT = 72;

/** KPIs by meetings, latest first. The names stay in place while the meetings scroll. */
export function Scorecard({ trends, occasions }: Scores): ReactNode {
  const { t } = useTranslation("kpis");
  const navigation = useNavigation();
  const { dateWith } = useFormats();
  const words = useKpiWords();
  const [edited, setEdited] = useState<ValueSlot | null>(null);
  // Each column is as wide as its longest value, so rows line up by height alone.
  const row = { height: ROW_HEIGHT * useTextScale() };
  // A young series leaves room for the weeks to come, rather than stretch its values.
  const few = occasions.length < 6;

  return (
    <Card className="flex-row">
      <View className="w-[13rem] max-w-[40%] border-r border-line">
        <Text variant="label" tone="muted" className="px-3.5 py-2.5">
          {t("scorecard.kpi")}
        </Text>
        {trends.map(({ kpi }) => (
          <View key={kpi.id} className={ROW} style={row}>
            <Touchable
              className="flex-1 justify-center px-3.5"
              onPress={() => navigation.navigate("Kpi", { kpiId: kpi.id })}
            >
              <Text numberOfLines={2}>{kpi.name}</Text>
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {words.goal(kpi)}
              </Text>
            </Touchable>
          </View>
        ))}
      </View>
      <ScrollView horizontal contentContainerClassName="grow">
        {occasions.map((occasion) => (
          <View key={occasion.meetingId} className={few ? "min-w-32" : "grow"}>
            <Text
              variant="label"
              tone="muted"
              className="px-2 py-2.5 text-center"
            >
              {dateWith(occasion.meetingStartAt, DAY_AND_MONTH)}
            </Text>
            {trends.map(({ kpi, values }) => (
              <View key={kpi.id} className={ROW} style={row}>
                <ScoreCell
                  {...occasion}
                  kpi={kpi}
                  value={
                    values.find((each) => each.meetingId === occasion.meetingId)
                      ?.value ?? null
                  }
                  onEdit={setEdited}
                />
              </View>
            ))}
          </View>
        ))}
        {few && (
          <View className="grow justify-end">
            {trends.map(({ kpi }) => (
              <View key={kpi.id} className={ROW} style={row} />
            ))}
          </View>
        )}
      </ScrollView>
      {edited && <ValueDialog {...edited} onClose={() => setEdited(null)} />}
    </Card>
  );
}
