import type { Ending } from "@minutewell/domain/insights/readSeriesInsights";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";

import { useFormats } from "../../contexts/FormatsContext";
import { useTheme } from "../../theme/ThemeProvider";
import { Text } from "../common/Text";
import { InsightCard } from "./InsightCard";

const REACH = 30;
const STUB = 4;
// A meeting that was ended a day late must not flatten the others.
const FULL_SCALE_MINUTES = 15;

/** A bar per meeting: up for the minutes over, down for the minutes to spare. */
export function EndingsCard({ endings }: { endings: Ending[] }): ReactNode {
  const { t } = useTranslation("insights");
  const { colors } = useTheme();
  const { shortDate } = useFormats();
  const over = endings.filter(({ minutesOver }) => minutesOver > 0).length;
  const onTime = endings.length - over;
  const step = 100 / endings.length;
  const width = Math.min(step * 0.6, 6);
  const spoken = endings.map(({ startAt, minutesOver: count }) =>
    t(count > 0 ? "endings.spokenOver" : "endings.spokenOnTime", {
      date: shortDate(startAt),
      count,
    }),
  );
  const allDated = endings.length <= 4;
  const dated = endings.filter(
    (_, place) => allDated || place % (endings.length - 1) === 0,
  );

  return (
    <InsightCard
      title={t("endings.title")}
      figure={t("endings.figure", { onTime, total: endings.length })}
      legend={[
        { label: t("endings.onTime"), count: onTime, tone: "green" },
        { label: t("endings.over"), count: over, tone: "amber" },
      ]}
    >
      <View
        accessible
        role="img"
        aria-label={spoken.join(". ")}
        className="gap-1"
      >
        <Svg width="100%" height={2 * REACH}>
          <Line x1="0" x2="100%" y1={REACH} y2={REACH} stroke={colors.edge} />
          {endings.map(({ meetingId, minutesOver }, place) => {
            const share = Math.min(
              Math.abs(minutesOver) / FULL_SCALE_MINUTES,
              1,
            );
            const height = STUB + share * (REACH - STUB);
            return (
              <Rect
                key={meetingId}
                x={`${(place + 0.5) * step - width / 2}%`}
                y={minutesOver > 0 ? REACH - height : REACH}
                width={`${width}%`}
                height={height}
                rx={2}
                fill={minutesOver > 0 ? colors.amber : colors.green}
              />
            );
          })}
        </Svg>
        <View
          className={`flex-row ${allDated ? "justify-around" : "justify-between"}`}
        >
          {dated.map(({ meetingId, startAt }) => (
            <Text
              key={meetingId}
              variant="caption"
              tone="muted"
              className="shrink"
            >
              {shortDate(startAt)}
            </Text>
          ))}
        </View>
      </View>
    </InsightCard>
  );
}
