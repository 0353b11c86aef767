import type { Clock } from "@minutewell/ports/clock";
import { useEffect, useReducer } from "react";
import { AppState } from "react-native";

/** The time, rendering again at each whole `step` after `origin` and on return to the app. */
export function useTick(clock: Clock, step: number, origin = 0): number {
  const [, render] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    function schedule(): void {
      const past = (((clock.now() - origin) % step) + step) % step;
      timeout = setTimeout(() => {
        render();
        schedule();
      }, step - past);
    }
    schedule();
    const foreground = AppState.addEventListener("change", () => render());
    return () => {
      clearTimeout(timeout);
      foreground.remove();
    };
  }, [clock, step, origin]);

  return clock.now();
}
