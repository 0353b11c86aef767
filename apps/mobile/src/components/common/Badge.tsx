import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { type StatusTone, tintClasses } from "./tones";

type Props = {
  label: string;
  tone?: StatusTone;
  icon?: LucideIcon;
  className?: string;
};

export function Badge({
  label,
  tone = "muted",
  icon,
  className,
}: Props): ReactNode {
  return (
    <View
      className={clsx(
        "max-w-full flex-row items-center justify-center gap-1 rounded-[12px] px-2.5 py-1",
        tintClasses[tone],
        className,
      )}
    >
      {icon && <Icon icon={icon} tone={tone} size={13} />}
      <Text variant="tag" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
