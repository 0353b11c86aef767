import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsWide } from "../../hooks/useIsWide";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { MeetingScreen } from "../meeting/MeetingPage";
import { MeetingsPane } from "./MeetingsPane";
import { useMeetingList } from "./useMeetingList";
import { type MeetingsPageProps, usePeriodInUrl } from "./usePeriod";

export function MeetingsPage(props: MeetingsPageProps): ReactNode {
  usePeriodInUrl(props);
  return useIsWide() ? <NextMeeting /> : <MeetingsPane />;
}

/** What stands beside the list until a meeting is chosen. */
function NextMeeting(): ReactNode {
  const { t } = useTranslation("meetings");
  const { query, nextId } = useMeetingList("upcoming");
  if (nextId) return <MeetingScreen key={nextId} meetingId={nextId} isHome />;
  if (query.isPending) return null;
  return (
    <View className="flex-1 items-center justify-center gap-3 p-6">
      <Icon icon={CalendarDays} tone="muted" size={28} />
      <Text tone="muted" className="text-center">
        {t("list.nothingOpen")}
      </Text>
    </View>
  );
}
