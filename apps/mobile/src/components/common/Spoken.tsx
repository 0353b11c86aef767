import type { ReactNode } from "react";
import { Platform, View } from "react-native";

import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

/** Has a screen reader say each new message, and shows nothing. */
export function Spoken({ message }: { message?: string }): ReactNode {
  useAnnouncement(message);
  if (Platform.OS !== "web") return null;
  return (
    <View
      aria-live="polite"
      className="absolute h-px w-px overflow-hidden opacity-0"
    >
      <Text>{message}</Text>
    </View>
  );
}
