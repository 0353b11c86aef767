import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import { MINUTE } from "@minutewell/domain/time/duration";
import { joinFacts } from "@minutewell/i18n/joinFacts";
import Play from "lucide-react-native/icons/play";
import Repeat from "lucide-react-native/icons/repeat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormats } from "../../contexts/FormatsContext";
import { useRecords } from "../../hooks/useRecords";
import { useTick } from "../../hooks/useTick";
import { useOpenDetail } from "../../navigation/ListPaneContext";
import { readMeetingPeople } from "../../repositories/meetingRepository";
import { useReadOnly } from "../../session/useSyncStatus";
import { useWorkspace } from "../../session/WorkspaceContext";
import { useTheme } from "../../theme/ThemeProvider";
import { AvatarStack } from "../common/Avatar";
import { Badge } from "../common/Badge";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { useStartMeeting } from "../meeting/useStartMeeting";
import { useWithWhom } from "../people/useWithWhom";
import { useMeetingSummary } from "./useMeetingSummary";

type Props = { meeting: Meeting; isOpen: boolean };

export function NextMeetingCard({ meeting, isOpen }: Props): ReactNode {
  const { t } = useTranslation("meetings");
  const { id, title, startAt, endAt } = meeting;
  const { colors } = useTheme();
  const { time } = useFormats();
  const { summary, agenda } = useMeetingSummary(meeting);
  const { data: people = [] } = useRecords(["meetingPeople", id], (reader) =>
    readMeetingPeople(reader, id),
  );
  const { start } = useStartMeeting();
  const readOnly = useReadOnly();
  const open = useOpenDetail();
  const facts = [
    useWithWhom("participantsOfMeeting", meeting),
    agenda,
    summary?.plan.over && t("row.over", { count: summary.plan.over }),
    summary?.carried && t("next.carried", { count: summary.carried }),
  ];

  return (
    <Card style={{ borderColor: isOpen ? colors.accent : colors.line }}>
      <Touchable
        aria-current={isOpen}
        className="rounded-[15px] px-3.5 pb-2.5 pt-3.5"
        onPress={() => open("Meeting", { meetingId: id })}
      >
        <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1 pb-3">
          <StartsIn startAt={startAt} />
          <Text variant="caption" tone="muted" tabular className="shrink grow">
            {time(startAt)} – {time(endAt)}
          </Text>
          {meeting.seriesId ? (
            <Icon icon={Repeat} tone="muted" size={16} />
          ) : null}
        </View>
        <Text variant="heading" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" tone="muted" className="pt-0.5">
          {joinFacts(...facts)}
        </Text>
      </Touchable>
      <View className="flex-row flex-wrap items-center justify-between gap-2 px-3.5 pb-3.5">
        <AvatarStack people={people} />
        <Button
          icon={Play}
          label={t("next.start")}
          disabled={readOnly}
          onPress={() => start(id)}
        />
      </View>
    </Card>
  );
}

function StartsIn({ startAt }: { startAt: number }): ReactNode {
  const { t } = useTranslation("meetings");
  const now = useTick(useWorkspace().clock, MINUTE);
  const minutes = Math.ceil((startAt - now) / MINUTE);
  const hours = Math.round(minutes / 60);

  let label: string = t("next.later");
  if (minutes <= 0) label = t("next.now");
  else if (minutes < 100) label = t("next.inMinutes", { count: minutes });
  else if (hours <= 12) label = t("next.inHours", { count: hours });
  return <Badge tone="accent" label={label} />;
}
