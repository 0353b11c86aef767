import { scheduledMinutes } from "@minutewell/domain/agenda/agenda";
import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import { joinFacts } from "@minutewell/i18n/joinFacts";
import { clsx } from "clsx";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormats } from "../../contexts/FormatsContext";
import { useOpenDetail } from "../../navigation/ListPaneContext";
import { meetingScreens } from "../../navigation/meetingScreens";
import { RowBody } from "../common/RowBody";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { useWithWhom } from "../people/useWithWhom";
import { MeetingStatus } from "./MeetingStatus";
import { useMeetingSummary } from "./useMeetingSummary";
import type { Period } from "./usePeriod";

type Props = { meeting: Meeting; period: Period; isOpen: boolean };

export const MeetingRow = memo(function MeetingRow({
  meeting,
  period,
  isOpen,
}: Props): ReactNode {
  const { t } = useTranslation(["common", "meetings"]);
  const { time, twelveHours } = useFormats();
  const { summary, agenda } = useMeetingSummary(meeting);
  const open = useOpenDetail();
  const facts = [
    useWithWhom("participantsOfMeeting", meeting),
    period === "past" && summary?.topics === 0 && !meeting.deviceOnly
      ? t("meetings:row.hadNoAgenda")
      : agenda,
  ];

  return (
    <Touchable
      aria-current={isOpen}
      className={clsx(
        "flex-row flex-wrap items-center gap-x-3 gap-y-1 px-3.5 py-3",
        isOpen ? "bg-accent-tint" : "bg-card",
      )}
      onPress={() =>
        open(meetingScreens[meeting.status], { meetingId: meeting.id })
      }
    >
      <View
        className={clsx(
          "self-start",
          twelveHours ? "min-w-[4.5rem]" : "min-w-[3.25rem]",
        )}
      >
        <Text variant="strong" tabular>
          {time(meeting.startAt)}
        </Text>
        <Text variant="caption" tone="muted" tabular>
          {t("minutes", { count: scheduledMinutes(meeting) })}
        </Text>
      </View>
      <RowBody>
        <Text variant="strong" numberOfLines={2}>
          {meeting.title}
        </Text>
        <Text variant="caption" tone="muted">
          {joinFacts(...facts)}
        </Text>
        {summary?.undelivered && (
          <Text variant="caption" tone="red">
            {t("meetings:row.undelivered")}
          </Text>
        )}
      </RowBody>
      <MeetingStatus meeting={meeting} period={period} summary={summary} />
    </Touchable>
  );
});
