import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import { useNavigation } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useReadOnly } from "../../session/useSyncStatus";
import { MenuButton, type MenuItem } from "../common/Menu";
import { useIsMe } from "../people/useIsMe";
import { useDeleteMeeting } from "./useDeleteMeeting";

type Props = {
  meeting: Meeting;
  /** A screen's own items, which come first. */
  items?: readonly (MenuItem | false)[];
};

export function MeetingMenu({ meeting, items = [] }: Props): ReactNode {
  const { t } = useTranslation("meetings");
  const navigation = useNavigation();
  const askToDelete = useDeleteMeeting(meeting);
  const isMe = useIsMe();
  const readOnly = useReadOnly();
  if (readOnly && !items.some(Boolean)) return null;

  return (
    <MenuButton
      title={meeting.title}
      items={[
        ...items,
        !readOnly && {
          label: t("form.editTitle"),
          icon: Pencil,
          onPress: () =>
            navigation.navigate("MeetingForm", { meetingId: meeting.id }),
        },
        !readOnly &&
          isMe(meeting.creatorId) && {
            label: t("delete.action"),
            icon: Trash,
            destructive: true,
            onPress: askToDelete,
          },
      ]}
    />
  );
}
