import { isRuleCode } from "@minutewell/domain/ruleError";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

/** `error` is a rule's code or a finished sentence. */
export function FieldError({
  error,
  id,
}: {
  error?: string;
  id?: string;
}): ReactNode {
  const { t } = useTranslation("rules");
  const message = isRuleCode(error) ? t(error) : error;
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View id={id} role="alert" className="flex-row items-center gap-1.5 pt-1.5">
      <Icon icon={CircleAlert} tone="red" size={15} />
      <Text variant="caption" tone="red" className="shrink">
        {message}
      </Text>
    </View>
  );
}
