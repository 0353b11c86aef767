import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import { readNeighbours } from "@minutewell/domain/series/neighbours";
import { StackActions, useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormats } from "../../contexts/FormatsContext";
import { Chip } from "../common/Chip";
import { useOccurrenceRead } from "./useOccurrenceRead";

const SIDES = [
  { side: "previous", icon: ChevronLeft },
  { side: "next", iconAfter: ChevronRight },
] as const;

/** Pages through a series, from one meeting to the one before or after it. */
export function NeighbourLinks({
  meetingId,
}: {
  meetingId: string;
}): ReactNode {
  const { t } = useTranslation("series");
  const navigation = useNavigation();
  const { shortDate } = useFormats();
  const neighbours = useOccurrenceRead("neighbours", meetingId, readNeighbours);
  if (!neighbours) return null;

  function open({ id, status }: Meeting): void {
    const screen = status === "ended" ? "Minutes" : "Meeting";
    navigation.dispatch(StackActions.replace(screen, { meetingId: id }));
  }

  return (
    <View className="flex-row flex-wrap gap-x-1.5">
      {SIDES.map(({ side, ...icons }) => {
        const meeting = neighbours[side];
        return (
          meeting && (
            <Chip
              key={side}
              {...icons}
              label={t(side, { date: shortDate(meeting.startAt) })}
              onPress={() => open(meeting)}
            />
          )
        );
      })}
    </View>
  );
}
