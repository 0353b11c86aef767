import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRecords } from "../../hooks/useRecords";
import {
  type MeetingDetail,
  readMeetingDetail,
} from "../../repositories/meetingRepository";
import { useWorkspace } from "../../session/WorkspaceContext";
import { Loaded } from "../common/Loaded";
import { Screen } from "../common/Screen";
import { BackHeader } from "../common/ScreenHeader";
import { NoRecords } from "../sync/NoRecords";

type Props = {
  meetingId: string;
  children(detail: MeetingDetail): ReactNode;
};

/** The screen of a meeting that is loading, unreadable or gone; otherwise its children. */
export function WithMeeting({ meetingId, children }: Props): ReactNode {
  const { t } = useTranslation("meetings");
  const { personId } = useWorkspace();
  const query = useRecords(["meetingDetail", meetingId], (reader) =>
    readMeetingDetail(reader, meetingId, personId),
  );
  if (query.isSuccess && query.data) return children(query.data);
  return (
    <Screen
      header={<BackHeader title={query.isPending ? "" : t("gone.header")} />}
    >
      <Loaded query={query}>
        {() => (
          <NoRecords
            icon={CalendarX}
            title={t("gone.title")}
            body={t("gone.body")}
          />
        )}
      </Loaded>
    </Screen>
  );
}
