import { bandOf } from "@minutewell/domain/kpi/kpiRules";
import type { MeetingKpi } from "@minutewell/domain/kpi/readMeetingKpis";
import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { Platform, type TextInput, View } from "react-native";

import { useRecords } from "../../../hooks/useRecords";
import { useTextScale } from "../../../hooks/useTextScale";
import { readLatestValues } from "../../../repositories/kpiRepository";
import { useReadOnly } from "../../../session/useSyncStatus";
import { FieldError } from "../../common/FieldError";
import { Text } from "../../common/Text";
import { TextField } from "../../common/TextField";
import { Touchable } from "../../common/Touchable";
import { BandBadge } from "../BandBadge";
import { numberKeypad } from "../numberKeypad";
import { useKpiWords } from "../useKpiWords";
import { useValueField } from "./useValueField";

const CHARACTER_WIDTH = 9.5;
const FIELD_PADDING = 32;

type Props = MeetingKpi & {
  meeting: Meeting;
  last: boolean;
  ref: Ref<TextInput>;
  onDone(): void;
};

export function ValueRow({
  meeting,
  last,
  ref,
  onDone,
  ...row
}: Props): ReactNode {
  const { t } = useTranslation("kpis");
  const navigation = useNavigation();
  const textScale = useTextScale();
  const words = useKpiWords();
  const { kpi } = row;
  const { shown, error, input } = useValueField(row, meeting.id, onDone);
  const before = meeting.startAt;
  const previous = useRecords(["previousValue", kpi.id, before], (reader) =>
    readLatestValues(reader, kpi.id, { before, limit: 1 }),
  ).data?.[0];
  const characters = Math.max(7, input.value?.length ?? 0);

  return (
    <View className="px-3.5 py-2.5">
      <View className="flex-row flex-wrap items-center justify-end gap-x-2.5 gap-y-1">
        <Touchable
          // Tab goes from value to value.
          tabIndex={Platform.OS === "web" ? -1 : undefined}
          className="min-h-11 shrink grow justify-center"
          style={{ flexBasis: 96 * textScale }}
          onPress={() => navigation.navigate("Kpi", { kpiId: kpi.id })}
        >
          <Text>{kpi.name}</Text>
          <Text variant="caption" tone="muted" tabular>
            {previous
              ? t("panel.last", { value: words.value(kpi, previous.value) })
              : words.goal(kpi)}
          </Text>
        </Touchable>
        <View className="max-w-full flex-row items-center gap-2">
          <View
            className="min-w-[4rem] shrink"
            style={{
              width: FIELD_PADDING + characters * CHARACTER_WIDTH * textScale,
            }}
          >
            <TextField
              {...numberKeypad}
              {...input}
              ref={ref}
              label={kpi.name}
              labelInside
              placeholder=""
              aria-invalid={Boolean(error)}
              readOnly={useReadOnly()}
              enterKeyHint={last ? "done" : "next"}
              inputClassName="text-right"
            />
          </View>
          <View className="min-w-[3.75rem]">
            {shown !== null && <BandBadge band={bandOf(kpi, shown)} />}
          </View>
        </View>
      </View>
      <FieldError error={error} />
    </View>
  );
}
