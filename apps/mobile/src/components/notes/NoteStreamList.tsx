import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CardSlice } from "../common/Card";
import { LongList } from "../common/LongList";
import { PanelHint } from "../common/PanelHint";
import { Text } from "../common/Text";
import { ItemRow } from "../items/ItemRow";
import { NoteRow } from "./NoteRow";
import { type Entry, type StreamRow, streamRows } from "./noteStream";
import { useFollowStream } from "./useFollowStream";

type Props = { position: TimerPosition; entries: Entry[] };

export function NoteStreamList({ position, entries }: Props): ReactNode {
  const { t } = useTranslation("live");
  const rows = useMemo(
    () => streamRows(position, entries),
    [position, entries],
  );
  const topicId = position.topic?.id;
  const { list, onLoad, onLayout } = useFollowStream(rows, topicId, entries);

  function renderRow({ item: row }: { item: StreamRow }): ReactElement {
    switch (row.type) {
      case "heading":
        return (
          <Text
            variant="label"
            level={2}
            tone={row.topic?.id === topicId ? "accent" : "muted"}
            className="py-2"
          >
            {row.topic?.title ?? t("notes.other")}
          </Text>
        );
      case "hint":
        return (
          <View className="pb-2">
            <PanelHint text={t("notes.empty")} />
          </View>
        );
      case "entry":
        return (
          <View className={row.last ? "pb-2" : "pb-0"}>
            <CardSlice first={row.first} last={row.last}>
              {"body" in row.entry ? (
                <NoteRow note={row.entry} />
              ) : (
                <ItemRow item={row.entry} />
              )}
            </CardSlice>
          </View>
        );
    }
  }

  return (
    <View className="flex-1" onLayout={onLayout}>
      <LongList
        ref={list}
        onLoad={onLoad}
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        anchored
        contentContainerStyle={{ paddingHorizontal: 16 }}
      />
    </View>
  );
}
