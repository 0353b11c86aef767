import {
  type ReactNode,
  type RefObject,
  useCallback,
  useEffect,
  useRef,
} from "react";
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from "react-native";

import { FocusedPartContext } from "./KeepInView";

// Leaves room for the field's error.
const MARGIN = 40;

type Props = ScrollViewProps & { ref?: RefObject<ScrollView | null> };

/** Scrolls, lets taps through an open keyboard, and keeps the focused field in view. */
export function ScrollArea({
  ref,
  onLayout,
  onScroll,
  onContentSizeChange,
  ...props
}: Props): ReactNode {
  const ownRef = useRef<ScrollView>(null);
  const scroller = ref ?? ownRef;
  const offset = useRef(0);
  const focusedPart = useRef<View>(null);

  const revealFocusedField = useCallback(() => {
    if (!Keyboard.isVisible()) return;
    const field = TextInput.State.currentlyFocusedInput();
    const area = scroller.current?.getNativeScrollRef();
    if (!field || !area) return;
    area.measure((_x, _y, _width, areaHeight) => {
      // Never calls back for a field outside this area.
      field.measureLayout(area, (_left, top, _fieldWidth, height) => {
        const y = top + height + MARGIN - areaHeight;
        if (y > offset.current) scroller.current?.scrollTo({ y });
      });
    });
  }, [scroller]);

  useEffect(() => {
    const shown = Keyboard.addListener("keyboardDidShow", revealFocusedField);
    return () => shown.remove();
  }, [revealFocusedField]);

  function revealFocusedPart(): void {
    const area = scroller.current?.getNativeScrollRef();
    focusedPart.current?.measureInWindow((_left, top, _partWidth, height) => {
      area?.measureInWindow((_x, areaTop, _width, areaHeight) => {
        const hidden = top - areaTop + Math.min(0, height - areaHeight);
        if (hidden > 0) {
          scroller.current?.scrollTo({
            y: offset.current + hidden,
            animated: false,
          });
        }
      });
    });
  }

  return (
    <FocusedPartContext value={focusedPart}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        // Every frame: a dragged row follows these events while the area scrolls under it.
        scrollEventThrottle={16}
        // On Android the area shrinks only after the keyboard has shown.
        onLayout={(event) => {
          revealFocusedField();
          onLayout?.(event);
        }}
        onScroll={(event) => {
          offset.current = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
        onContentSizeChange={(width, height) => {
          revealFocusedPart();
          onContentSizeChange?.(width, height);
        }}
        {...props}
      />
    </FocusedPartContext>
  );
}
