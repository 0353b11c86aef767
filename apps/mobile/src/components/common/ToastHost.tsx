import { clsx } from "clsx";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { create } from "zustand";

import { useKeyboardOpen } from "../../hooks/useKeyboardOpen";
import type { ToastAction } from "../../toast/toast";
import { RowBody } from "./RowBody";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";

// Clears the tab bar together with a screen's buttons.
const ABOVE_CONTROLS = 140;
const GAP = 24;

const useClearance = create<number>(() => 0);

/** Keeps toasts above a part of this height at the foot of the screen. */
export function useToastClearance(height: number): void {
  useEffect(() => {
    if (height === 0) return;
    useClearance.setState(height);
    return () => useClearance.setState(0);
  }, [height]);
}

type ToastParams = ToastConfigParams<{ action?: ToastAction }>;

function ToastCard({
  type,
  text1,
  isVisible,
  position,
  props,
  hide,
}: ToastParams): ReactNode {
  useAnnouncement(isVisible ? text1 : undefined);
  const clearance = useClearance() - useSafeAreaInsets().bottom;
  const lift = Math.max(0, clearance + GAP - ABOVE_CONTROLS);
  if (!isVisible) return null;
  const { action } = props;
  return (
    <View
      role="alert"
      className={clsx(
        "w-[92%] max-w-[440px] flex-row flex-wrap items-center justify-end rounded-[14px]",
        type === "error" ? "bg-red" : "bg-ink",
      )}
      // An offset is fixed once a toast shows, but a composer may grow under it.
      style={{ marginBottom: position === "bottom" ? lift : 0 }}
    >
      <RowBody className="px-4 py-3">
        <Text tone="background" numberOfLines={8}>
          {text1}
        </Text>
      </RowBody>
      {action && (
        <Touchable
          className="min-h-11 justify-center px-4"
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text variant="strong" tone="background" className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const renderCard = (params: ToastParams): ReactNode => (
  <ToastCard {...params} />
);
const config = { notice: renderCard, error: renderCard };

export function ToastHost(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      type="notice"
      position={useKeyboardOpen() ? "top" : "bottom"}
      topOffset={top + 8}
      bottomOffset={bottom + ABOVE_CONTROLS}
    />
  );
}
