/** New versions of the browser build. Phones get theirs from the app stores. */
export type AppUpdates = {
  /** Calls back once a new version is ready, with the function that switches to it. */
  watch(onReady: (apply: () => void) => void): void;
};
