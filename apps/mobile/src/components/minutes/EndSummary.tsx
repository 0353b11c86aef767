import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import type { Minutes } from "@minutewell/domain/minutes/readMinutes";
import type { MinutesSection } from "@minutewell/i18n/minutes/wordedMinutes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type ListRenderItemInfo, View } from "react-native";

import { useWorkspace } from "../../session/WorkspaceContext";
import { Badge } from "../common/Badge";
import { CloseButton } from "../common/CloseButton";
import { Section } from "../common/Section";
import { Text } from "../common/Text";
import { AttendanceSection } from "../people/AttendanceSection";
import { PreviewFoot, PreviewHead, PreviewSection } from "./MinutesPreview";
import { useWordedMinutes } from "./useMinutes";

type Props = { minutes: Minutes; warnings: ReactNode; onClose(): void };

/** What to check before ending: the time, who was there, and the minutes as they stand. */
export function EndSummary({ minutes, warnings, onClose }: Props): ReactNode {
  const { t } = useTranslation(["minutes", "common"]);
  const { meeting, invitees, recipients } = minutes;
  const mails = useWorkspace().account !== null;
  const worded = useWordedMinutes(minutes);
  const attended = invitees.some(({ participant }) => participant.attended);
  const audience = mails
    ? t("end.recipients", { count: recipients.length })
    : undefined;

  return (
    <>
      <View className="flex-row items-start pb-1 pl-4 pr-1.5">
        <View className="min-h-11 flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="heading" level={2} className="py-2.5">
            {t("end.title")}
          </Text>
          <Badge {...worded.outcome} />
        </View>
        <CloseButton onPress={onClose} />
      </View>
      <BottomSheetFlatList
        // The checklist above the preview already names them.
        data={worded.sections.filter(({ kind }) => kind !== "attendees")}
        renderItem={({ item }: ListRenderItemInfo<MinutesSection>) => (
          <PreviewSection section={item} />
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        ListHeaderComponent={
          <View>
            <View className="gap-2">{warnings}</View>
            <AttendanceSection
              meeting={meeting}
              invitees={invitees}
              title={attended ? audience : t("noAttendees")}
              noAddress={mails ? t("end.noAddress") : undefined}
            />
            <Section title={t("end.preview")} />
            <PreviewHead minutes={worded} />
          </View>
        }
        ListFooterComponent={PreviewFoot}
      />
    </>
  );
}
