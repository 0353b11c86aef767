import { readPreviousEnded } from "@minutewell/domain/series/neighbours";
import { useNavigation } from "@react-navigation/native";
import ChartLine from "lucide-react-native/icons/chart-line";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormats } from "../../contexts/FormatsContext";
import { Chip } from "../common/Chip";
import { useOccurrenceRead } from "./useOccurrenceRead";

type Props = { meetingId: string; seriesId: string };

/** What people look up before a meeting. It stands above the agenda, which may fill the screen. */
export function SeriesShortcuts({ meetingId, seriesId }: Props): ReactNode {
  const { t } = useTranslation(["series", "common"]);
  const navigation = useNavigation();
  const { shortDate } = useFormats();
  const previous = useOccurrenceRead(
    "previousEnded",
    meetingId,
    readPreviousEnded,
  );
  return (
    <View className="flex-row flex-wrap gap-x-1.5">
      <Chip
        icon={ChartLine}
        label={t("common:tabs.kpis")}
        onPress={() => navigation.navigate("SeriesKpis", { seriesId })}
      />
      {previous && (
        <Chip
          icon={FileText}
          label={t("previousMinutes", { date: shortDate(previous.startAt) })}
          onPress={() =>
            navigation.navigate("Minutes", { meetingId: previous.id })
          }
        />
      )}
    </View>
  );
}
