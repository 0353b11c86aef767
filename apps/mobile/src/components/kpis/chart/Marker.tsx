import type { ChartPoint } from "@minutewell/domain/kpi/chartScale";
import type { ReactNode } from "react";
import { Circle, Path } from "react-native-svg";

import { useTheme } from "../../../theme/ThemeProvider";
import { bandTones } from "../BandBadge";

type Props = { point: ChartPoint; x: number; y: number };

export function Marker({ point, x, y }: Props): ReactNode {
  const { colors } = useTheme();
  const paint = {
    fill: colors[bandTones[point.band]],
    stroke: colors.card,
    strokeWidth: 1.5,
  };
  if (!point.offScale) return <Circle cx={x} cy={y} r={5} {...paint} />;
  const tip = point.y === 0 ? -7 : 7;
  return <Path d={`M${x},${y + tip} l8,${-2 * tip} h-16 z`} {...paint} />;
}
