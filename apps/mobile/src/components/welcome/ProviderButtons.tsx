import { providerNames } from "@minutewell/protocol/account/credentials";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";

import { Button } from "../common/Button";
import { FieldError } from "../common/FieldError";
import { Text } from "../common/Text";
import type { SignInFlow } from "./useSignIn";

const marks = {
  google: (
    <G fill="none" strokeWidth={3.6}>
      <Path stroke="#EA4335" d="M13.8 3.65A7.2 7.2 0 0 0 2.6 5.73" />
      <Path stroke="#FBBC05" d="M2.6 5.73a7.2 7.2 0 0 0 0 6.54" />
      <Path stroke="#34A853" d="M2.6 12.27a7.2 7.2 0 0 0 11.05 2.24" />
      <Path stroke="#4285F4" d="M13.65 14.51A7.2 7.2 0 0 0 16.2 9H9" />
    </G>
  ),
  microsoft: (
    <G>
      <Rect width={8.5} height={8.5} fill="#F25022" />
      <Rect x={9.5} width={8.5} height={8.5} fill="#7FBA00" />
      <Rect y={9.5} width={8.5} height={8.5} fill="#00A4EF" />
      <Rect x={9.5} y={9.5} width={8.5} height={8.5} fill="#FFB900" />
    </G>
  ),
};

export function ProviderButtons({ flow }: { flow: SignInFlow }): ReactNode {
  const { t } = useTranslation("welcome");
  return (
    <>
      {providerNames.map((provider) => (
        <Button
          key={provider}
          variant="secondary"
          label={t(`${provider}.continue`)}
          onPress={() => flow.continueWith(provider)}
        >
          <Svg aria-hidden width={18} height={18}>
            {marks[provider]}
          </Svg>
        </Button>
      ))}
      <FieldError error={flow.failures.provider} />
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-line" />
        <Text variant="caption" tone="muted">
          {t("or")}
        </Text>
        <View className="h-px flex-1 bg-line" />
      </View>
    </>
  );
}
