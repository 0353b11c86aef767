import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CalendarBanner } from "../calendars/CalendarBanner";
import { CalendarPrompt } from "../calendars/CalendarPrompt";
import { Loaded } from "../common/Loaded";
import { ScrollArea } from "../common/ScrollArea";
import { UndeliveredBanner } from "../delivery/UndeliveredBanner";
import { NoRecords } from "../sync/NoRecords";
import { useMeetingList } from "./useMeetingList";
import type { Period } from "./usePeriod";

export function NoMeetings({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation("meetings");
  const { query } = useMeetingList("past");
  return (
    <Loaded query={query}>
      {({ meetings }) => {
        const isNewUser = period === "upcoming" && meetings.length === 0;
        const state = isNewUser ? "first" : period;
        return (
          <ScrollArea contentContainerClassName="grow">
            {period === "upcoming" && <UndeliveredBanner />}
            {period === "upcoming" && <CalendarBanner />}
            <NoRecords
              icon={period === "past" ? FileText : CalendarPlus}
              title={t(`empty.${state}.title`)}
              body={t(`empty.${state}.body`)}
            >
              {period === "upcoming" && <CalendarPrompt />}
            </NoRecords>
          </ScrollArea>
        );
      }}
    </Loaded>
  );
}
