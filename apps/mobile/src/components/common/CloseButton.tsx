import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "./IconButton";

export function CloseButton({ onPress }: { onPress(): unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton icon={X} tone="muted" label={t("close")} onPress={onPress} />
  );
}
