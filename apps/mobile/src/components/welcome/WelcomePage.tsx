import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useShowFailure } from "../../hooks/useShowFailure";
import { useSession } from "../../session/SessionProvider";
import { Button } from "../common/Button";
import { Logo } from "../common/Logo";
import { Screen } from "../common/Screen";
import { Text } from "../common/Text";

export function WelcomePage(): ReactNode {
  const { t } = useTranslation(["welcome", "common"]);
  const { startWithoutAccount } = useSession();
  const showFailure = useShowFailure();
  return (
    <Screen>
      <View className="w-full max-w-[400px] grow gap-3 self-center px-2 pt-12">
        <Logo size={56} />
        <Text variant="title" level={1}>
          {t("common:appName")}
        </Text>
        <Text variant="lead" tone="muted" className="grow">
          {t("tagline")}
        </Text>
        <Button
          variant="secondary"
          label={t("withoutAccount")}
          onPress={() => startWithoutAccount().catch(showFailure)}
        />
        <Text variant="caption" tone="muted" className="text-center">
          {t("withoutAccountHint")}
        </Text>
      </View>
    </Screen>
  );
}
