import type { Haptics } from "@minutewell/ports/haptics";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";

const feedback = {
  warning: NotificationFeedbackType.Warning,
  alarm: NotificationFeedbackType.Error,
};

export function createHaptics(): Haptics {
  return {
    play: (cue) => void notificationAsync(feedback[cue]).catch(console.warn),
  };
}
