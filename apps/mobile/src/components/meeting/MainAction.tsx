import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import { useNavigation } from "@react-navigation/native";
import FileText from "lucide-react-native/icons/file-text";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useKeyboardOpen } from "../../hooks/useKeyboardOpen";
import { useReadOnly } from "../../session/useSyncStatus";
import { Button } from "../common/Button";
import { useStartMeeting } from "./useStartMeeting";

export function MainAction({ meeting }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation("meetings");
  const navigation = useNavigation();
  const { start } = useStartMeeting();
  const readOnly = useReadOnly();
  const { id: meetingId, status } = meeting;
  // Right above the keyboard, it would be taken for the button that adds the topic.
  if (useKeyboardOpen()) return null;

  return (
    <Button
      icon={status === "ended" ? FileText : Play}
      label={t(`action.${status}`)}
      disabled={readOnly && status === "scheduled"}
      onPress={() =>
        status === "ended"
          ? navigation.navigate("Minutes", { meetingId })
          : start(meetingId)
      }
    />
  );
}
