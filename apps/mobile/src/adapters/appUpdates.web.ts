import type { AppUpdates } from "@minutewell/ports/appUpdates";
import { Workbox } from "workbox-window";

export function createAppUpdates(): AppUpdates | null {
  if (!("serviceWorker" in navigator)) return null;
  return {
    watch(onReady) {
      const workbox = new Workbox("/sw.js");
      // The worker takes over at once, so any later load is the new version too.
      let hadWorker = navigator.serviceWorker.controller !== null;
      workbox.addEventListener("controlling", () => {
        if (hadWorker) onReady(() => location.reload());
        hadWorker = true;
      });

      // Both fail while offline; the next return to the tab tries again.
      const ignore = (): void => {};
      workbox.register().catch(ignore);
      document.addEventListener("visibilitychange", () => {
        if (!document.hidden) workbox.update().catch(ignore);
      });
    },
  };
}
