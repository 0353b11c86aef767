import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Flag from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useGoBack } from "../../hooks/useGoBack";
import { useReadOnly } from "../../session/useSyncStatus";
import { Button } from "../common/Button";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { MeetingMenu } from "../meeting/MeetingMenu";

type Props = { meeting: Meeting; onEnd(): void; children: ReactNode };

export function LiveHeader({ meeting, onEnd, children }: Props): ReactNode {
  const { t } = useTranslation(["live", "common"]);
  const readOnly = useReadOnly();
  const goBack = useGoBack();
  return (
    <View className="min-h-16 flex-row items-center py-2 pl-1.5 pr-4">
      <IconButton
        icon={ChevronDown}
        label={t("common:back")}
        onPress={goBack}
      />
      <Text variant="strong" level={1} numberOfLines={1} className="w-0 grow">
        {meeting.title}
      </Text>
      {meeting.status === "live" && (
        <>
          {children}
          <MeetingMenu meeting={meeting} />
          <Button
            variant="secondary"
            label={t("end")}
            crampedIcon={Flag}
            disabled={readOnly}
            onPress={onEnd}
          />
        </>
      )}
    </View>
  );
}
