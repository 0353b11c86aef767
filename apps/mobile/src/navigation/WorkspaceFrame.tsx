import { type Route, useNavigation } from "@react-navigation/native";
import type { ComponentType, ReactNode } from "react";
import { View } from "react-native";

import { AttachmentViewer } from "../components/attachments/AttachmentViewer";
import { RecordingBar } from "../components/attachments/RecordingBar";
import { PhotoRecovery } from "../components/attachments/useAttach";
import { CalendarKeeper } from "../components/calendars/CalendarKeeper";
import { TaskListRefresher } from "../components/connections/TaskListRefresher";
import { MeetingsPane } from "../components/meetings/MeetingsPane";
import { ReminderBar } from "../components/reminders/ReminderBar";
import { SearchKeeper } from "../components/search/SearchKeeper";
import { SeriesKeeper } from "../components/series/SeriesKeeper";
import { SyncBars } from "../components/sync/SyncBars";
import { ReturnBar } from "../components/timer/ReturnBar";
import { TimerCues } from "../components/timer/TimerCues";
import { useIsWide } from "../hooks/useIsWide";
import { useWorkspace } from "../session/WorkspaceContext";
import { ListPaneContext } from "./ListPaneContext";
import type { TabName } from "./routes";
import { sectionOf } from "./sections";
import { TabList } from "./TabList";

/** The lists that stay beside their detail in a wide window. */
const listPanes: Partial<Record<TabName, ComponentType>> = {
  Meetings: MeetingsPane,
};

type Props = { routes: readonly Route<string>[]; children: ReactNode };

/** What surrounds the open screen: status bars, and in a wide window the rail and a list. */
export function WorkspaceFrame({ routes, children }: Props): ReactNode {
  const navigation = useNavigation();
  const route = routes.at(-1) ?? null;
  const wide = useIsWide();
  const { account } = useWorkspace();
  const section = wide && route ? sectionOf(route) : undefined;
  const ListPane = section && listPanes[section];
  // On a phone's tabs it sits above the tab bar instead.
  const hasReturnBar = route?.name === "Tabs" ? wide : route?.name !== "Live";

  return (
    <View className="flex-1">
      <SyncBars />
      {/* It can wait: the whole room may be looking at a live meeting. */}
      {route?.name !== "Live" && <ReminderBar />}
      <RecordingBar />
      {hasReturnBar && <ReturnBar />}
      <TimerCues />
      <PhotoRecovery />
      <SeriesKeeper />
      {account && <TaskListRefresher />}
      <SearchKeeper />
      <CalendarKeeper />
      <View className="flex-1 flex-row">
        {section && (
          <TabList
            rail
            current={section}
            onOpen={(screen) =>
              navigation.navigate("Tabs", { screen }, { pop: true })
            }
          />
        )}
        {ListPane && (
          <View className="w-[38%] max-w-[400px] border-r border-line">
            <ListPaneContext value={route}>
              <ListPane />
            </ListPaneContext>
          </View>
        )}
        <View className="flex-1">
          <AttachmentViewer>{children}</AttachmentViewer>
        </View>
      </View>
    </View>
  );
}
