import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import { matchInContext } from "@minutewell/domain/search/matchInContext";
import type { Passage } from "@minutewell/domain/search/passages";
import { useNavigation } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Gavel from "lucide-react-native/icons/gavel";
import List from "lucide-react-native/icons/list";
import StickyNote from "lucide-react-native/icons/sticky-note";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormats } from "../../contexts/FormatsContext";
import { meetingScreens } from "../../navigation/meetingScreens";
import { Icon } from "../common/Icon";
import { RowBody } from "../common/RowBody";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

const icons = {
  title: CalendarDays,
  topic: List,
  note: StickyNote,
  decision: Gavel,
  item: CircleCheck,
};

const HEADING =
  "min-h-11 flex-row flex-wrap content-center items-baseline gap-x-3 bg-sunken px-3.5 py-2.5";

export function MeetingResult({
  meeting,
  terms,
}: {
  meeting: Meeting | null;
  terms: string[];
}): ReactNode {
  const { t } = useTranslation("search");
  const { weekdayDate } = useFormats();
  const navigation = useNavigation();
  if (!meeting) {
    return (
      <View className={HEADING}>
        <Text variant="strong">{t("otherMeeting")}</Text>
      </View>
    );
  }
  const { id: meetingId, title, status, startAt } = meeting;
  return (
    <Touchable
      className={HEADING}
      onPress={() => navigation.navigate(meetingScreens[status], { meetingId })}
    >
      <RowBody needs={128}>
        <Text variant="strong">{highlight(title, terms)}</Text>
      </RowBody>
      <Text variant="caption" tone="muted">
        {weekdayDate(startAt)}
      </Text>
    </Touchable>
  );
}

export function PassageResult({
  meeting,
  passage: { id, meetingId, kind, text, parked },
  terms,
}: {
  meeting: Meeting;
  passage: Passage;
  terms: string[];
}): ReactNode {
  const { t } = useTranslation("search");
  const navigation = useNavigation();
  const tone = kind === "decision" ? "accent" : "muted";
  const label = t(`kinds.${kind}`);

  function open(): void {
    const place = { meetingId, found: id };
    if (meeting.status === "live" && (parked || kind === "topic")) {
      const panel = parked ? "parking" : "agenda";
      navigation.navigate("Live", { ...place, panel });
    } else navigation.navigate(meetingScreens[meeting.status], place);
  }

  return (
    <Touchable className="flex-row gap-3 px-3.5 py-2.5" onPress={open}>
      <View className="pt-0.5">
        <Icon icon={icons[kind]} tone={tone} size={17} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text>{highlight(text, terms)}</Text>
        <Text variant="caption" tone={tone}>
          {parked ? t("parked", { kind: label }) : label}
        </Text>
      </View>
    </Touchable>
  );
}

function highlight(whole: string, terms: string[]): ReactNode {
  return matchInContext(whole, terms).map(({ text, matches }, place) =>
    matches ? (
      <Text
        // biome-ignore lint/suspicious/noArrayIndexKey: a part has nothing but its place
        key={place}
        variant="strong"
        tone="accent"
        className="bg-accent-tint"
      >
        {text}
      </Text>
    ) : (
      text
    ),
  );
}
