import type { AgendaTopic } from "@minutewell/domain/agenda/agendaTopicSchema";
import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { type ReactNode, type Ref, useImperativeHandle, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform, type TextInput, View } from "react-native";

import { useIsCramped } from "../../hooks/useIsCramped";
import { useReadOnly } from "../../session/useSyncStatus";
import { AttachButton } from "../attachments/AttachButton";
import { Button } from "../common/Button";
import { FieldError } from "../common/FieldError";
import { Segments } from "../common/Segments";
import { Spoken } from "../common/Spoken";
import { TextField } from "../common/TextField";
import { DueChips } from "../items/DueChips";
import { OwnerChips } from "../items/OwnerChips";
import { excerptOf } from "../notes/excerptOf";
import { DraftTopic } from "./DraftTopic";
import { useComposer } from "./useComposer";
import { type Draft, entryKinds } from "./useDraft";

export type ComposerHandle = { write(kind: Draft["kind"]): void; add(): void };

type Props = {
  meeting: Meeting;
  topics: AgendaTopic[];
  /** Where a new draft goes. */
  currentTopicId: string | null;
  autoFocus?: boolean;
  /** Also called just before, because iOS announces the keyboard ahead of the focus. */
  onFocus?(): void;
  onAdded?(): void;
  ref?: Ref<ComposerHandle>;
};

// Two lines of large text, so that the notes stay in view.
const CRAMPED_FIELD = { maxHeight: 104, paddingLeft: 8, paddingRight: 2 };

export function Composer({
  meeting,
  topics,
  currentTopicId,
  onAdded,
  ref,
  ...field
}: Props): ReactNode {
  const { t } = useTranslation(["live", "common"]);
  const readOnly = useReadOnly();
  const cramped = useIsCramped();
  const ended = meeting.status === "ended";
  const composer = useComposer(meeting.id, currentTopicId, onAdded);
  const { entry, errors, added, change } = composer;
  const input = useRef<TextInput>(null);

  function write(kind: Draft["kind"]): void {
    change({ kind });
    field.onFocus?.();
    input.current?.focus();
  }

  function add(): void {
    void composer.add();
    // In a browser, pressing a button takes the focus out of the field.
    if (Platform.OS === "web") input.current?.focus();
  }

  useImperativeHandle(ref, () => ({ write, add }));

  return (
    <View>
      {topics.length > 0 && (ended || entry.topicId !== currentTopicId) && (
        <DraftTopic
          topics={topics}
          topicId={entry.topicId}
          onChange={(topicId) => change({ under: { topicId } })}
        />
      )}
      <Segments
        label={t("composer.label")}
        options={entryKinds.map((value) => ({
          value,
          label: t(`composer.kinds.${value}`),
        }))}
        value={entry.kind}
        onChange={write}
      />
      <View className="flex-row items-end gap-2.5 pt-2.5">
        <AttachButton meeting={meeting} />
        <TextField
          ref={input}
          className="flex-1"
          label={t(`composer.fields.${entry.kind}`)}
          labelInside
          multiline
          style={cramped && CRAMPED_FIELD}
          aria-invalid={Boolean(errors.text)}
          value={entry.text}
          onChangeText={composer.type}
          onSubmit={add}
          onPressIn={field.onFocus}
          {...field}
        />
        <Button
          crampedIcon={ArrowUp}
          label={t("common:add")}
          disabled={readOnly}
          onPress={add}
        />
      </View>
      <FieldError error={errors.text} />
      <Spoken
        message={
          added && t("composer.added", { text: excerptOf({ body: added }) })
        }
      />
      {entry.kind === "item" && (
        <View className="pt-1.5">
          <OwnerChips
            meetingId={meeting.id}
            value={entry.ownerId}
            error={errors.ownerId}
            onChange={(ownerId) => change({ ownerId })}
          />
          <DueChips
            meetingId={meeting.id}
            value={entry.dueDate}
            error={errors.dueDate}
            onChange={(dueDate) => change({ dueDate })}
          />
        </View>
      )}
    </View>
  );
}
