import { daysBetween } from "@minutewell/domain/time/calendarDate";
import { type ReactNode, useContext, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormats } from "../../contexts/FormatsContext";
import { ListPaneContext } from "../../navigation/ListPaneContext";
import { CalendarBanner } from "../calendars/CalendarBanner";
import { CardSlice } from "../common/Card";
import { Loaded } from "../common/Loaded";
import { LongList } from "../common/LongList";
import { Section } from "../common/Section";
import { UndeliveredBanner } from "../delivery/UndeliveredBanner";
import { type ListEntry, listEntries } from "./listEntries";
import { MeetingRow } from "./MeetingRow";
import { NextMeetingCard } from "./NextMeetingCard";
import { NoMeetings } from "./NoMeetings";
import { useMeetingList } from "./useMeetingList";
import type { Period } from "./usePeriod";

const NEAR_DAYS = ["yesterday", "today", "tomorrow"] as const;

export function MeetingList({ period }: { period: Period }): ReactNode {
  const { timeZone } = useFormats();
  const { query, nextId, loadMore } = useMeetingList(period);
  const meetings = query.data?.meetings;
  const entries = useMemo(
    () => listEntries(meetings ?? [], nextId, timeZone),
    [meetings, nextId, timeZone],
  );
  const beside = useContext(ListPaneContext);
  const params: { meetingId?: string } | undefined = beside?.params;
  const openId = beside?.name === "Tabs" ? nextId : params?.meetingId;

  function renderEntry(entry: ListEntry): ReactNode {
    if (entry.kind === "day") return <DayHeading date={entry.date} />;
    const { meeting } = entry;
    const isOpen = meeting.id === openId;
    if (entry.kind === "next") {
      return <NextMeetingCard meeting={meeting} isOpen={isOpen} />;
    }
    return (
      <CardSlice first={entry.first} last={entry.last}>
        <MeetingRow meeting={meeting} period={period} isOpen={isOpen} />
      </CardSlice>
    );
  }

  return (
    <Loaded query={query}>
      {() =>
        entries.length === 0 ? (
          <NoMeetings period={period} />
        ) : (
          <LongList
            data={entries}
            keyExtractor={({ key }) => key}
            getItemType={({ kind }) => kind}
            renderItem={({ item }) => (
              <View className={item.spaced ? "px-4 pt-3" : "px-4"}>
                {renderEntry(item)}
              </View>
            )}
            ListHeaderComponent={
              period === "upcoming" ? (
                <>
                  <UndeliveredBanner />
                  <CalendarBanner offers />
                </>
              ) : null
            }
            onEndReached={loadMore}
            onEndReachedThreshold={1}
            contentContainerStyle={{ paddingBottom: 16 }}
          />
        )
      }
    </Loaded>
  );
}

function DayHeading({ date }: { date: string }): ReactNode {
  const { t } = useTranslation();
  const { today, longDate } = useFormats();
  const near = NEAR_DAYS[daysBetween(today, date) + 1];
  return (
    <Section title={near ? `${t(near)} · ${longDate(date)}` : longDate(date)} />
  );
}
