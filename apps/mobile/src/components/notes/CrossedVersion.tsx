import type {
  NoteBlock,
  NoteVersion,
} from "@minutewell/domain/note/noteBlockSchema";
import {
  dismissVersion,
  editNote,
  restoreVersion,
} from "@minutewell/domain/note/noteCommands";
import { UNREADABLE_BODY } from "@minutewell/domain/note/unreadableBody";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCommand } from "../../hooks/useCommand";
import { Button } from "../common/Button";
import { Text } from "../common/Text";
import { useIsMe } from "../people/useIsMe";

type Props = { note: NoteBlock; version: NoteVersion };

/** The text that lost when two people edited a note at once. */
export function CrossedVersion({ note, version }: Props): ReactNode {
  const { t } = useTranslation("live");
  const isMe = useIsMe();
  const run = useCommand();
  const isOwn = version.editorId !== null && isMe(version.editorId);

  function restore(): Promise<unknown> {
    return run((editor) => restoreVersion(editor, note, version), {
      message: t("notes.crossed.restored"),
      undo: (restored) => (editor) => editNote(editor, restored, note),
    });
  }

  // Those who can read it decide what becomes of it.
  if (version.body === UNREADABLE_BODY) return null;
  return (
    <View className="mx-3.5 mb-3 gap-1 rounded-[12px] bg-sunken px-3 pt-2.5">
      <Text role={isOwn ? "alert" : undefined} variant="caption" tone="muted">
        {t(isOwn ? "notes.crossed.own" : "notes.crossed.other")}
      </Text>
      <Text selectable>{version.body}</Text>
      <View className="flex-row flex-wrap gap-x-5">
        <Button
          variant="link"
          label={t("notes.crossed.restore")}
          onPress={restore}
        />
        <Button
          variant="link"
          label={t("notes.crossed.dismiss")}
          onPress={() =>
            run((editor) => dismissVersion(editor, note.id, version))
          }
        />
      </View>
    </View>
  );
}
