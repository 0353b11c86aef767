import { useNavigation } from "@react-navigation/native";
import ChartLine from "lucide-react-native/icons/chart-line";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRecords } from "../../hooks/useRecords";
import {
  type ListedSeries,
  readListedSeries,
} from "../../repositories/kpiRepository";
import { useWorkspace } from "../../session/WorkspaceContext";
import { Button } from "../common/Button";
import { CardSlice } from "../common/Card";
import { Loaded } from "../common/Loaded";
import { LongList } from "../common/LongList";
import { Screen } from "../common/Screen";
import { TitleHeader } from "../common/ScreenHeader";
import { ScrollArea } from "../common/ScrollArea";
import { Section } from "../common/Section";
import { NoRecords } from "../sync/NoRecords";
import { SeriesHeading } from "./SeriesHeading";
import { SeriesScores } from "./SeriesScores";

const LEAST_KPI_HEIGHT = 56;

export function KpisPage(): ReactNode {
  const { t } = useTranslation();
  const { personId, clock } = useWorkspace();
  const query = useRecords(["listedSeries"], (reader) =>
    readListedSeries(reader, personId, clock.now()),
  );
  return (
    <Screen
      fullWidth
      scrolls={false}
      header={<TitleHeader title={t("tabs.kpis")} />}
    >
      <Loaded query={query}>{(all) => <AllSeries all={all} />}</Loaded>
    </Screen>
  );
}

function AllSeries({ all }: { all: ListedSeries[] }): ReactNode {
  const { t } = useTranslation("kpis");
  const navigation = useNavigation();
  const tracked = all.filter(({ activeKpis }) => activeKpis > 0);
  const others = all.filter(({ activeKpis }) => activeKpis === 0);

  if (all.length === 0) {
    return (
      <ScrollArea contentContainerClassName="grow">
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
      </ScrollArea>
    );
  }

  function renderSeries({ item }: { item: ListedSeries }): ReactElement {
    const heading = <SeriesHeading series={item.series} />;
    if (item.activeKpis > 0) {
      return (
        <View className="pb-3">
          {heading}
          {/* Its room is kept while it loads, or the list would take every series to be in view. */}
          <View style={{ minHeight: item.activeKpis * LEAST_KPI_HEIGHT }}>
            <SeriesScores key={item.series.id} seriesId={item.series.id} />
          </View>
        </View>
      );
    }
    const first = item === others[0];
    return (
      <>
        {first && <Section title={t("otherSeries")} />}
        <CardSlice
          first={first}
          last={item === others.at(-1)}
          className="px-3.5 py-1"
        >
          {heading}
        </CardSlice>
      </>
    );
  }

  return (
    <LongList
      data={[...tracked, ...others]}
      renderItem={renderSeries}
      keyExtractor={({ series }) => series.id}
      getItemType={({ activeKpis }) => (activeKpis > 0 ? "tracked" : "other")}
      ListHeaderComponent={
        tracked.length === 0 ? (
          <NoRecords
            icon={ChartLine}
            title={t("noKpis.title")}
            body={t("noKpis.body")}
          />
        ) : null
      }
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
    />
  );
}
