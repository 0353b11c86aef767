import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";

import type { Panel, PanelName } from "../../navigation/panel";
import { PanelChip } from "./PanelChip";

type Props = {
  meeting: Meeting;
  panels: Panel[];
  open: PanelName;
  onOpen(name: PanelName): void;
};

export function PanelTabs({ meeting, panels, open, onOpen }: Props): ReactNode {
  const { t } = useTranslation("live");
  const { width } = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  const [rowWidth, setRowWidth] = useState(0);
  const tabs = [{ name: "notes" } as const, ...panels];

  // The open tab moves to about the middle, which brings those beyond it into view.
  const share =
    (tabs.findIndex(({ name }) => name === open) + 0.5) / tabs.length;
  const x = Math.max(
    0,
    Math.min(rowWidth * share - width / 2, rowWidth - width),
  );
  useEffect(() => {
    scroller.current?.scrollTo({ x });
  }, [x]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      onContentSizeChange={(contentWidth) => setRowWidth(contentWidth)}
    >
      <View
        role="tablist"
        aria-label={t("panels.label")}
        className="flex-row gap-1.5 px-4 py-1.5"
      >
        {tabs.map((panel) => (
          <PanelChip
            key={panel.name}
            role="tab"
            meeting={meeting}
            panel={panel}
            selected={panel.name === open}
            onPress={() => onOpen(panel.name)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
