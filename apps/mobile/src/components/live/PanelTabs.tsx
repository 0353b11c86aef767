import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { useRecords } from "../../hooks/useRecords";
import { Chip } from "../common/Chip";
import type { Panel, PanelName } from "./panel";

type Props = {
  meeting: Meeting;
  open: PanelName;
  onOpen(name: PanelName): void;
};

export function PanelTabs({
  panels,
  ...props
}: Props & { panels: Panel[] }): ReactNode {
  const { t } = useTranslation("live");
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
    >
      <View
        role="tablist"
        aria-label={t("panels.label")}
        className="flex-row gap-1.5 px-4 py-1.5"
      >
        <PanelTab name="notes" {...props} />
        {panels.map(({ name, readCount }) => (
          <PanelTab key={name} name={name} readCount={readCount} {...props} />
        ))}
      </View>
    </ScrollView>
  );
}

function PanelTab({
  name,
  readCount,
  meeting,
  open,
  onOpen,
}: Props & Pick<Panel, "name" | "readCount">): ReactNode {
  const { t } = useTranslation("live");
  const { data: count } = useRecords(
    ["panelCount", name, meeting.id],
    async (reader) => (await readCount?.(reader, meeting)) ?? 0,
  );
  return (
    <Chip
      role="tab"
      label={[t(`panels.${name}`), count].filter(Boolean).join(" ")}
      selected={name === open}
      onPress={() => onOpen(name)}
    />
  );
}
