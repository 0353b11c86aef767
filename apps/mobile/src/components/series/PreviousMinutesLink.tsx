import { readPreviousEnded } from "@minutewell/domain/series/neighbours";
import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { useOccurrenceRead } from "./useOccurrenceRead";

export function PreviousMinutesLink({
  meetingId,
}: {
  meetingId: string;
}): ReactNode {
  const { t } = useTranslation("series");
  const navigation = useNavigation();
  const { weekdayDate } = useFormats();
  const previous = useOccurrenceRead(
    "previousEnded",
    meetingId,
    readPreviousEnded,
  );
  if (!previous) return null;

  return (
    <Card className="mt-4">
      <ListRow
        icon={FileText}
        title={t("previousMinutes")}
        caption={weekdayDate(previous.startAt)}
        trailing={<Icon icon={ChevronRight} tone="muted" />}
        onPress={() =>
          navigation.navigate("Minutes", { meetingId: previous.id })
        }
      />
    </Card>
  );
}
