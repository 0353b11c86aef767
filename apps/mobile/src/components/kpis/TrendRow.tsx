import { bandOf } from "@minutewell/domain/kpi/kpiRules";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormats } from "../../contexts/FormatsContext";
import type { Trend } from "../../repositories/kpiRepository";
import { RowBody } from "../common/RowBody";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { BandBadge } from "./BandBadge";
import { Sparkline } from "./chart/Sparkline";
import { useKpiWords } from "./useKpiWords";

type Props = Trend & { lastMeetingId: string | undefined };

export function TrendRow({ kpi, values, lastMeetingId }: Props): ReactNode {
  const { t } = useTranslation("kpis");
  const navigation = useNavigation();
  const words = useKpiWords();
  const { shortDate } = useFormats();
  const last = values.at(-1);
  const latest = last?.value;

  return (
    <Touchable
      className="min-h-16 flex-row flex-wrap items-center justify-end gap-x-3 px-3.5 py-2.5"
      onPress={() => navigation.navigate("Kpi", { kpiId: kpi.id })}
    >
      <RowBody>
        <Text>{kpi.name}</Text>
        <Text variant="caption" tone="muted">
          {words.goal(kpi)}
        </Text>
        {last && last.meetingId !== lastMeetingId && (
          <Text variant="caption" tone="muted">
            {t("lastLogged", { date: shortDate(last.meetingStartAt) })}
          </Text>
        )}
      </RowBody>
      {latest === undefined ? (
        <Text variant="caption" tone="muted">
          {t("chart.empty")}
        </Text>
      ) : (
        <View className="max-w-full flex-row items-center gap-2">
          <Sparkline kpi={kpi} values={values} />
          <View className="min-w-[4.75rem] shrink items-end gap-0.5">
            <Text variant="strong" tabular className="max-w-full">
              {words.value(kpi, latest)}
            </Text>
            <BandBadge band={bandOf(kpi, latest)} />
          </View>
        </View>
      )}
    </Touchable>
  );
}
