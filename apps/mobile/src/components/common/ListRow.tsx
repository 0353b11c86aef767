import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import { type ReactNode, useId } from "react";
import { View } from "react-native";

import { useIsCramped } from "../../hooks/useIsCramped";
import { Icon } from "./Icon";
import { RowBody } from "./RowBody";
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

export function ListRow({
  title,
  caption: given,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  ...props
}: ListRowProps): ReactNode {
  // A guest without a name goes by their address.
  const caption = given === title ? undefined : given;
  const captionId = useId();
  const cramped = useIsCramped();
  const row = clsx(
    "min-h-[52px] flex-row items-center gap-x-3 px-3.5",
    cramped && "flex-wrap justify-end pb-1",
  );
  const content = (
    <>
      <RowBody needs={cramped ? 96 : 0} className="flex-row items-center gap-3">
        {icon && !cramped && <Icon icon={icon} tone={tone ?? "muted"} />}
        {leading}
        <View className="flex-1 py-2.5">
          <Text tone={tone}>{title}</Text>
          {caption ? (
            <Text id={captionId} variant="caption" tone="muted">
              {caption}
            </Text>
          ) : null}
        </View>
      </RowBody>
      {trailing}
    </>
  );
  if (!onPress) return <View className={row}>{content}</View>;
  return (
    <Touchable
      className={row}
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
