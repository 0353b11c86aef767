import { useIsFocused } from "@react-navigation/native";
import { clsx } from "clsx";
import { type ReactNode, useState } from "react";
import { View, type ViewProps } from "react-native";

import { useIsWide } from "../../hooks/useIsWide";
import { ScrollArea } from "../common/ScrollArea";
import { useToastClearance } from "../common/ToastHost";

/** Holds the composer at the foot of a screen. With large text it scrolls rather than leave the screen. */
export function ComposerDock({ children, ...props }: ViewProps): ReactNode {
  const shape = useIsWide() ? "mx-4 mb-4 rounded-[16px] border" : "border-t";
  const [height, setHeight] = useState(0);
  useToastClearance(useIsFocused() ? height : 0);
  return (
    <View
      className={clsx("shrink border-line bg-card", shape)}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      {...props}
    >
      <ScrollArea bounces={false} contentContainerClassName="px-4 py-3">
        {children}
      </ScrollArea>
    </View>
  );
}
