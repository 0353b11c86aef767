import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { useIsCramped } from "../../hooks/useIsCramped";
import { Card } from "./Card";
import { CloseButton } from "./CloseButton";
import { Overlay } from "./Overlay";
import { ScrollArea } from "./ScrollArea";
import { Text } from "./Text";

export type DialogProps = {
  title: string;
  onClose(): void;
  /** Buttons, the main one last, each with the class `grow`. */
  footer?: ReactNode;
  children: ReactNode;
};

/** Open for as long as it is rendered. */
export function Dialog({
  title,
  onClose,
  footer,
  children,
}: DialogProps): ReactNode {
  const cramped = useIsCramped();
  // A week of days must fit at a thumb's width each.
  const narrow = useWindowDimensions().width < 360;
  return (
    <Overlay
      label={title}
      onClose={onClose}
      className={clsx(
        "items-center justify-center py-3",
        narrow ? "px-1" : "px-3",
      )}
    >
      <Card className="max-h-full w-full max-w-[440px] shrink">
        <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
          <Text
            variant={cramped ? "strong" : "heading"}
            level={2}
            numberOfLines={3}
            className="flex-1"
          >
            {title}
          </Text>
          <CloseButton onPress={onClose} />
        </View>
        <ScrollArea
          className="shrink grow-0"
          contentContainerClassName="gap-3 px-4 pb-4"
        >
          {children}
        </ScrollArea>
        {footer && (
          <View className="flex-row flex-wrap gap-2.5 border-t border-line p-4">
            {footer}
          </View>
        )}
      </Card>
    </Overlay>
  );
}
