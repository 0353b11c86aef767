import type { AuthoredNote } from "@minutewell/domain/note/readNotes";
import { UNREADABLE_BODY } from "@minutewell/domain/note/unreadableBody";
import { joinFacts } from "@minutewell/i18n/joinFacts";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Gavel from "lucide-react-native/icons/gavel";
import Lock from "lucide-react-native/icons/lock";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormats } from "../../contexts/FormatsContext";
import { Badge } from "../common/Badge";
import { FoundMark } from "../common/FoundMark";
import { IconButton } from "../common/IconButton";
import { ListRow } from "../common/ListRow";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { CrossedVersion } from "./CrossedVersion";
import { excerptOf } from "./excerptOf";
import { useOpenNote } from "./NoteDialogs";

type Props = {
  note: AuthoredNote;
  /** Goes before the author. */
  caption?: string;
  /** Where a heading already says that it is a decision. */
  unbadged?: boolean;
};

export const NoteRow = memo(({ note, caption, unbadged }: Props): ReactNode => {
  const { t } = useTranslation(["live", "common", "sync"]);
  const formats = useFormats();
  const open = useOpenNote();
  const isDecision = note.kind === "decision";
  const byline = joinFacts(
    caption,
    note.authorName,
    formats.time(note.createdAt),
  );

  if (note.body === UNREADABLE_BODY) {
    return (
      <ListRow
        icon={Lock}
        tone="muted"
        title={t("sync:unreadable")}
        caption={byline}
      />
    );
  }
  return (
    <View>
      <View className="flex-row items-start">
        <Touchable
          accessibilityHint={t("common:edit")}
          className="flex-1 gap-0.5 py-2.5 pl-3.5"
          onPress={() => open({ name: "edit", note })}
        >
          {isDecision && !unbadged && (
            <Badge
              label={t("composer.kinds.decision")}
              tone="accent"
              icon={Gavel}
              className="my-0.5 self-start"
            />
          )}
          <Text variant={isDecision ? "strong" : "body"}>{note.body}</Text>
          <Text variant="caption" tone="muted">
            {byline}
          </Text>
        </Touchable>
        <IconButton
          icon={Ellipsis}
          small
          tone="muted"
          label={t("common:optionsFor", { name: excerptOf(note) })}
          onPress={() => open({ name: "menu", note })}
        />
      </View>
      {note.replaced.map((version) => (
        <CrossedVersion key={version.revision} note={note} version={version} />
      ))}
      <FoundMark id={note.id} />
    </View>
  );
});
