import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { type ColorToken, useTheme } from "../../theme/ThemeProvider";

type Props = { icon: LucideIcon; tone?: ColorToken; size?: number };

export function Icon({
  icon: Glyph,
  tone = "ink",
  size = 20,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[tone]} size={size} />
    </View>
  );
}
