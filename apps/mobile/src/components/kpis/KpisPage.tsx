import { useNavigation } from "@react-navigation/native";
import ChartLine from "lucide-react-native/icons/chart-line";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRecords } from "../../hooks/useRecords";
import {
  readAllSeriesKpis,
  type SeriesKpis,
} from "../../repositories/kpiRepository";
import { useWorkspace } from "../../session/WorkspaceContext";
import { Button } from "../common/Button";
import { ListCard } from "../common/Card";
import { Loaded } from "../common/Loaded";
import { Screen } from "../common/Screen";
import { TitleHeader } from "../common/ScreenHeader";
import { Section } from "../common/Section";
import { NoRecords } from "../sync/NoRecords";
import { SeriesHeading } from "./SeriesHeading";
import { SeriesScores } from "./SeriesScores";

export function KpisPage(): ReactNode {
  const { t } = useTranslation();
  const { personId } = useWorkspace();
  const query = useRecords(["allSeriesKpis"], (reader) =>
    readAllSeriesKpis(reader, personId),
  );
  return (
    <Screen fullWidth header={<TitleHeader title={t("tabs.kpis")} />}>
      <Loaded query={query}>{(all) => <AllSeries all={all} />}</Loaded>
    </Screen>
  );
}

function AllSeries({ all }: { all: SeriesKpis[] }): ReactNode {
  const { t } = useTranslation("kpis");
  const navigation = useNavigation();
  const tracked = all.filter(({ active }) => active.length > 0);
  const others = all.filter(({ active }) => active.length === 0);

  if (all.length === 0) {
    return (
      <NoRecords
        icon={ChartLine}
        title={t("noSeries.title")}
        body={t("noSeries.body")}
      >
        <Button
          label={t("noSeries.action")}
          onPress={() => navigation.navigate("MeetingForm")}
        />
      </NoRecords>
    );
  }
  return (
    <View className="gap-3">
      {tracked.length === 0 && (
        <NoRecords
          icon={ChartLine}
          title={t("noKpis.title")}
          body={t("noKpis.body")}
        />
      )}
      {tracked.map(({ series }) => (
        <View key={series.id}>
          <SeriesHeading series={series} />
          <SeriesScores seriesId={series.id} />
        </View>
      ))}
      {others.length > 0 && (
        <Section title={t("otherSeries")}>
          <ListCard>
            {others.map(({ series }) => (
              <View key={series.id} className="px-3.5 py-1">
                <SeriesHeading series={series} />
              </View>
            ))}
          </ListCard>
        </Section>
      )}
    </View>
  );
}
