import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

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
  /** Its action is running, started some other way, such as with Return. */
  busy?: boolean;
};

/** If `onPress` returns a promise, further taps wait for it. Children go before the label. */
export function Button({
  label,
  variant = "primary",
  icon,
  iconAfter,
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
  return (
    <Touchable
      aria-busy={pending}
      className={clsx(
        "flex-row items-center justify-center gap-2 rounded-[14px] py-2",
        box,
        className,
      )}
      onPress={run}
      {...props}
    >
      {pending && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!pending && icon && <Icon icon={icon} tone={tone} size={18} />}
      {!pending && children}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
      {iconAfter && <Icon icon={iconAfter} tone={tone} size={18} />}
    </Touchable>
  );
}
