import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { createContext, type ReactNode, useEffect, useMemo } from "react";
import { Appearance, Platform, useColorScheme } from "react-native";

import { useRequiredContext } from "../contexts/useRequiredContext";
import { usePreference } from "../hooks/usePreference";
import tokens from "./tokens.json";

export const themeChoices = ["system", "light", "dark"] as const;

type ThemeChoice = (typeof themeChoices)[number];
export type ColorToken = keyof typeof tokens.light;

type Theme = {
  colors: Record<ColorToken, string>;
  choice: ThemeChoice;
  choose(choice: ThemeChoice): void;
};

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [choice, choose] = usePreference<ThemeChoice>("theme", "system");
  const system = useColorScheme();
  const dark = (choice === "system" ? system : choice) === "dark";
  const colors = dark ? tokens.dark : tokens.light;

  useEffect(() => {
    // The keyboard and the system's pickers follow this.
    if (choice && Platform.OS !== "web") {
      Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
    }
  }, [choice]);

  useEffect(() => {
    if (choice) void setBackgroundColorAsync(colors.background);
  }, [choice, colors]);

  const theme = useMemo(
    () => (choice ? { colors, choice, choose } : null),
    [colors, choice, choose],
  );
  if (!theme) return null;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={dark ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext);
}
