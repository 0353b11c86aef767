import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "../common/Chip";

type Props = {
  /** In minutes. */
  lengths: readonly number[];
  value: number | null;
  onChange(length: number): void;
};

/** One-tap values under a field that takes minutes. */
export function LengthChips({ lengths, value, onChange }: Props): ReactNode {
  const { t } = useTranslation(["agenda", "common"]);
  return (
    <View
      role="radiogroup"
      aria-label={t("usualLengths")}
      className="flex-row flex-wrap gap-x-1.5 pt-1"
    >
      {lengths.map((count) => (
        <Chip
          key={count}
          role="radio"
          label={count === 60 ? t("hour") : t("common:minutes", { count })}
          selected={count === value}
          onPress={() => onChange(count)}
        />
      ))}
    </View>
  );
}
