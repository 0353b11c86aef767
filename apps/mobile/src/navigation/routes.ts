import type { ItemFilter } from "@minutewell/domain/actionItem/readItemList";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { PanelName } from "./panel";

export type TabRoutes = {
  Meetings: { period?: "past" } | undefined;
  Items: Partial<ItemFilter> | undefined;
  Kpis: undefined;
  Settings: undefined;
};

export type TabName = keyof TabRoutes;

/** `found` is a record of the meeting to scroll to and mark. */
type MeetingPlace = { meetingId: string; found?: string };

export type Routes = {
  Welcome: { invited?: string } | undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Search: undefined;
  Meeting: MeetingPlace;
  /** Without an id, a new meeting. */
  MeetingForm: { meetingId?: string; focus?: "invitees" } | undefined;
  Live: MeetingPlace & { panel?: PanelName };
  Minutes: MeetingPlace;
  SeriesKpis: { seriesId: string };
  NewKpi: { seriesId: string };
  Kpi: { kpiId: string };
  EditKpi: { kpiId: string };
};

export type PageProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
