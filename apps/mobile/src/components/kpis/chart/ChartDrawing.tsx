import type { ChartScale } from "@minutewell/domain/kpi/chartScale";
import type { Kpi } from "@minutewell/domain/kpi/kpiSchema";
import { abbreviateDecimal } from "@minutewell/domain/number/formatDecimal";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import Svg, { G, Polyline, Rect, Text } from "react-native-svg";

import { useFormats } from "../../../contexts/FormatsContext";
import { useTheme } from "../../../theme/ThemeProvider";
import { axisLabels } from "./axisLabels";
import { Marker } from "./Marker";

const FONT = {
  fontSize: 12,
  fontFamily: Platform.select({
    web: "-apple-system, BlinkMacSystemFont, Segoe UI, Roboto, Inter, system-ui, sans-serif",
  }),
};
const CHARACTER_WIDTH = 7.5;
const LINE_HEIGHT = 16;
// Keeps markers inside the bands.
const INSET = 9;
const MARKER_ROOM = 10;

type Props = { kpi: Kpi; scale: ChartScale; width: number; height: number };

export function ChartDrawing({ kpi, scale, width, height }: Props): ReactNode {
  const { colors } = useTheme();
  const { locale, shortDate } = useFormats();
  const { points, yellowY, greenY } = scale;

  const bottom = height - LINE_HEIGHT - 6;
  const yAt = (share: number): number => INSET + share * (bottom - 2 * INSET);
  const labels = axisLabels(kpi, scale, LINE_HEIGHT / bottom).map((label) => ({
    ...label,
    text: abbreviateDecimal(label.value, locale),
  }));
  const left =
    8 + CHARACTER_WIDTH * Math.max(...labels.map(({ text }) => text.length));
  const across = width - left;
  const xAt = (share: number): number =>
    left + INSET + share * (across - 2 * INSET);

  const bands = [
    ["green-tint", kpi.higherIsBetter ? 0 : bottom, yAt(greenY)],
    ["amber-tint", yAt(greenY), yAt(yellowY)],
    ["red-tint", yAt(yellowY), kpi.higherIsBetter ? bottom : 0],
  ] as const;

  const crowded = points.length * MARKER_ROOM > across;
  const [first, last] = [points[0], points.at(-1)];
  const middle = points.find(({ x }) => x >= 0.495 && x < 0.6);
  const dated = new Set([first, across > 290 ? middle : first, last]);

  return (
    <Svg width={width} height={height} aria-hidden>
      {bands.map(([tint, from, to]) => (
        <Rect
          key={tint}
          x={left}
          y={Math.min(from, to)}
          width={across}
          height={Math.abs(to - from)}
          fill={colors[tint]}
        />
      ))}
      <G fill={colors.muted}>
        {labels.map(({ value, text, y }) => (
          <Text
            key={value}
            {...FONT}
            x={left - 8}
            y={yAt(y) + 4}
            textAnchor="end"
          >
            {text}
          </Text>
        ))}
        {points
          .filter((point) => dated.has(point))
          .map(({ id, x, meetingStartAt }) => (
            <Text
              key={id}
              {...FONT}
              x={left + x * across}
              y={height - 4}
              textAnchor={x === 0 ? "start" : x === 1 ? "end" : "middle"}
            >
              {shortDate(meetingStartAt)}
            </Text>
          ))}
      </G>
      {points.length > 1 && (
        <Polyline
          points={points.map(({ x, y }) => `${xAt(x)},${yAt(y)}`).join(" ")}
          fill="none"
          stroke={colors.ink}
          strokeWidth={crowded ? 1.25 : 2}
          strokeLinejoin="round"
        />
      )}
      {points
        .filter((point) => !crowded || point.offScale || point === last)
        .map((point) => (
          <Marker
            key={point.id}
            point={point}
            x={xAt(point.x)}
            y={yAt(point.y)}
          />
        ))}
    </Svg>
  );
}
