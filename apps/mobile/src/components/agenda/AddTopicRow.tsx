import CornerDownLeft from "lucide-react-native/icons/corner-down-left";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";

import { useTextScale } from "../../hooks/useTextScale";
import { useReadOnly } from "../../session/useSyncStatus";
import { FieldError } from "../common/FieldError";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { KeepInView } from "../common/KeepInView";
import { RowBody } from "../common/RowBody";
import { Text } from "../common/Text";
import { TextField } from "../common/TextField";
import { RepeatSwitch } from "../series/RepeatSwitch";
import { useSeriesView } from "../series/useSeriesView";
import { useAddTopic } from "./useAddTopic";
import { useProblemText } from "./useProblemText";

/** A card's last row. It also takes "Budget 10 min", or a whole pasted agenda. */
export function AddTopicRow({ meetingId }: { meetingId: string }): ReactNode {
  const { t } = useTranslation("agenda");
  const titleRef = useRef<TextInput>(null);
  const { data: view } = useSeriesView(meetingId);
  const [repeats, setRepeats] = useState<boolean>();
  const { text, minutes, problem, change, add } = useAddTopic(
    meetingId,
    repeats,
  );
  const readOnly = useReadOnly();
  const textScale = useTextScale();
  const error = useProblemText(text, problem);
  const wrongMinutes = problem?.code === "topicMinutesRange";

  function submit(): void {
    if (add() || text === "") titleRef.current?.focus();
  }

  return (
    <KeepInView>
      <View className="min-h-[52px] flex-row flex-wrap content-center items-center justify-end">
        <RowBody needs={128} className="flex-row items-center">
          <View className="w-11 items-center">
            <Icon icon={Plus} tone="muted" size={18} />
          </View>
          <TextField
            ref={titleRef}
            bare
            labelInside
            takesLists
            label={t("add.title")}
            aria-invalid={Boolean(problem) && !wrongMinutes}
            className="flex-1"
            autoComplete="off"
            readOnly={readOnly}
            value={text}
            onChangeText={(text) => change({ text })}
            onSubmit={submit}
          />
        </RowBody>
        <View className="flex-row items-center pl-2">
          <View className="flex-row items-center pr-2.5">
            <View className="absolute inset-x-0 inset-y-2 rounded-[15px] bg-sunken" />
            <TextField
              bare
              labelInside
              label={t("add.minutes")}
              placeholder=""
              aria-invalid={wrongMinutes}
              style={{ minWidth: 44 * textScale }}
              inputClassName="text-center font-semibold"
              autoComplete="off"
              inputMode="numeric"
              selectTextOnFocus
              readOnly={readOnly}
              value={minutes}
              onChangeText={(minutes) => change({ minutes })}
              onSubmit={submit}
            />
            <Text aria-hidden variant="tag" tone="muted" className="-ml-1">
              {t("add.unit")}
            </Text>
          </View>
          <IconButton
            icon={CornerDownLeft}
            tone={text === "" ? "muted" : "accent"}
            small
            label={t("add.submit")}
            disabled={readOnly}
            onPress={submit}
          />
        </View>
      </View>
      {error ? (
        <View className="-mt-1.5 px-3.5 pb-3">
          <FieldError error={error} />
        </View>
      ) : null}
      {view?.reachesFollowing && (
        <View className="border-t border-line">
          <RepeatSwitch
            forNewTopics
            value={repeats ?? view.topicsRepeat}
            onChange={setRepeats}
          />
        </View>
      )}
    </KeepInView>
  );
}
