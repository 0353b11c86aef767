import { setKpiArchived } from "@minutewell/domain/kpi/kpiCommands";
import { useNavigation } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import Download from "lucide-react-native/icons/download";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCommand } from "../../../hooks/useCommand";
import type { PageProps } from "../../../navigation/routes";
import type { KpiInSeries } from "../../../repositories/kpiRepository";
import { useReadOnly } from "../../../session/useSyncStatus";
import { Banner } from "../../common/Banner";
import { IconButton } from "../../common/IconButton";
import { MenuButton } from "../../common/Menu";
import { Screen } from "../../common/Screen";
import { BackHeader } from "../../common/ScreenHeader";
import { Text } from "../../common/Text";
import { LoadedPage } from "../LoadedPage";
import { useExportKpis } from "../useExportKpis";
import { useKpi } from "../useKpis";
import { useKpiWords } from "../useKpiWords";
import { TrendCard } from "./TrendCard";
import { ValueList } from "./ValueList";

export function KpiPage({ route }: PageProps<"Kpi">): ReactNode {
  return (
    <LoadedPage query={useKpi(route.params.kpiId)}>
      {(found) => <KpiDetail key={found.kpi.id} {...found} />}
    </LoadedPage>
  );
}

function KpiDetail({ kpi, series, editable }: KpiInSeries): ReactNode {
  const { t } = useTranslation("kpis");
  const navigation = useNavigation();
  const run = useCommand();
  const words = useKpiWords();
  const exportKpis = useExportKpis();
  const mayEdit = !useReadOnly() && editable;

  const exporting = {
    label: t("exportCsv"),
    icon: Download,
    onPress: () => exportKpis(kpi.name, series, [kpi]),
  };
  const archiving = {
    label: t("archive"),
    icon: Archive,
    onPress: () =>
      run((editor) => setKpiArchived(editor, kpi.id, true), {
        message: t("archivedNotice"),
        undo: () => (editor) => setKpiArchived(editor, kpi.id, false),
      }),
  };
  const restoring = {
    label: t("restore"),
    onPress: () => run((editor) => setKpiArchived(editor, kpi.id, false)),
  };

  return (
    <Screen
      scrolls={false}
      header={
        <BackHeader pageTitle={kpi.name}>
          {mayEdit && (
            <IconButton
              icon={Pencil}
              label={t("edit")}
              onPress={() => navigation.navigate("EditKpi", { kpiId: kpi.id })}
            />
          )}
          <MenuButton
            title={kpi.name}
            items={[exporting, mayEdit && !kpi.archived && archiving]}
          />
        </BackHeader>
      }
    >
      <ValueList kpi={kpi}>
        <View className="gap-3">
          <View className="gap-1">
            <Text variant="title" level={1}>
              {kpi.name}
            </Text>
            <Text variant="caption" tone="muted">
              {t(kpi.higherIsBetter ? "targetsHigher" : "targetsLower", {
                series: series.title,
                ...words.targets(kpi),
              })}
            </Text>
          </View>
          {kpi.archived && (
            <Banner
              icon={Archive}
              message={t("archivedBanner")}
              action={mayEdit ? restoring : undefined}
            />
          )}
          <TrendCard kpi={kpi} />
        </View>
      </ValueList>
    </Screen>
  );
}
