import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { CardSlice } from "../common/Card";
import { Section } from "../common/Section";
import { ItemRow } from "../items/ItemRow";
import { PanelHint } from "../live/PanelHint";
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
  const follow = useFollowStream(rows, topicId, entries.at(-1));

  function renderRow({ item: row }: { item: StreamRow }): ReactElement {
    switch (row.type) {
      case "heading":
        return (
          <Section
            title={row.topic?.title ?? t("notes.other")}
            tone={row.topic?.id === topicId ? "accent" : "muted"}
          />
        );
      case "hint":
        return <PanelHint text={t("notes.empty")} />;
      case "entry":
        return (
          <CardSlice first={row.first} last={row.last}>
            {"body" in row.entry ? (
              <NoteRow note={row.entry} />
            ) : (
              <ItemRow item={row.entry} />
            )}
          </CardSlice>
        );
    }
  }

  return (
    <FlashList
      {...follow}
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 12 }}
    />
  );
}
