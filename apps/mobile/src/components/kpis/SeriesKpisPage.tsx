import ChevronRight from "lucide-react-native/icons/chevron-right";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PageProps } from "../../navigation/routes";
import { ListCard } from "../common/Card";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { ListRow } from "../common/ListRow";
import { PanelHint } from "../common/PanelHint";
import { Screen } from "../common/Screen";
import { BackHeader } from "../common/ScreenHeader";
import { Section } from "../common/Section";
import { Text } from "../common/Text";
import { SeriesInsightsSection } from "../insights/SeriesInsightsSection";
import { AddKpiButton } from "./AddKpiButton";
import { LoadedPage } from "./LoadedPage";
import { ReorderKpis } from "./ReorderKpis";
import { SeriesScores } from "./SeriesScores";
import { useExportKpis } from "./useExportKpis";
import { useSeriesKpis } from "./useKpis";

export function SeriesKpisPage({
  route,
  navigation,
}: PageProps<"SeriesKpis">): ReactNode {
  const { t } = useTranslation("kpis");
  const { seriesId } = route.params;
  const exportKpis = useExportKpis();

  return (
    <LoadedPage query={useSeriesKpis(seriesId)}>
      {({ series, active, archived, editable }) => (
        <Screen
          fullWidth
          header={
            <BackHeader pageTitle={series.title}>
              {editable && active.length > 1 && <ReorderKpis kpis={active} />}
              {active.length + archived.length > 0 && (
                <IconButton
                  icon={Download}
                  label={t("exportCsv")}
                  onPress={() =>
                    exportKpis(
                      t("csv.fileName", { title: series.title }),
                      series,
                      [...active, ...archived],
                    )
                  }
                />
              )}
            </BackHeader>
          }
        >
          <Text variant="title" level={1}>
            {series.title}
          </Text>
          <Section
            title={t("panel.title")}
            trailing={<AddKpiButton seriesId={seriesId} />}
          >
            {active.length > 0 ? (
              <SeriesScores seriesId={seriesId} />
            ) : (
              <PanelHint text={t(editable ? "noKpis.body" : "noKpis.guest")} />
            )}
          </Section>
          {archived.length > 0 && (
            <Section title={t("archivedHeading")}>
              <ListCard>
                {archived.map(({ id, name }) => (
                  <ListRow
                    key={id}
                    title={name}
                    trailing={<Icon icon={ChevronRight} tone="muted" />}
                    onPress={() => navigation.navigate("Kpi", { kpiId: id })}
                  />
                ))}
              </ListCard>
            </Section>
          )}
          <SeriesInsightsSection seriesId={seriesId} />
        </Screen>
      )}
    </LoadedPage>
  );
}
