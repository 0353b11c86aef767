import {
  createContext,
  type ReactNode,
  type RefObject,
  useContext,
  useRef,
} from "react";
import { View, type ViewProps } from "react-native";

/** Where a scroll area finds the part that holds the focus. */
export const FocusedPartContext = createContext<RefObject<View | null> | null>(
  null,
);

/** A field with what belongs to it. While it has the focus, it stays in view as the content grows. */
export function KeepInView(props: ViewProps): ReactNode {
  const focusedPart = useContext(FocusedPartContext);
  const ref = useRef<View>(null);

  function report(part: View | null): void {
    if (focusedPart) focusedPart.current = part;
  }

  return (
    <View
      ref={ref}
      collapsable={false}
      onFocus={() => report(ref.current)}
      onBlur={() => report(null)}
      {...props}
    />
  );
}
