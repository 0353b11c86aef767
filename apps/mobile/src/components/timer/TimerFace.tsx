import { MINUTE } from "@minutewell/domain/time/duration";
import { projectedFinish } from "@minutewell/domain/timer/countdown";
import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormats } from "../../contexts/FormatsContext";
import { useIsCramped } from "../../hooks/useIsCramped";
import { Text } from "../common/Text";
import { TopicTrack } from "./TopicTrack";
import { useCountdown } from "./useCountdown";

const looks = {
  running: { box: "border-line bg-card", tone: "ink" },
  lastMinute: { box: "border-amber-tint bg-amber-tint", tone: "amber" },
  overtime: { box: "border-red-tint bg-red-tint", tone: "red" },
} as const;

// Hours of overtime need smaller digits.
const MOST_LARGE_DIGITS = 7;

type Props = { position: TimerPosition; children: ReactNode };

export function TimerFace({ position, children }: Props): ReactNode {
  const { t } = useTranslation("live");
  const formats = useFormats();
  const { now, digits, phase } = useCountdown(position);
  const { meeting, topic, timer, agenda, place } = position;
  const { box, tone } = looks[phase];
  const finish = projectedFinish(position, now);
  const pace = finish - meeting.endAt < MINUTE ? "onTrack" : "late";
  const status = phase === "running" ? pace : phase;

  return (
    <View className={clsx("gap-2.5 rounded-[16px] border p-3.5", box)}>
      <View>
        <View className="flex-row items-baseline gap-3">
          <Text
            variant="heading"
            level={2}
            numberOfLines={2}
            className="flex-1"
          >
            {topic?.title ?? t("timer.wholeMeeting")}
          </Text>
          {topic && (
            <Text variant="caption" tone="muted" tabular>
              {t("timer.place", { place: place + 1, total: agenda.length })}
            </Text>
          )}
        </View>
        <View className="flex-row flex-wrap items-end gap-x-2 pt-1">
          <Text
            role="timer"
            variant={digits.length > MOST_LARGE_DIGITS ? "title" : "hero"}
            tone={tone}
            tabular
          >
            {digits}
          </Text>
          <View className="grow basis-20 items-end pb-0.5">
            <Text variant="strong" tone={tone} className="text-right">
              {t(`timer.${timer.paused ? "paused" : status}`)}
            </Text>
            <Text variant="caption" tone="muted" tabular className="text-right">
              {t("timer.finish", { time: formats.time(finish) })}
            </Text>
          </View>
        </View>
      </View>
      {agenda.length > 1 && <TopicTrack position={position} phase={phase} />}
      {children}
    </View>
  );
}

export function TimerLine({ position, children }: Props): ReactNode {
  const { t } = useTranslation("live");
  const { digits, phase } = useCountdown(position);
  const cramped = useIsCramped();
  const { box, tone } = looks[phase];
  return (
    <View
      className={clsx(
        "flex-row flex-wrap items-center rounded-[16px] border pl-3.5 pr-1",
        box,
      )}
    >
      <Text
        variant="strong"
        level={2}
        numberOfLines={1}
        className={cramped ? "w-full pt-1" : "flex-1"}
      >
        {position.topic?.title ?? t("timer.wholeMeeting")}
      </Text>
      <Text
        role="timer"
        variant={digits.length > MOST_LARGE_DIGITS ? "label" : "heading"}
        tone={tone}
        tabular
        className={cramped ? "grow" : "px-2"}
      >
        {digits}
      </Text>
      {children}
    </View>
  );
}
