import { clsx } from "clsx";
import type { KeyboardEvent, ReactNode, Ref } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type View,
} from "react-native";

export type TouchableProps = Omit<PressableProps, "onPress" | "children"> & {
  onPress(): unknown;
  /** Whether a tab, radio, checkbox or switch is on. */
  selected?: boolean;
  children?: ReactNode;
  ref?: Ref<View>;
};

/** The base of all that can be tapped: it has a role, and shows that it was pressed. */
export function Touchable({
  role = "button",
  selected,
  className,
  disabled,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  // In the browser, only buttons answer to the space bar by themselves.
  function pressOnSpace(event: KeyboardEvent): void {
    if (event.key !== " " || role === "button" || disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-selected={role === "tab" ? selected : undefined}
      aria-checked={role === "tab" || role === "button" ? undefined : selected}
      disabled={disabled}
      className={clsx(
        "active:opacity-60",
        disabled ? "opacity-40" : "opacity-100",
        className,
      )}
      onPress={() => onPress()}
      {...(Platform.OS === "web" && { onKeyDown: pressOnSpace })}
      {...props}
    />
  );
}
