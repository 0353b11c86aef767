import type { RepeatEnd } from "@minutewell/domain/series/repeat";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormats } from "../../contexts/FormatsContext";
import { Chip } from "../common/Chip";
import { DateDialog } from "../common/DateDialog";
import { FieldError } from "../common/FieldError";
import { TextField } from "../common/TextField";
import { ChipGroup } from "./ChipGroup";

const USUAL_COUNT = 10;

type Props = {
  value: RepeatEnd;
  /** Where the calendar opens while no end is set. */
  date: string;
  error?: string;
  onChange(value: RepeatEnd): void;
};

export function RepeatEndFields({
  value,
  date,
  error,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation("series");
  const { shortDate } = useFormats();
  const [picking, setPicking] = useState(false);
  const [count, setCount] = useState(
    String(value.kind === "after" ? value.count : USUAL_COUNT),
  );

  function endAfter(text: string): void {
    setCount(text);
    onChange({ kind: "after", count: Number(text.normalize("NFKC")) });
  }

  return (
    <View>
      <ChipGroup label={t("end.label")}>
        <Chip
          role="radio"
          label={t("end.never")}
          selected={value.kind === "never"}
          onPress={() => onChange({ kind: "never" })}
        />
        <Chip
          role="radio"
          label={
            value.kind === "on"
              ? t("end.onDate", { date: shortDate(value.date) })
              : t("end.on")
          }
          selected={value.kind === "on"}
          onPress={() => setPicking(true)}
        />
        <Chip
          role="radio"
          label={t("end.after")}
          selected={value.kind === "after"}
          onPress={() => endAfter(count)}
        />
      </ChipGroup>
      {value.kind === "after" ? (
        <TextField
          className="pt-2"
          label={t("end.count")}
          inputMode="numeric"
          selectTextOnFocus
          value={count}
          error={error}
          onChangeText={endAfter}
        />
      ) : (
        <FieldError error={error} />
      )}
      {picking && (
        <DateDialog
          title={t("end.lastDay")}
          value={value.kind === "on" ? value.date : date}
          onPick={(last) => onChange({ kind: "on", date: last })}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
