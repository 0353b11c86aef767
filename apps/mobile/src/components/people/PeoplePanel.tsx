import { setAttendance } from "@minutewell/domain/attendance/attendance";
import { readInvitees } from "@minutewell/domain/meeting/invitees";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRecords } from "../../hooks/useRecords";
import type { PanelProps } from "../../navigation/panel";
import { Loaded } from "../common/Loaded";
import { AttendanceSection } from "./AttendanceSection";
import { InviteeEditor } from "./InviteeEditor";

export function PeoplePanel({
  meeting,
}: Pick<PanelProps, "meeting">): ReactNode {
  const { t } = useTranslation("live");
  const query = useRecords(["invitees", meeting.id], (reader) =>
    readInvitees(reader, meeting.id),
  );
  return (
    <Loaded query={query}>
      {(invitees) => (
        <View className="gap-3">
          <AttendanceSection meeting={meeting} invitees={invitees} />
          <InviteeEditor
            meetingId={meeting.id}
            label={t("people.add")}
            onInvited={(editor, personIds) =>
              setAttendance(editor, meeting.id, personIds, true)
            }
          />
        </View>
      )}
    </Loaded>
  );
}
