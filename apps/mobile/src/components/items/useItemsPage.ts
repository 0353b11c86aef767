import type { ItemFilter } from "@minutewell/domain/actionItem/readItemList";
import { fileNameFor } from "@minutewell/domain/exporting/fileName";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";
import { useExportFile } from "../../hooks/useExportFile";
import type { TabRoutes } from "../../navigation/routes";
import { useWorkspace } from "../../session/WorkspaceContext";
import { writeItemsCsv } from "./itemsCsv";

export type ItemsPageProps = BottomTabScreenProps<TabRoutes, "Items">;

export type ItemsView = {
  filter: ItemFilter;
  refine(change: Partial<ItemFilter>): void;
  exportCsv(): Promise<void>;
};

export function useItemsPage({ route, navigation }: ItemsPageProps): ItemsView {
  const { t } = useTranslation("items");
  const { personId } = useWorkspace();
  const { locale, timeZone, today } = useFormats();
  const exportFile = useExportFile();

  // The filter lives in the URL, where anything can be typed.
  const { side, status, otherId } = route.params ?? {};
  const filter: ItemFilter = {
    side: side === "owedToMe" ? side : "iOwe",
    status: status === "done" ? status : "open",
    otherId,
  };

  return {
    filter,
    refine(change) {
      const given = Object.entries({ ...filter, ...change }).filter(
        ([, value]) => value !== undefined,
      );
      navigation.replaceParams(Object.fromEntries(given));
    },
    exportCsv: () =>
      exportFile(async (reader) => ({
        name: fileNameFor(
          t("csv.name", { side: t(`side.${filter.side}`), today }),
          "csv",
        ),
        mimeType: "text/csv",
        content: await writeItemsCsv(reader, {
          personId,
          filter,
          locale,
          timeZone,
          t,
        }),
      })),
  };
}
