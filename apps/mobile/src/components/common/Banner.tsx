import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsCramped } from "../../hooks/useIsCramped";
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
  const cramped = useIsCramped();
  const stacked = cramped && action !== undefined;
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
      {!cramped && <Icon icon={icon} tone={tone} size={strip ? 15 : 18} />}
      <View
        className={clsx(
          strip ? "shrink" : "flex-1",
          stacked ? "items-start" : "flex-row items-center gap-2.5",
        )}
      >
        <Text
          variant="caption"
          tone={tone}
          className={clsx(
            "max-w-full shrink grow",
            strip ? "py-1.5" : "py-3",
            stacked && "pb-0",
          )}
        >
          {message}
        </Text>
        {action && (
          <Touchable
            className={clsx(
              "min-h-11 min-w-11 justify-center",
              stacked ? "max-w-full" : "max-w-[45%]",
            )}
            onPress={action.onPress}
          >
            <Text
              variant="label"
              tone={tone}
              className={clsx("underline", !stacked && "text-right")}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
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
