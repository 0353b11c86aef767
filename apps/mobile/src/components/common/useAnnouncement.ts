import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks each new message on a phone. In the browser the role `alert` or `status` does that. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
