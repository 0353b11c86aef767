import { scaleChart } from "@minutewell/domain/kpi/chartScale";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Polyline } from "react-native-svg";

import type { Trend } from "../../../repositories/kpiRepository";
import { useTheme } from "../../../theme/ThemeProvider";
import { bandTones } from "../BandBadge";

const WIDTH = 60;
const HEIGHT = 36;
const DOT = 3;

export function Sparkline({ kpi, values }: Trend): ReactNode {
  const { colors } = useTheme();
  const points = scaleChart(kpi, values).points.map(({ x, y, band }) => ({
    x: DOT + x * (WIDTH - 2 * DOT),
    y: DOT + y * (HEIGHT - 2 * DOT),
    band,
  }));
  const last = points.at(-1);
  if (!last || points.length < 2) return null;

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
          fill="none"
          stroke={colors.muted}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={last.x}
          cy={last.y}
          r={DOT}
          fill={colors[bandTones[last.band]]}
        />
      </Svg>
    </View>
  );
}
