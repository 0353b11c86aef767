import type { LucideIcon } from "lucide-react-native";
import { type ReactNode, useId } from "react";
import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";
import type { TextTone } from "./tones";

export type ListRowProps = Partial<TouchableProps> & {
  title: string;
  caption?: string;
  icon?: LucideIcon;
  tone?: TextTone;
  leading?: ReactNode;
  /** Holds no control of its own if the row can be pressed. */
  trailing?: ReactNode;
};

const ROW = "min-h-[52px] flex-row items-center gap-3 px-3.5";

export function ListRow({
  title,
  caption,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  ...props
}: ListRowProps): ReactNode {
  const captionId = useId();
  const content = (
    <>
      {icon && <Icon icon={icon} tone={tone ?? "muted"} />}
      {leading}
      <View className="flex-1 py-2.5">
        <Text tone={tone}>{title}</Text>
        {caption ? (
          <Text id={captionId} variant="caption" tone="muted">
            {caption}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Touchable
      className={ROW}
      onPress={onPress}
      // A label replaces all that the row says, so the caption follows as a description.
      {...(caption &&
        props["aria-label"] && {
          accessibilityHint: caption,
          "aria-describedby": captionId,
        })}
      {...props}
    >
      {content}
    </Touchable>
  );
}
