import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ScrollArea } from "../common/ScrollArea";
import type { Panel } from "./panel";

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
  return (
    <View className={box}>
      <ScrollArea contentContainerClassName={clsx("pb-4", content)}>
        {panels.map(({ name, Content }) => (
          <Content key={name} meeting={position.meeting} position={position} />
        ))}
      </ScrollArea>
    </View>
  );
}
