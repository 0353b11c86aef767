import { bringTopicBack, parkTopic } from "@minutewell/domain/timer/parkTopic";
import type {
  MinutesLine,
  MinutesSection,
} from "@minutewell/i18n/minutes/wordedMinutes";
import { clsx } from "clsx";
import UserPen from "lucide-react-native/icons/user-pen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCommand } from "../../hooks/useCommand";
import { BringBackButton } from "../agenda/BringBackButton";
import { Badge } from "../common/Badge";
import { IconButton } from "../common/IconButton";
import { ListRow } from "../common/ListRow";
import { RowBody } from "../common/RowBody";
import { Text } from "../common/Text";
import { ItemRow } from "../items/ItemRow";
import { NoteRow } from "../notes/NoteRow";

type Props = {
  kind: MinutesSection["kind"];
  line: MinutesLine;
  onCorrectAttendance(): void;
};

export function MinutesLineRow({
  kind,
  line,
  onCorrectAttendance,
}: Props): ReactNode {
  const { t } = useTranslation("minutes");
  const { text, detail, status, note, item, context } = line;
  if (note)
    return (
      <NoteRow note={note} caption={context} unbadged={kind === "decisions"} />
    );
  if (item) return <ItemRow item={item} caption={context} />;
  if (kind === "parking") return <ParkedTopicRow id={line.key} title={text} />;
  if (status) {
    return (
      <View className="min-h-[52px] flex-row flex-wrap content-center items-center gap-x-3 px-3.5 py-2.5">
        <RowBody>
          <Text>{text}</Text>
        </RowBody>
        <Text variant="strong" tabular className="shrink">
          {detail}
        </Text>
        <Badge {...status} className="min-w-16" />
      </View>
    );
  }
  return (
    <ListRow
      title={text}
      caption={detail}
      trailing={
        kind === "attendees" && (
          <IconButton
            icon={UserPen}
            tone="accent"
            className="-mr-3"
            label={t("correctAttendance")}
            onPress={onCorrectAttendance}
          />
        )
      }
    />
  );
}

function ParkedTopicRow({
  id,
  title,
}: {
  id: string;
  title: string;
}): ReactNode {
  const { t } = useTranslation("live");
  const run = useCommand();

  function bringBack(): Promise<unknown> {
    return run((editor) => bringTopicBack(editor, id), {
      message: t("parking.broughtBack"),
      undo: () => (editor) => parkTopic(editor, id),
    });
  }

  return (
    <ListRow
      title={title}
      trailing={<BringBackButton title={title} onPress={bringBack} />}
    />
  );
}

export function TopicHeading({
  section,
}: {
  section: MinutesSection;
}): ReactNode {
  const hasNotes = section.lines.length > 0;
  return (
    <View
      className={clsx(
        "flex-row flex-wrap items-baseline gap-x-3 px-3.5 py-2.5",
        hasNotes ? "bg-sunken" : "bg-card",
      )}
    >
      <RowBody needs={128}>
        <Text variant={hasNotes ? "strong" : "body"} level={3}>
          {section.heading}
        </Text>
      </RowBody>
      <Text variant="caption" tone="muted" tabular>
        {section.detail}
      </Text>
    </View>
  );
}
