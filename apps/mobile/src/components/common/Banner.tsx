import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { type StatusTone, tintClasses } from "./tones";

type Props = {
  message: string;
  icon: LucideIcon;
  tone?: StatusTone;
  action?: { label: string; onPress(): unknown };
  dismiss?: { label: string; onPress(): unknown };
  /** A thin strip across the app rather than a card in a page. */
  strip?: boolean;
  className?: string;
};

export function Banner({
  message,
  icon,
  tone = "muted",
  action,
  dismiss,
  strip,
  className,
}: Props): ReactNode {
  return (
    <View
      role="status"
      className={clsx(
        "flex-row items-center gap-2.5 px-3.5",
        strip ? "justify-center" : "rounded-[14px]",
        tintClasses[tone],
        className,
      )}
    >
      <Icon icon={icon} tone={tone} size={strip ? 15 : 18} />
      <Text
        variant="caption"
        tone={tone}
        className={strip ? "shrink py-1.5" : "flex-1 py-3"}
      >
        {message}
      </Text>
      {action && (
        <Touchable
          className="min-h-11 min-w-11 max-w-[45%] justify-center"
          onPress={action.onPress}
        >
          <Text variant="label" tone={tone} className="text-right underline">
            {action.label}
          </Text>
        </Touchable>
      )}
      {dismiss && (
        <IconButton
          small
          icon={X}
          tone={tone}
          className="-ml-2 -mr-3"
          {...dismiss}
        />
      )}
    </View>
  );
}
