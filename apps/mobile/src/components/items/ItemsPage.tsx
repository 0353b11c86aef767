import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsWide } from "../../hooks/useIsWide";
import { useSingleFlight } from "../../hooks/useSingleFlight";
import { Card } from "../common/Card";
import { IconButton } from "../common/IconButton";
import { Screen } from "../common/Screen";
import { TitleHeader } from "../common/ScreenHeader";
import { ScrollArea } from "../common/ScrollArea";
import { SearchButton } from "../common/SearchButton";
import { ItemFilters } from "./ItemFilters";
import { ItemList } from "./ItemList";
import { PersonFilter } from "./PersonFilter";
import { type ItemsPageProps, useItemsPage } from "./useItemsPage";

export function ItemsPage(props: ItemsPageProps): ReactNode {
  const { t } = useTranslation(["items", "common"]);
  const view = useItemsPage(props);
  const exporting = useSingleFlight(view.exportCsv);
  const wide = useIsWide();

  return (
    <Screen scrolls={false} fullWidth>
      <View className="w-full max-w-[1080px] flex-1 self-center">
        <View className="px-4">
          <TitleHeader title={t("common:tabs.items")}>
            <IconButton
              icon={Download}
              label={t("csv.export")}
              disabled={exporting.pending}
              onPress={exporting.run}
            />
            <SearchButton />
          </TitleHeader>
        </View>
        <View className="flex-1 flex-row">
          <View className="flex-1">
            <ItemFilters {...view} />
            <ItemList key={JSON.stringify(view.filter)} filter={view.filter} />
          </View>
          {wide && (
            <View className="w-[34%] max-w-[340px]">
              <ScrollArea contentContainerClassName="pb-6 pr-4">
                <Card className="gap-3 px-3.5 py-2">
                  <PersonFilter {...view} />
                </Card>
              </ScrollArea>
            </View>
          )}
        </View>
      </View>
    </Screen>
  );
}
