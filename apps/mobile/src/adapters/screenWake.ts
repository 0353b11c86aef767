import type { ScreenWake } from "@minutewell/ports/screenWake";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState } from "react-native";

export function createScreenWake(): ScreenWake {
  let locks = 0;

  function lock(): () => void {
    locks += 1;
    const tag = `meeting-${locks}`;
    // A browser refuses when the battery is low or the tab is hidden.
    const granted = activateKeepAwakeAsync(tag).then(
      () => true,
      () => false,
    );
    return async () => {
      if (await granted) await deactivateKeepAwake(tag).catch(console.warn);
    };
  }

  return {
    hold() {
      let unlock = lock();
      // A browser drops the lock whenever its tab is hidden.
      const returns = AppState.addEventListener("change", (state) => {
        if (state !== "active") return;
        unlock();
        unlock = lock();
      });
      return () => {
        returns.remove();
        unlock();
      };
    },
  };
}
