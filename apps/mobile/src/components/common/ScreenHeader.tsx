import { clsx } from "clsx";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useGoBack } from "../../hooks/useGoBack";
import { useIsCramped } from "../../hooks/useIsCramped";
import { usePageTitle } from "../../hooks/usePageTitle";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

type Props = {
  title?: string;
  /** Buttons at the far end. */
  children?: ReactNode;
};

/** The large title of a tab. */
export function TitleHeader({ title, children }: Props): ReactNode {
  const variant = useIsCramped() ? "strong" : "title";
  return (
    <View className="min-h-[68px] flex-row items-center gap-2 pb-2 pt-4">
      <Text variant={variant} level={1} className="flex-1">
        {title}
      </Text>
      <View className="-mr-2.5 flex-row items-center">{children}</View>
    </View>
  );
}

/** The bar of a screen that was opened from another. */
export function BackHeader({
  title,
  pageTitle = title,
  children,
}: Props & { pageTitle?: string }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const cramped = useIsCramped();
  usePageTitle(pageTitle);
  return (
    <View
      className={clsx(
        "-mx-2.5 flex-row items-center py-2",
        !cramped && "gap-1",
      )}
    >
      <IconButton icon={ChevronLeft} label={t("back")} onPress={goBack} />
      <View className="flex-1">
        {title ? (
          <Text variant={cramped ? "strong" : "heading"} level={1}>
            {title}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
