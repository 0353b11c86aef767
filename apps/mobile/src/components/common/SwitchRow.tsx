import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ListRow, type ListRowProps } from "./ListRow";

type Props = Omit<ListRowProps, "onPress"> & {
  value: boolean;
  onChange(value: boolean): unknown;
};

export function SwitchRow({ value, onChange, ...props }: Props): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-label={props.title}
      selected={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={clsx(
            "w-12 rounded-full p-[3px]",
            value ? "items-end bg-accent" : "items-start bg-muted",
          )}
        >
          <View className="h-[22px] w-[22px] rounded-full bg-card" />
        </View>
      }
      {...props}
    />
  );
}
