import type { ReactNode } from "react";
import { type ScrollView, View } from "react-native";
import { useAnimatedRef } from "react-native-reanimated";

import { useFormats } from "../../contexts/FormatsContext";
import type { PageProps } from "../../navigation/routes";
import type { MeetingDetail } from "../../repositories/meetingRepository";
import { AgendaSection } from "../agenda/AgendaSection";
import { FilesSection } from "../attachments/FilesSection";
import { CalendarNotice } from "../calendars/CalendarNotice";
import { Screen } from "../common/Screen";
import { BackHeader } from "../common/ScreenHeader";
import { Text } from "../common/Text";
import { ExportAgendaButton } from "../exporting/ExportAgendaButton";
import { AudienceRow } from "../people/AudienceRow";
import { CarriedItemsSection } from "../series/CarriedItemsSection";
import { OfferedTopicsSection } from "../series/OfferedTopicsSection";
import { SeriesLink } from "../series/SeriesLink";
import { SeriesShortcuts } from "../series/SeriesShortcuts";
import { MainAction } from "./MainAction";
import { MeetingMenu } from "./MeetingMenu";
import { WithMeeting } from "./WithMeeting";

export function MeetingPage({ route }: PageProps<"Meeting">): ReactNode {
  const { meetingId } = route.params;
  return <MeetingScreen key={meetingId} meetingId={meetingId} />;
}

/** At home beside the list, there is nothing to go back to. */
type Place = { isHome?: boolean };

export function MeetingScreen({
  meetingId,
  isHome,
}: Place & { meetingId: string }): ReactNode {
  return (
    <WithMeeting meetingId={meetingId}>
      {(detail) => <Detail {...detail} isHome={isHome} />}
    </WithMeeting>
  );
}

function Detail({
  meeting,
  topics,
  people,
  seriesView,
  isHome,
}: MeetingDetail & Place): ReactNode {
  const { time, weekdayDate } = useFormats();
  const scrollRef = useAnimatedRef<ScrollView>();
  const { title, startAt, endAt } = meeting;
  const menu = (
    <>
      <ExportAgendaButton meeting={meeting} />
      <MeetingMenu meeting={meeting} />
    </>
  );

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        isHome ? (
          <View className="-mx-2.5 flex-row justify-end py-2">{menu}</View>
        ) : (
          <BackHeader pageTitle={title}>{menu}</BackHeader>
        )
      }
      footer={<MainAction meeting={meeting} />}
    >
      <Text variant="title" level={1}>
        {title}
      </Text>
      <Text tone="muted" tabular className="pt-1">
        {weekdayDate(startAt)} · {time(startAt)} – {time(endAt)}
      </Text>
      {seriesView && <SeriesLink meeting={meeting} view={seriesView} />}
      <AudienceRow meeting={meeting} people={people} />
      {seriesView && (
        <SeriesShortcuts
          meetingId={meeting.id}
          seriesId={seriesView.series.id}
        />
      )}
      <CalendarNotice meeting={meeting} />
      <AgendaSection meeting={meeting} topics={topics} scrollRef={scrollRef} />
      <OfferedTopicsSection meetingId={meeting.id} />
      <CarriedItemsSection meetingId={meeting.id} />
      <FilesSection meeting={meeting} />
    </Screen>
  );
}
