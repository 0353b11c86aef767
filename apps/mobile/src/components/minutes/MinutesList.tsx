import type { Minutes } from "@minutewell/domain/minutes/readMinutes";
import type { FlashListRef } from "@shopify/flash-list";
import {
  type ReactElement,
  type ReactNode,
  useMemo,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useWorkspace } from "../../session/WorkspaceContext";
import { FilesSection } from "../attachments/FilesSection";
import { Badge } from "../common/Badge";
import { CardSlice } from "../common/Card";
import { Dialog } from "../common/Dialog";
import { FoundMark } from "../common/FoundMark";
import { scrollToFound, useFoundId } from "../common/found";
import { LongList } from "../common/LongList";
import { Section } from "../common/Section";
import { Text } from "../common/Text";
import { DeliveryCard } from "../delivery/DeliveryCard";
import { UnnamedBanner } from "../people/OwnName";
import { PeoplePanel } from "../people/PeoplePanel";
import { NeighbourLinks } from "../series/NeighbourLinks";
import { MinutesLineRow, TopicHeading } from "./MinutesLineRow";
import { type MinutesRow, minutesRows } from "./minutesRows";
import { useWordedMinutes } from "./useMinutes";

export function MinutesList({ minutes }: { minutes: Minutes }): ReactNode {
  const { t } = useTranslation("minutes");
  const { title, when, outcome, sections } = useWordedMinutes(minutes);
  const { account } = useWorkspace();
  // The files themselves follow, in place of the list of their names.
  const rows = useMemo(
    () => minutesRows(sections.filter(({ kind }) => kind !== "attachments")),
    [sections],
  );
  const list = useRef<FlashListRef<MinutesRow>>(null);
  const foundId = useFoundId();
  const [correcting, setCorrecting] = useState(false);

  function renderRow({ item: row }: { item: MinutesRow }): ReactElement {
    const { kind, heading } = row.section;
    if (row.type === "heading")
      return (
        <Section title={kind === "topic" ? t("sections.topic") : heading} />
      );
    return (
      <CardSlice first={row.first} last={row.last}>
        {row.type === "topic" ? (
          <TopicHeading section={row.section} />
        ) : (
          <MinutesLineRow
            kind={kind}
            line={row.line}
            onCorrectAttendance={() => setCorrecting(true)}
          />
        )}
        {!marksItself(row) && <FoundMark id={recordIdOf(row)} />}
      </CardSlice>
    );
  }

  return (
    <>
      <LongList
        ref={list}
        onLoad={() =>
          scrollToFound(
            list.current,
            rows.findIndex((row) => recordIdOf(row) === foundId),
          )
        }
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        anchored
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
        ListFooterComponent={<FilesSection meeting={minutes.meeting} />}
        ListHeaderComponent={
          <View className="gap-1">
            <Text variant="title" level={2}>
              {title}
            </Text>
            <Text variant="caption" tone="muted">
              {when}
            </Text>
            <Badge {...outcome} className="mt-1.5 self-start" />
            <NeighbourLinks meetingId={minutes.meeting.id} />
            {account ? <DeliveryCard minutes={minutes} /> : <UnnamedBanner />}
          </View>
        }
      />
      {correcting && (
        <Dialog
          title={t("correctAttendance")}
          onClose={() => setCorrecting(false)}
        >
          <PeoplePanel meeting={minutes.meeting} />
        </Dialog>
      )}
    </>
  );
}

function recordIdOf(row: MinutesRow): string {
  return row.type === "line" ? row.line.key : row.key;
}

function marksItself(row: MinutesRow): boolean {
  return row.type === "line" && Boolean(row.line.note ?? row.line.item);
}
