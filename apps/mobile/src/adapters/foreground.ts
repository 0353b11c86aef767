import type { Foreground } from "@minutewell/ports/foreground";
import { AppState } from "react-native";

export function createForeground(): Foreground {
  return {
    onReturn(listener) {
      const subscription = AppState.addEventListener("change", (state) => {
        if (state === "active") listener();
      });
      return () => subscription.remove();
    },
  };
}
