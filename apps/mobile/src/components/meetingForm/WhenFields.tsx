import {
  parseMeetingLength,
  timesOf,
} from "@minutewell/domain/meeting/meetingForm";
import { parseDate } from "@minutewell/domain/time/parseDate";
import { parseTimeOfDay } from "@minutewell/domain/time/parseTimeOfDay";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Clock from "lucide-react-native/icons/clock";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { useFormats } from "../../contexts/FormatsContext";
import { useTextScale } from "../../hooks/useTextScale";
import { LengthChips } from "../agenda/LengthChips";
import { DateDialog } from "../common/DateDialog";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { ParsedField } from "./ParsedField";
import { TimeDialog } from "./TimeDialog";
import type { MeetingControl } from "./useMeetingForm";

const USUAL_LENGTHS = [15, 30, 45, 60, 90];

export function WhenFields({
  control,
}: {
  control: MeetingControl;
}): ReactNode {
  const { t } = useTranslation(["meetings", "common"]);
  const formats = useFormats();
  const largeText = useTextScale() > 1.2;
  const [picker, setPicker] = useState<"date" | "start">();
  const { field: date } = useController({ control, name: "date" });
  const { field: start } = useController({ control, name: "start" });
  const { field: minutes } = useController({ control, name: "minutes" });

  const formatLength = (count: number): string =>
    t("common:minutes", { count });
  const times =
    date.value && start.value && minutes.value
      ? timesOf(
          { date: date.value, start: start.value, minutes: minutes.value },
          formats.timeZone,
        )
      : null;

  function pickerButton(name: "date" | "start"): ReactNode {
    return (
      <IconButton
        icon={name === "date" ? CalendarDays : Clock}
        tone="accent"
        label={t(`form.pick.${name}`)}
        onPress={() => {
          Keyboard.dismiss();
          setPicker(name);
        }}
      />
    );
  }

  return (
    <View>
      <View className="flex-row flex-wrap gap-x-2.5 gap-y-4 pb-4">
        <ParsedField
          control={control}
          name="date"
          label={t("form.date")}
          className={largeText ? "w-full" : "shrink grow basis-[11.5rem]"}
          inputClassName="pr-0"
          parse={(text) => parseDate(text, formats)}
          format={formats.weekdayDate}
          trailing={pickerButton("date")}
        />
        <ParsedField
          control={control}
          name="start"
          label={t("form.start")}
          className="shrink grow basis-[8.5rem]"
          inputClassName="pr-0"
          keyboardType="numbers-and-punctuation"
          parse={(text) => parseTimeOfDay(text, formats.twelveHours)}
          format={formats.timeOfDay}
          trailing={pickerButton("start")}
        />
      </View>
      <ParsedField
        control={control}
        name="minutes"
        label={t("form.length")}
        keyboardType="numbers-and-punctuation"
        parse={parseMeetingLength}
        format={formatLength}
        trailing={
          times && (
            <Text
              variant="caption"
              tone="muted"
              tabular
              className="max-w-[50%] pr-3.5"
            >
              {t("form.until", { time: formats.time(times.endAt) })}
            </Text>
          )
        }
      />
      <LengthChips
        lengths={USUAL_LENGTHS}
        value={minutes.value}
        onChange={minutes.onChange}
      />

      {picker === "date" && (
        <DateDialog
          title={t("form.pick.date")}
          value={date.value}
          onPick={date.onChange}
          onClose={() => setPicker(undefined)}
        />
      )}
      {picker === "start" && (
        <TimeDialog
          value={start.value}
          onPick={start.onChange}
          onClose={() => setPicker(undefined)}
        />
      )}
    </View>
  );
}
