import type { UseQueryResult } from "@tanstack/react-query";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { useElapsed } from "../../hooks/useElapsed";
import { useTheme } from "../../theme/ThemeProvider";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

type Props<Data> = {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
};

/** A read's loading and error states, so that loading is never shown as empty. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isSuccess) return children(query.data);
  if (query.isPending) return <Spinner />;
  return (
    <EmptyState
      icon={CircleAlert}
      title={t("failure.readTitle")}
      body={t("failure.readBody")}
    >
      <Button
        variant="secondary"
        label={t("retry")}
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // Most reads end before a spinner could be more than a flicker.
  const slow = useElapsed(300);
  return (
    <View className="min-h-12 grow items-center justify-center">
      {slow && (
        <ActivityIndicator aria-label={t("loading")} color={colors.muted} />
      )}
    </View>
  );
}
