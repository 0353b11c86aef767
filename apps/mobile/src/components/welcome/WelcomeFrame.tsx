import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsWide } from "../../hooks/useIsWide";
import { Logo } from "../common/Logo";
import { Screen } from "../common/Screen";
import { Text } from "../common/Text";

type Props = {
  title: string;
  lead: string;
  footer?: ReactNode;
  children: ReactNode;
};

export function WelcomeFrame({
  title,
  lead,
  footer,
  children,
}: Props): ReactNode {
  return (
    <Screen>
      <View className="w-full max-w-[400px] grow justify-center gap-3 self-center px-2 pt-10">
        <Logo size={56} />
        <View className="gap-1.5 pb-3">
          <Text variant="title" level={1}>
            {title}
          </Text>
          <Text variant="lead" tone="muted">
            {lead}
          </Text>
        </View>
        {children}
        <View className={useIsWide() ? "h-2" : "grow"} />
        {footer}
      </View>
    </Screen>
  );
}
