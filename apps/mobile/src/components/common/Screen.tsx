import { clsx } from "clsx";
import type { ReactNode, RefObject } from "react";
import { type ScrollView, View } from "react-native";

import { useBottomInset } from "../../hooks/useBottomInset";
import { ScrollArea } from "./ScrollArea";

type Props = {
  header?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** Off where the content scrolls itself, as a long list does; it then has no padding. */
  scrolls?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  /** Uses all of a wide window rather than a readable column. */
  fullWidth?: boolean;
  children: ReactNode;
};

export function Screen({
  header,
  footer,
  scrolls = true,
  scrollRef,
  fullWidth,
  children,
}: Props): ReactNode {
  const column = clsx("w-full self-center", !fullWidth && "max-w-[760px]");
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingBottom: useBottomInset() }}
    >
      {header && <View className={clsx(column, "px-4")}>{header}</View>}
      {scrolls ? (
        <ScrollArea
          ref={scrollRef}
          contentContainerClassName={clsx(column, "grow px-4 pb-6")}
        >
          {children}
        </ScrollArea>
      ) : (
        <View className={clsx(column, "flex-1")}>{children}</View>
      )}
      {footer && (
        <View className={clsx(column, "gap-2.5 px-4 pb-3 pt-2")}>{footer}</View>
      )}
    </View>
  );
}
