import { clsx } from "clsx";
import type { KeyboardEvent, ReactNode, Ref } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type View,
} from "react-native";

import { neighbourChoice } from "./choiceKeys";

export type TouchableProps = Omit<PressableProps, "onPress" | "children"> & {
  onPress(): unknown;
  /** Whether it is on, or the chosen one. */
  selected?: boolean;
  children?: ReactNode;
  ref?: Ref<View>;
};

const stateOf: Record<string, string> = {
  tab: "aria-selected",
  button: Platform.OS === "web" ? "aria-pressed" : "aria-selected",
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
  // In the browser, only buttons answer to keys by themselves.
  function handleKey(event: KeyboardEvent): void {
    const neighbour = neighbourChoice(event);
    if (neighbour) {
      event.preventDefault();
      neighbour.focus();
    }
    if (event.key !== " " || role === "button" || disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      {...{ [stateOf[role] ?? "aria-checked"]: selected }}
      disabled={disabled}
      className={clsx(
        "active:opacity-60",
        disabled ? "opacity-40" : "opacity-100",
        className,
      )}
      onPress={() => onPress()}
      {...(Platform.OS === "web" && { onKeyDown: handleKey })}
      {...props}
    />
  );
}
