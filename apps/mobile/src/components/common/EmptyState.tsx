import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsCramped } from "../../hooks/useIsCramped";
import { Icon } from "./Icon";
import { Text } from "./Text";

type Props = {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  body: string;
  /** It stands in for the whole app, so it is the page's main part and title. */
  alone?: boolean;
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  body,
  alone,
  children,
}: Props): ReactNode {
  const margins = useIsCramped() ? "px-3 py-4" : "px-6 py-8";
  return (
    <View
      role={alone ? "main" : undefined}
      className={`grow items-center justify-center gap-2 ${margins}`}
    >
      <View className="mb-2 rounded-full bg-accent-tint p-4">
        <Icon icon={icon} tone="accent" size={28} />
      </View>
      <Text
        variant="heading"
        level={alone ? 1 : 2}
        className="max-w-full text-center"
      >
        {title}
      </Text>
      <Text tone="muted" className="w-full max-w-80 text-center">
        {body}
      </Text>
      {children && <View className="max-w-full gap-2 pt-3">{children}</View>}
    </View>
  );
}
