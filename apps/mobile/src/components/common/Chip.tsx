import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = TouchableProps & {
  label: string;
  icon?: LucideIcon;
  iconAfter?: LucideIcon;
};

/** A choice (role radio, checkbox or tab) or a small button. Its margin completes the 44 px target. */
export function Chip({ label, icon, iconAfter, ...props }: Props): ReactNode {
  const tone = props.selected ? "accent" : "muted";
  return (
    <Touchable
      className="min-h-11 max-w-full justify-center rounded-[18px] py-1"
      {...props}
    >
      <View
        className={clsx(
          "min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-[18px] border px-3",
          props.selected
            ? "border-accent bg-accent-tint"
            : "border-sunken bg-sunken",
        )}
      >
        {icon && <Icon icon={icon} tone={tone} size={15} />}
        <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {iconAfter && <Icon icon={iconAfter} tone={tone} size={15} />}
      </View>
    </Touchable>
  );
}
