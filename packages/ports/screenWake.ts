export type ScreenWake = {
  /** Keeps the screen on, where the system allows it, until the result is called. */
  hold(): () => void;
};
