import { type ReactNode, type RefObject, useEffect, useRef } from "react";
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  TextInput,
} from "react-native";

// Leaves room for the field's error.
const MARGIN = 40;

type Props = ScrollViewProps & { ref?: RefObject<ScrollView | null> };

/** Scrolls, lets taps through an open keyboard, and keeps the focused field in view. */
export function ScrollArea({ ref, onScroll, ...props }: Props): ReactNode {
  const ownRef = useRef<ScrollView>(null);
  const scroller = ref ?? ownRef;
  const offset = useRef(0);

  useEffect(() => {
    const shown = Keyboard.addListener("keyboardDidShow", () => {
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
    });
    return () => shown.remove();
  }, [scroller]);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={(event) => {
        offset.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      {...props}
    />
  );
}
