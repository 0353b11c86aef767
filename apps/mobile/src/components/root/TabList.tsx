import { clsx } from "clsx";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartLine from "lucide-react-native/icons/chart-line";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";

import { useBottomInset } from "../../hooks/useBottomInset";
import type { TabName } from "../../navigation/routes";
import { Icon } from "../common/Icon";
import { Logo } from "../common/Logo";
import { Touchable } from "../common/Touchable";
import { textClasses } from "../common/tones";
import { useDueBadge } from "../items/useDueBadge";

const tabs = [
  { name: "Meetings", label: "tabs.meetings", icon: CalendarDays },
  { name: "Items", label: "tabs.items", icon: CircleCheck },
  { name: "Kpis", label: "tabs.kpis", icon: ChartLine },
  { name: "Settings", label: "tabs.settings", icon: Settings },
] as const;

type Props = {
  current: TabName;
  onOpen(name: TabName): void;
  /** Down the side rather than along the bottom. */
  rail?: boolean;
};

export function TabList({ current, onOpen, rail }: Props): ReactNode {
  const { t } = useTranslation();
  const dueBadge = useDueBadge();
  return (
    <View
      role="navigation"
      aria-label={t("tabs.label")}
      className={clsx(
        "border-line bg-card",
        rail ? "w-[88px] items-center gap-4 border-r pt-5" : "border-t",
      )}
      style={{ paddingBottom: useBottomInset() }}
    >
      {rail && <Logo size={36} />}
      <View role="tablist" className={rail ? "w-full gap-1 px-1" : "flex-row"}>
        {tabs.map(({ name, label, icon }) => {
          const tone = name === current ? "accent" : "muted";
          const badge = name === "Items" ? dueBadge : null;
          return (
            <Touchable
              key={name}
              role="tab"
              selected={name === current}
              onPress={() => onOpen(name)}
              className={clsx(
                "min-h-14 items-center justify-center gap-0.5 rounded-[14px]",
                rail ? "py-2.5" : "flex-1",
                rail && name === current ? "bg-accent-tint" : "bg-transparent",
              )}
              // As in the system's own tab bars, large text shows on a long press.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(label)}
              {...badge?.tabProps}
            >
              <View>
                <Icon icon={icon} tone={tone} size={22} />
                {badge?.mark}
              </View>
              <Text
                maxFontSizeMultiplier={1.2}
                className={clsx("text-[11px] font-semibold", textClasses[tone])}
              >
                {t(label)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
