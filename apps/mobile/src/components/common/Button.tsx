import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { useIsCramped } from "../../hooks/useIsCramped";
import { useSingleFlight } from "../../hooks/useSingleFlight";
import { useTheme } from "../../theme/ThemeProvider";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const variants = {
  primary: { box: "min-h-12 px-4 bg-ink", tone: "background" },
  secondary: { box: "min-h-12 px-4 border border-line bg-card", tone: "ink" },
  danger: { box: "min-h-12 px-4 bg-red", tone: "background" },
  link: { box: "min-h-11 min-w-11", tone: "accent" },
} as const;

type Props = TouchableProps & {
  label: string;
  variant?: keyof typeof variants;
  icon?: LucideIcon;
  iconAfter?: LucideIcon;
  /** Stands for the label where large text would crowd out its neighbours. */
  crampedIcon?: LucideIcon;
  /** Its action is running, started some other way, such as with Return. */
  busy?: boolean;
};

/** If `onPress` returns a promise, further taps wait for it. Children go before the label. */
export function Button({
  label,
  variant = "primary",
  icon,
  iconAfter,
  crampedIcon,
  busy,
  className,
  onPress,
  children,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const { run, pending: pressed } = useSingleFlight(onPress);
  const pending = busy || pressed;
  const { box, tone } = variants[variant];
  const cramped = useIsCramped();
  // Large words need the room that an icon would take.
  const iconBefore = cramped ? crampedIcon : icon;
  return (
    <Touchable
      aria-busy={pending}
      aria-label={crampedIcon && label}
      className={clsx(
        "max-w-full flex-row items-center justify-center gap-2 rounded-[14px] py-2",
        box,
        className,
      )}
      onPress={run}
      {...props}
    >
      {pending && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!pending && iconBefore && (
        <Icon icon={iconBefore} tone={tone} size={18} />
      )}
      {!pending && children && <View>{children}</View>}
      {!(cramped && crampedIcon) && (
        <Text variant="strong" tone={tone} className="shrink text-center">
          {label}
        </Text>
      )}
      {iconAfter && !cramped && <Icon icon={iconAfter} tone={tone} size={18} />}
    </Touchable>
  );
}
