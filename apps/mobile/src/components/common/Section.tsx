import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";
import type { StatusTone } from "./tones";

type Props = {
  title: string;
  tone?: StatusTone;
  trailing?: ReactNode;
  children?: ReactNode;
};

/** A small heading over its content. Without children it is a long list's header row. */
export function Section({
  title,
  tone = "muted",
  trailing,
  children,
}: Props): ReactNode {
  return (
    <View className="pt-2">
      <View className="min-h-10 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" tone={tone} level={2} className="shrink py-2">
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}
