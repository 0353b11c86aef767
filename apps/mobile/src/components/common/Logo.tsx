import type { ReactNode } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import tokens from "../../theme/tokens.json";

export function Logo({ size }: { size: number }): ReactNode {
  const { accent, card } = tokens.light;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={accent} />
      <G
        fill="none"
        stroke={card}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={32} cy={32} r={18} opacity={0.3} />
        <Path d="M32 14a18 18 0 1 1-18 18M25 32.5l5 5 9-10" />
      </G>
    </Svg>
  );
}
