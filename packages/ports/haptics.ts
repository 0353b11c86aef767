export type Haptics = {
  /** Does nothing on a device that cannot vibrate. */
  play(cue: "warning" | "alarm"): void;
};
