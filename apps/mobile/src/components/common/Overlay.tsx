import { clsx } from "clsx";
import { type ReactNode, useLayoutEffect } from "react";
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";

import { ThemeScope } from "../../theme/ThemeScope";
import { OverlayError } from "./OverlayError";

type Props = {
  label: string;
  onClose(): void;
  /** Places the content in the window. */
  className: string;
  /** The content clears the home bar by itself. */
  toBottomEdge?: boolean;
  children: ReactNode;
};

/** What dialogs and menus stand on: above everything, closed by a tap outside, Back or Escape. */
export function Overlay({
  label,
  onClose,
  className,
  toBottomEdge,
  children,
}: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();

  // KeyboardAvoidingView misses a keyboard that is already open, which would hide a menu.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  const content = (
    <ThemeScope>
      <View
        aria-hidden
        className="absolute inset-0 bg-scrim"
        {...Platform.select<object>({
          web: { onClick: onClose },
          default: { onTouchEnd: onClose },
        })}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{
          flex: 1,
          marginTop: top,
          marginBottom: toBottomEdge ? 0 : bottom,
        }}
      >
        <OverlayError />
        <View
          pointerEvents="box-none"
          // A view that only lays out is flattened away, and VoiceOver's escape with it.
          collapsable={false}
          onAccessibilityEscape={onClose}
          className={clsx("flex-1", className)}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </ThemeScope>
  );

  // iOS drops a modal or a system picker that is presented while another modal closes.
  if (Platform.OS === "ios") {
    return <FullWindowOverlay>{content}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}
