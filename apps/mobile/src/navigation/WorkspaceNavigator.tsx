import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { KpiPage } from "../components/kpis/detail/KpiPage";
import { EditKpiPage } from "../components/kpis/form/EditKpiPage";
import { NewKpiPage } from "../components/kpis/form/NewKpiPage";
import { SeriesKpisPage } from "../components/kpis/SeriesKpisPage";
import { LivePage } from "../components/live/LivePage";
import { MeetingPage } from "../components/meeting/MeetingPage";
import { MeetingFormPage } from "../components/meetingForm/MeetingFormPage";
import { MinutesPage } from "../components/minutes/MinutesPage";
import { SearchPage } from "../components/search/SearchPage";
import type { Routes } from "./routes";
import { TabNavigator } from "./TabNavigator";
import { WorkspaceFrame } from "./WorkspaceFrame";

const Stack = createNativeStackNavigator<Routes>();

export function WorkspaceNavigator(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => (
        <WorkspaceFrame routes={state.routes}>{children}</WorkspaceFrame>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Search" component={SearchPage} />
      <Stack.Screen name="Meeting" component={MeetingPage} />
      <Stack.Screen name="MeetingForm" component={MeetingFormPage} />
      <Stack.Screen
        name="Live"
        component={LivePage}
        options={{ animation: "slide_from_bottom" }}
      />
      <Stack.Screen name="Minutes" component={MinutesPage} />
      <Stack.Screen name="SeriesKpis" component={SeriesKpisPage} />
      <Stack.Screen name="NewKpi" component={NewKpiPage} />
      <Stack.Screen name="Kpi" component={KpiPage} />
      <Stack.Screen name="EditKpi" component={EditKpiPage} />
    </Stack.Navigator>
  );
}
