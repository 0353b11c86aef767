import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { useIsWide } from "../../hooks/useIsWide";
import { FieldError } from "../common/FieldError";
import { Text } from "../common/Text";

export type ChipRowProps = {
  /** A rule's code. */
  error?: string;
  /** Wraps under the label, as in a form, rather than scrolling beside it. */
  wraps?: boolean;
};

export function ChipRow({
  label,
  error,
  wraps,
  children,
}: ChipRowProps & { label: string; children: ReactNode }): ReactNode {
  const wide = useIsWide();
  return (
    <View role="radiogroup" aria-label={label}>
      {wraps ? (
        <>
          <Text aria-hidden variant="label" tone="muted">
            {label}
          </Text>
          <View className="flex-row flex-wrap gap-x-1.5">{children}</View>
        </>
      ) : (
        <View className="flex-row items-center gap-2">
          <Text
            aria-hidden
            variant="caption"
            tone="muted"
            className="min-w-11 shrink-0"
          >
            {label}
          </Text>
          {wide ? (
            // A mouse cannot scroll sideways.
            <View className="flex-1 flex-row flex-wrap gap-x-1.5">
              {children}
            </View>
          ) : (
            <ScrollView
              horizontal
              keyboardShouldPersistTaps="always"
              showsHorizontalScrollIndicator={false}
              contentContainerClassName="gap-1.5"
            >
              {children}
            </ScrollView>
          )}
        </View>
      )}
      <FieldError error={error} />
    </View>
  );
}
