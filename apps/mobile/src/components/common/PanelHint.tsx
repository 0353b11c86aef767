import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

/** Stands where a panel's card will be, and says how to fill it. */
export function PanelHint({ text }: { text: string }): ReactNode {
  return (
    <View className="rounded-[16px] border border-dashed border-edge px-3.5 py-4">
      <Text variant="caption" tone="muted">
        {text}
      </Text>
    </View>
  );
}
