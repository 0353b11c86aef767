import { type Route, useNavigation } from "@react-navigation/native";
import type { ComponentType, ReactNode } from "react";
import { View } from "react-native";

import { useIsWide } from "../../hooks/useIsWide";
import { ListPaneContext } from "../../navigation/ListPaneContext";
import type { TabName } from "../../navigation/routes";
import { sectionOf } from "../../navigation/sections";
import { useWorkspace } from "../../session/WorkspaceContext";
import { AttachmentViewer } from "../attachments/AttachmentViewer";
import { RecordingBar } from "../attachments/RecordingBar";
import { PhotoRecovery } from "../attachments/useAttach";
import { CalendarKeeper } from "../calendars/CalendarKeeper";
import { TaskListRefresher } from "../connections/TaskListRefresher";
import { OpenItemsKeeper } from "../items/OpenItemsKeeper";
import { MeetingsPane } from "../meetings/MeetingsPane";
import { ReminderBar } from "../reminders/ReminderBar";
import { ReminderTaps } from "../reminders/ReminderTaps";
import { SearchKeeper } from "../search/SearchKeeper";
import { SeriesKeeper } from "../series/SeriesKeeper";
import { SyncBars } from "../sync/SyncBars";
import { ReturnBar } from "../timer/ReturnBar";
import { TimerCues } from "../timer/TimerCues";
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
      <ReminderTaps />
      <PhotoRecovery />
      <SeriesKeeper />
      {account && <TaskListRefresher />}
      <OpenItemsKeeper />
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
