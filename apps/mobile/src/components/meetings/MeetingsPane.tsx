import Zap from "lucide-react-native/icons/zap";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsCramped } from "../../hooks/useIsCramped";
import { useOpenDetail } from "../../navigation/ListPaneContext";
import { useReadOnly } from "../../session/useSyncStatus";
import { Button } from "../common/Button";
import { Screen } from "../common/Screen";
import { TitleHeader } from "../common/ScreenHeader";
import { SearchButton } from "../common/SearchButton";
import { Segments } from "../common/Segments";
import { useStartMeeting } from "../meeting/useStartMeeting";
import { MeetingList } from "./MeetingList";
import { periods, usePeriod } from "./usePeriod";

/** The whole tab on a phone; the list beside the detail in a wide window. */
export function MeetingsPane(): ReactNode {
  const { t } = useTranslation(["meetings", "common"]);
  const [period, setPeriod] = usePeriod();
  const { startHuddle } = useStartMeeting();
  const readOnly = useReadOnly();
  const cramped = useIsCramped();
  const open = useOpenDetail();

  return (
    <Screen
      scrolls={false}
      header={
        <View className="pb-1">
          <TitleHeader title={t("common:tabs.meetings")}>
            <SearchButton />
          </TitleHeader>
          <Segments
            label={t("list.period")}
            options={periods.map((value) => ({
              value,
              label: t(`list.${value}`),
            }))}
            value={period}
            onChange={setPeriod}
          />
        </View>
      }
      footer={
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            variant="secondary"
            className={cramped ? undefined : "min-w-[42%] grow"}
            icon={Zap}
            crampedIcon={Zap}
            label={t("list.huddle")}
            disabled={readOnly}
            onPress={startHuddle}
          />
          <Button
            className="min-w-[42%] grow"
            label={t("list.create")}
            disabled={readOnly}
            onPress={() => {
              setPeriod("upcoming");
              open("MeetingForm", undefined);
            }}
          />
        </View>
      }
    >
      <MeetingList key={period} period={period} />
    </Screen>
  );
}
