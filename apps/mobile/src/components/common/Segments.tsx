import { clsx } from "clsx";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { useIsCramped } from "../../hooks/useIsCramped";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** Tabs switch what is shown; radios set a value. */
  kind?: "tab" | "radio";
};

export function Segments<Value extends string | boolean>({
  label,
  options,
  value,
  onChange,
  kind = "tab",
}: Props<Value>): ReactNode {
  // Tabs stay on screen, where several rows of them would leave no room for their content.
  const scrolls = useIsCramped() && kind === "tab";
  const segments = (
    <View
      role={kind === "tab" ? "tablist" : "radiogroup"}
      aria-label={label}
      className={clsx(
        "flex-row rounded-[13px] bg-sunken",
        scrolls ? "grow" : "flex-wrap",
      )}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role={kind}
            selected={selected}
            onPress={() => onChange(option.value)}
            className="min-h-11 max-w-full grow rounded-[13px] p-[3px]"
            style={{
              minWidth: scrolls ? 44 : `${Math.floor(90 / options.length)}%`,
            }}
          >
            <View
              className={clsx(
                "grow justify-center rounded-[10px] px-2 py-1",
                selected ? "bg-card" : "bg-transparent",
              )}
            >
              <Text
                variant={scrolls ? "tag" : "strong"}
                tone={selected ? "ink" : "muted"}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  if (!scrolls) return segments;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      className="shrink-0 grow-0"
      contentContainerClassName="grow"
    >
      {segments}
    </ScrollView>
  );
}
