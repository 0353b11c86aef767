import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../common/Text";

type Props = {
  label: string;
  role?: "radiogroup" | "group";
  children: ReactNode;
};

export function ChipGroup({
  label,
  role = "radiogroup",
  children,
}: Props): ReactNode {
  return (
    <View>
      <Text aria-hidden variant="label" tone="muted" className="pb-0.5">
        {label}
      </Text>
      <View
        role={role}
        aria-label={label}
        className="flex-row flex-wrap gap-x-1.5"
      >
        {children}
      </View>
    </View>
  );
}
