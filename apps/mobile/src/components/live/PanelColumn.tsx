import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";
import { clsx } from "clsx";
import { type ReactNode, useRef } from "react";
import { type ScrollView, View } from "react-native";

import type { Panel, PanelName } from "../../navigation/panel";
import { ScrollArea } from "../common/ScrollArea";
import { PanelChip } from "./PanelChip";

const places = {
  left: { box: "w-[27%] max-w-[380px]", content: "-mt-2 pl-4" },
  main: { box: "flex-1", content: "-mt-2 px-4" },
  right: { box: "w-[30%] min-w-[330px] max-w-[440px]", content: "-mt-2 pr-4" },
} as const;

type Props = {
  panels: Panel[];
  position: TimerPosition;
  place: keyof typeof places;
};

export function PanelColumn({ panels, position, place }: Props): ReactNode {
  const { box, content } = places[place];
  const { meeting } = position;
  const scroller = useRef<ScrollView>(null);
  const heights = useRef(new Map<PanelName, number>());

  function scrollToPanel(index: number): void {
    const y = panels
      .slice(0, index)
      .reduce((sum, { name }) => sum + (heights.current.get(name) ?? 0), 0);
    scroller.current?.scrollTo({ y });
  }

  return (
    <View className={box}>
      {/* A dozen KPIs would otherwise hide that people and items follow. */}
      {place === "right" && (
        <View className="-mt-1 flex-row flex-wrap gap-x-1.5 pr-4">
          {panels.map((panel, index) => (
            <PanelChip
              key={panel.name}
              meeting={meeting}
              panel={panel}
              onPress={() => scrollToPanel(index)}
            />
          ))}
        </View>
      )}
      <ScrollArea
        ref={scroller}
        contentContainerClassName={clsx("pb-4", content)}
      >
        {panels.map(({ name, Content }) => (
          <View
            key={name}
            onLayout={({ nativeEvent }) =>
              heights.current.set(name, nativeEvent.layout.height)
            }
          >
            <Content meeting={meeting} position={position} />
          </View>
        ))}
      </ScrollArea>
    </View>
  );
}
