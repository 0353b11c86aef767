import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import type { Person } from "@minutewell/domain/people/personSchema";
import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useReadOnly } from "../../session/useSyncStatus";
import { useWorkspace } from "../../session/WorkspaceContext";
import { AvatarStack } from "../common/Avatar";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { AudienceDialog } from "./AudienceDialog";

type Props = { meeting: Meeting; people: readonly Person[] };

/** Who is invited, and who of them can see the meeting. */
export function AudienceRow({ meeting, people }: Props): ReactNode {
  const { t } = useTranslation("people");
  const navigation = useNavigation();
  const { account } = useWorkspace();
  const [open, setOpen] = useState(false);
  const readOnly = useReadOnly();
  const isShared = account !== null && !meeting.deviceOnly;
  const members = people.filter(({ userId }) => userId).length;

  function describe(): string {
    if (!isShared) return t("audience.onDevice");
    return members > 1 && members < people.length
      ? t("audience.visibleToSome", { members, total: people.length })
      : t("audience.visibleTo", { count: Math.max(1, members) });
  }

  function editInvitees(): void {
    setOpen(false);
    navigation.navigate("MeetingForm", {
      meetingId: meeting.id,
      focus: "invitees",
    });
  }

  return (
    <View className="-mr-2.5 flex-row items-center gap-1 pt-1.5">
      <Touchable
        className="min-h-11 flex-1 flex-row flex-wrap content-center items-center gap-x-2.5 gap-y-1 rounded-[14px]"
        onPress={() => setOpen(true)}
      >
        <AvatarStack people={people} />
        <View className="shrink flex-row items-center gap-1">
          <Icon icon={Lock} tone="muted" size={13} />
          <Text variant="caption" tone="muted" className="shrink">
            {describe()}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={UserPlus}
        tone="accent"
        label={t("audience.invite")}
        disabled={readOnly}
        onPress={editInvitees}
      />
      {open && (
        <AudienceDialog
          creatorId={meeting.creatorId}
          people={people}
          isShared={isShared}
          onEdit={editInvitees}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}
