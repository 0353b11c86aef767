import type { ItemFilter } from "@minutewell/domain/actionItem/readItemList";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = {
  Meetings: undefined;
  Items: Partial<ItemFilter> | undefined;
  Kpis: undefined;
  Settings: undefined;
};

export type TabName = keyof TabRoutes;

export type Routes = {
  Welcome: { invited?: string } | undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Meeting: { meetingId: string };
  /** Without an id, a new meeting. */
  MeetingForm: { meetingId?: string; focus?: "invitees" } | undefined;
  Live: { meetingId: string };
  Minutes: { meetingId: string };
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
