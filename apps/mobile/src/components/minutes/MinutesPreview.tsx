import type {
  MinutesSection,
  WordedMinutes,
} from "@minutewell/i18n/minutes/wordedMinutes";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../common/Text";

// The parts of one card, which a list renders section by section.

export function PreviewHead({
  minutes,
}: {
  minutes: WordedMinutes;
}): ReactNode {
  return (
    <View className="gap-0.5 rounded-t-[16px] border-x border-t border-line bg-card px-3.5 pt-3.5">
      <Text variant="heading">{minutes.title}</Text>
      <Text variant="caption" tone="muted">
        {minutes.when}
      </Text>
    </View>
  );
}

export function PreviewSection({
  section,
}: {
  section: MinutesSection;
}): ReactNode {
  return (
    <View className="gap-1.5 border-x border-line bg-card px-3.5 pt-4">
      <Text variant="label" tone="muted" level={3}>
        {section.detail
          ? `${section.heading} · ${section.detail}`
          : section.heading}
      </Text>
      {section.lines.map(({ key, text, detail, status }) => (
        <View key={key} className="flex-row gap-2">
          <Text aria-hidden tone="muted">
            •
          </Text>
          <Text className="flex-1">
            {text}
            {detail ? (
              <Text variant="caption" tone="muted">{` · ${detail}`}</Text>
            ) : null}
            {status && (
              <Text
                variant="label"
                tone={status.tone}
              >{` · ${status.label}`}</Text>
            )}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function PreviewFoot(): ReactNode {
  return (
    <View className="h-4 rounded-b-[16px] border-x border-b border-line bg-card" />
  );
}
