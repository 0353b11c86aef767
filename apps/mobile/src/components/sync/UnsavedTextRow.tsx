import { setStringAsync } from "expo-clipboard";
import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";

type Props = { text: string; caption: string };

/** Text that has nowhere to be saved, to copy before it is discarded. */
export function UnsavedTextRow({ text, caption }: Props): ReactNode {
  const { t } = useTranslation("sync");
  const [copied, setCopied] = useState(false);

  return (
    <View className="flex-row items-center gap-1 py-2.5 pl-3.5 pr-1">
      <View className="flex-1 gap-0.5">
        <Text selectable>{text || t("refused.noText")}</Text>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      </View>
      {text !== "" && (
        <IconButton
          icon={copied ? Check : Copy}
          tone="muted"
          label={t(copied ? "refused.copied" : "refused.copy")}
          onPress={() => setStringAsync(text).then(setCopied)}
        />
      )}
    </View>
  );
}
