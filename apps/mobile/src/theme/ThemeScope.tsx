import { vars } from "nativewind";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { useTheme } from "./ThemeProvider";

/** Gives the colour classes their values: at the root, and in whatever is drawn outside it. */
export function ThemeScope({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(colors).map(([token, color]) => [`--${token}`, color]),
        ),
      ),
    [colors],
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
